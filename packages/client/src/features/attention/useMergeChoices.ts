import {isZero} from '@counterfoil/domain/money';
import type {Notice} from '@counterfoil/domain/notices';
import type {Customer} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {useAppSelector, type RootState} from '../../store';
import {selectCustomerById} from '../catalog';
import {useFormatters} from '../formatting';
import type {Command} from './commands';
import {noticesApi} from './noticesApi';

type CustomerPair = Record<'customerId' | 'otherCustomerId', string>;

interface MergeChoices {
  captions: string[];
  commands: Command[];
}

function selectNamedCustomers(
  state: RootState,
  notices: readonly Notice[],
): Record<string, Customer | undefined> {
  const ids = notices.flatMap(({details}) =>
    details.kind === 'duplicateCustomerPhone'
      ? [details.customerId, details.otherCustomerId]
      : [],
  );
  return Object.fromEntries(ids.map(id => [id, selectCustomerById(state, id)]));
}

/** Returns a function that gives the figures of two customers with one phone, and the ways to merge them. */
export function useMergeChoices(
  notices: readonly Notice[],
): (pair: CustomerPair) => MergeChoices | null {
  const {t} = useTranslation('attention');
  const {formatMoney} = useFormatters();
  const customersById = useAppSelector(
    state => selectNamedCustomers(state, notices),
    shallowEqual,
  );
  const [mergeCustomer] = noticesApi.useMergeCustomerMutation();

  function describeCustomer({name, visitCount, balance}: Customer): string {
    const visits = t('merge.visits', {name, count: visitCount});
    return isZero(balance)
      ? visits
      : `${visits} · ${t('merge.balance', {amount: formatMoney(balance)})}`;
  }

  function createMerge(
    source: Customer,
    target: Customer,
    variant: Command['variant'],
  ): Command {
    const {name} = target;
    return {
      label: t('merge.action', {name}),
      variant,
      prompt: {
        title: t('merge.title', {name}),
        message: t('merge.message', {name}),
        confirmLabel: t('merge.confirm'),
      },
      async execute() {
        await mergeCustomer({
          customerId: source.id,
          intoCustomerId: target.id,
        }).unwrap();
        return {message: t('merge.done', {name}), tone: 'success'};
      },
    };
  }

  return ({customerId, otherCustomerId}) => {
    const earlier = customersById[otherCustomerId];
    const later = customersById[customerId];
    if (!earlier || !later || earlier.id === later.id) {
      return null;
    }
    const commands = [createMerge(later, earlier, 'primary')];
    if (earlier.name !== later.name) {
      commands.push(createMerge(earlier, later, 'secondary'));
    }
    return {captions: [earlier, later].map(describeCustomer), commands};
  };
}
