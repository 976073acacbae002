import {expect, it, onTestFinished} from 'vitest';
import {createReadyClient} from '../../../../../test/support/client';
import {selectAllCustomers} from '../catalog';
import {addCustomerEntry} from '../outbox';
import {selectCustomerTotals} from './customerTotals';

it('follows unsynced entries, and does not subtract an advance from the dues', async () => {
  const {dispatch, getState, client, services} = await createReadyClient({
    role: 'owner',
    customers: [{}, {}],
  });
  onTestFinished(() => client.stop());
  services.network.set(false);
  const [first, second] = selectAllCustomers(getState());
  const addOpening = ({id}, amount) =>
    dispatch(addCustomerEntry({kind: 'opening', customerId: id, amount}));

  await addOpening(first, '100.10');
  await addOpening(second, '200.20');
  expect(selectCustomerTotals(getState())).toEqual({
    customerCount: 2,
    debtorCount: 2,
    dues: '300.3',
  });

  await addOpening(first, '-500');
  expect(selectCustomerTotals(getState())).toEqual({
    customerCount: 2,
    debtorCount: 1,
    dues: '200.2',
  });
});
