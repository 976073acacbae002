import {selectCustomerById} from '@counterfoil/client/features/catalog';
import {
  saveCustomer,
  selectUnsyncedCount,
} from '@counterfoil/client/features/outbox';
import {signOut} from '@counterfoil/client/features/session';
import {describe, expect, it, onTestFinished} from 'vitest';
import {signInClient, VirtualClock} from '../support/client';
import {importFile} from '../support/importFile';
import {
  createTestStore,
  pullRow,
  signInAsBiller,
  startTestServer,
} from '../support/server';
import {startReadyDevice, syncDevices} from './devices';

const OWNER_FIELDS = {creditLimit: '500.00', priceList: 'Dealer'};

/** Opens a shop with one customer, whose credit limit is 1000. Each edit advances all clocks by a second. */
async function openShop() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const shop = await createTestStore(server);
  const customer = await shop.addCustomer({creditLimit: '1000'});
  const clock = new VirtualClock();

  async function openDevice(member) {
    const device = await startReadyDevice(server, member, shop.counter, {
      clock,
    });
    const getCustomer = (id = customer.id) =>
      selectCustomerById(device.getState(), id);
    return {
      ...device,
      getCustomer,
      editCustomer(changes, id = customer.id) {
        [server.clock, clock].forEach(source => source.advanceBy(1000));
        return device.dispatch(saveCustomer({...getCustomer(id), ...changes}));
      },
      async switchMember({email}) {
        await device.dispatch(signOut());
        await signInClient(device, server, email);
      },
    };
  }

  return {
    ...shop,
    customer,
    openDevice,
    biller: await signInAsBiller(server, shop),
    pullCustomer: () => pullRow(shop, 'customers', customer),
  };
}

describe("after a biller edits a customer with an owner's unsynced change", () => {
  async function editAsOwnerThenBiller() {
    const shop = await openShop();
    const device = await shop.openDevice(shop.owner);
    await device.editCustomer(OWNER_FIELDS);
    await device.switchMember(shop.biller);
    await device.editCustomer({name: 'Asha R'});
    await syncDevices(device);
    return {shop, device};
  }

  it("uploads the biller's edit at once", async () => {
    const {shop} = await editAsOwnerThenBiller();
    expect(await shop.pullCustomer()).toMatchObject({
      name: 'Asha R',
      creditLimit: '1000.00',
    });
  });

  it('shows both on the device', async () => {
    const {device} = await editAsOwnerThenBiller();
    expect(device.getCustomer()).toMatchObject({
      name: 'Asha R',
      ...OWNER_FIELDS,
    });
  });

  it("uploads the owner's change when an owner signs in", async () => {
    const {shop, device} = await editAsOwnerThenBiller();
    await device.switchMember(shop.owner);
    await syncDevices(device);

    const expected = {name: 'Asha R', ...OWNER_FIELDS};
    expect(await shop.pullCustomer()).toMatchObject(expected);
    expect(device.getCustomer()).toMatchObject(expected);
    expect(selectUnsyncedCount(device.getState())).toBe(0);
  });

  it('lets the owner take the change back', async () => {
    const {shop, device} = await editAsOwnerThenBiller();
    await device.switchMember(shop.owner);
    await device.editCustomer({creditLimit: '1000', priceList: null});
    await syncDevices(device);

    expect(await shop.pullCustomer()).toMatchObject({creditLimit: '1000.00'});
  });
});

it("keeps an owner's change that syncs after a biller's later edit on another device", async () => {
  const shop = await openShop();
  const ownerDevice = await shop.openDevice(shop.owner);
  const billerDevice = await shop.openDevice(shop.biller);
  await ownerDevice.editCustomer(OWNER_FIELDS);
  await billerDevice.editCustomer({name: 'Asha R'});
  await syncDevices(billerDevice, ownerDevice, billerDevice);

  expect(billerDevice.getCustomer()).toMatchObject({
    name: 'Asha R',
    ...OWNER_FIELDS,
  });
});

it.each(['biller', 'owner'])(
  "keeps an owner's change when an owner uploads a later edit of the name by the %s",
  async role => {
    const shop = await openShop();
    const firstDevice = await shop.openDevice(shop.owner);
    const secondDevice = await shop.openDevice(shop[role]);
    await firstDevice.editCustomer(OWNER_FIELDS);
    await syncDevices(firstDevice);
    await secondDevice.editCustomer({name: 'Asha R'});
    await secondDevice.switchMember(shop.owner);
    await syncDevices(secondDevice);

    expect(await shop.pullCustomer()).toMatchObject({
      name: 'Asha R',
      ...OWNER_FIELDS,
    });
  },
);

it("keeps an owner's change that syncs after an import of the address", async () => {
  const shop = await openShop();
  const device = await shop.openDevice(shop.owner);
  await device.editCustomer(OWNER_FIELDS);
  await importFile(shop.owner, `Name,Address\n${shop.customer.name},Salem`, {
    kind: 'customers',
  });
  await syncDevices(device);

  expect(await shop.pullCustomer()).toMatchObject({
    address: 'Salem',
    ...OWNER_FIELDS,
  });
});

it("keeps an owner's change through the same owner's next edit", async () => {
  const shop = await openShop();
  const device = await shop.openDevice(shop.owner);
  await device.editCustomer(OWNER_FIELDS);
  await device.editCustomer({name: 'Asha R'});
  await syncDevices(device);

  expect(await shop.pullCustomer()).toMatchObject({
    name: 'Asha R',
    ...OWNER_FIELDS,
  });
});

it("keeps the later of two owners' credit limits when it syncs first", async () => {
  const shop = await openShop();
  const firstDevice = await shop.openDevice(shop.owner);
  const secondDevice = await shop.openDevice(shop.owner);
  await firstDevice.editCustomer({creditLimit: '200'});
  await secondDevice.editCustomer({creditLimit: '300'});
  await syncDevices(secondDevice, firstDevice);

  expect(firstDevice.getCustomer()).toMatchObject({creditLimit: '300.00'});
});

it("keeps the credit limit of an owner's new customer whom a biller edits and uploads", async () => {
  const shop = await openShop();
  const device = await shop.openDevice(shop.owner);
  const {id} = await device.dispatch(
    saveCustomer({name: 'Ravi', ...OWNER_FIELDS}),
  );
  await device.switchMember(shop.biller);
  await device.editCustomer({name: 'Ravi K'}, id);
  await syncDevices(device);
  await device.switchMember(shop.owner);
  await syncDevices(device);

  expect(await pullRow(shop, 'customers', {id})).toMatchObject({
    name: 'Ravi K',
    ...OWNER_FIELDS,
  });
});
