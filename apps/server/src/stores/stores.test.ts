import {afterAll, expect, it} from 'vitest';
import {
  createTestStore,
  signIn,
  signInAsBiller,
  startTestServer,
} from '../../../../test/support/server';

const PROFILE = {name: 'Asha Stores', state: 'Kerala', currency: 'INR'};

const server = await startTestServer();
afterAll(() => server.close());

it('makes the creator the owner of a store with defaults and no counters', async () => {
  const user = await signIn(server);
  const {store, member} = await user.post('/stores', PROFILE);

  expect(member).toMatchObject({
    role: 'owner',
    storeId: store.id,
    email: user.email,
  });
  expect(store).toMatchObject({
    ...PROFILE,
    timeZone: 'Asia/Kolkata',
    billPrefix: 'INV',
    nextBillSeq: 1,
    registration: 'regular',
    smsAvailable: false,
  });
  expect(await user.pull()).toMatchObject({store, counters: []});
});

it('creates one store when the request is repeated in parallel', async () => {
  const user = await signIn(server);
  const [first, second] = await Promise.all([
    user.post('/stores', PROFILE),
    user.post('/stores', PROFILE),
  ]);
  expect(second.store.id).toBe(first.store.id);
});

it('records the creation in the audit log, once', async () => {
  const user = await signIn(server);
  await user.post('/stores', PROFILE);
  await user.post('/stores', PROFILE);
  expect((await user.get('/audit')).rows).toMatchObject([
    {
      entity: 'store',
      action: 'create',
      entityName: PROFILE.name,
      userEmail: user.email,
    },
  ]);
});

it('refuses a second store', async () => {
  const biller = await signInAsBiller(server, await createTestStore(server));
  await expect(biller.post('/stores', PROFILE)).rejects.toMatchObject({
    code: 'ALREADY_MEMBER',
  });
});

it('sets capabilities from shopType unless they are sent', async () => {
  const {store, owner} = await createTestStore(server, {shopType: 'garments'});
  const path = `/stores/${store.id}`;
  expect(store.capabilities).toEqual(['variants']);
  expect((await owner.patch(path, {shopType: 'books'})).capabilities).toEqual([
    'extraCodes',
  ]);
  expect(
    (await owner.patch(path, {shopType: 'toys', capabilities: []}))
      .capabilities,
  ).toEqual([]);
});

it('changes only the editable fields that are sent', async () => {
  const {store, owner} = await createTestStore(server, {
    address: '1 Market Road',
  });
  const updated = await owner.patch(`/stores/${store.id}`, {
    billPrefix: 'as',
    lockedThrough: '2030-01-01',
  });
  expect(updated).toEqual({...store, billPrefix: 'AS'});
});

it.each([
  [{billPrefix: 'SUPERMARKET'}, /billPrefix.*16 characters/],
  [{timeZone: 'Mars/Olympus'}, /timeZone.*IANA/],
])('refuses %o with the reason', async (changes, reason) => {
  const {store, owner} = await createTestStore(server);
  expect(
    await owner.request('PATCH', `/stores/${store.id}`, changes),
  ).toMatchObject({
    status: 400,
    body: {code: 'INVALID_REQUEST', message: expect.stringMatching(reason)},
  });
});
