import {afterAll, expect, it} from 'vitest';
import {
  connectSocket,
  createEmail,
  createTestStore,
  createUserClient,
  signInAsBiller,
  startTestServer,
  waitUntil,
} from '../support/server';

const first = await startTestServer();
const second = await startTestServer({
  databaseUrl: first.databaseUrl,
  mailer: first.mailer,
});
afterAll(async () => {
  await second.close();
  await first.close();
});

it('verifies on one instance a code that the other issued, and mails it once', async () => {
  const email = createEmail();
  await first.client.post('/auth/code', {email});
  const {refreshToken} = await second.client.post('/auth/verify', {
    email,
    code: await first.mailer.waitForCode(email),
  });

  expect(
    await first.client.post('/auth/refresh', {refreshToken}),
  ).toHaveProperty('accessToken');
  expect(
    first.mailer.messages.filter(message => message.to === email),
  ).toHaveLength(1);
});

it('shares the guess limit', async () => {
  const email = createEmail();
  const requestCode = async () => {
    await first.client.post('/auth/code', {email});
    return first.mailer.waitForCode(email);
  };
  for (const server of [first, second, first]) {
    await requestCode();
    await Promise.all(
      Array.from({length: 5}, () =>
        server.client.request('POST', '/auth/verify', {email, code: 'wrong'}),
      ),
    );
  }
  await expect(
    second.client.post('/auth/verify', {email, code: await requestCode()}),
  ).rejects.toMatchObject({status: 401});
});

it('sends store:changed across instances after the commit', async () => {
  const shop = await createTestStore(first);
  const {socket} = await connectSocket(second, shop.owner);
  const pulls = [];
  socket.onAny(() => pulls.push(createUserClient(second, shop.owner).pull()));
  const item = await shop.addItem();

  const pulled = await waitUntil(async () =>
    (await Promise.all(pulls)).find(({items}) => items.length > 0),
  );
  socket.close();
  expect(pulled.items).toMatchObject([{id: item.id}]);
});

it("disconnects a removed member's socket on the other instance", async () => {
  const shop = await createTestStore(first);
  const biller = await signInAsBiller(first, shop);
  const {socket} = await connectSocket(second, biller);
  const disconnection = new Promise(resolve =>
    socket.once('disconnect', resolve),
  );
  await shop.owner.delete(`/members/${biller.member.id}`);
  expect(await disconnection).toBe('io server disconnect');
});
