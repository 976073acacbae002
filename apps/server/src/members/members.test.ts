import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  createEmail,
  createTestStore,
  signIn,
  signInAsBiller,
  signInAsMember,
  startTestServer,
  waitUntil,
} from '../../../../test/support/server';

const server = await startTestServer({
  settings: {publicUrl: 'https://shop.example'},
});
afterAll(() => server.close());

let shop;
beforeEach(async () => {
  shop = await createTestStore(server);
});

it('mails an invitation, and the invited biller joins the store on sign-in', async () => {
  const email = createEmail();
  const member = await shop.owner.post('/members', {email, role: 'biller'});
  const invitation = await waitUntil(() =>
    server.mailer.messages.find(message => message.to === email),
  );

  expect(invitation.text).toContain('Test Stores');
  expect(invitation.text).toContain('https://shop.example/app/');
  expect((await signIn(server, email)).member).toEqual(member);
  expect((await shop.owner.get('/members')).rows).toEqual([
    shop.owner.member,
    member,
  ]);
});

it('admits a user who signed in before the invitation', async () => {
  const user = await signIn(server);
  await shop.owner.post('/members', {email: user.email, role: 'biller'});
  expect((await user.pull()).store.id).toBe(shop.store.id);
});

it('applies a role change to tokens that were already issued', async () => {
  const partner = await signInAsMember(server, shop, 'owner');
  await shop.owner.post('/members', {email: partner.email, role: 'biller'});
  await expect(partner.get('/members')).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

it('refuses a member of another store', async () => {
  const {owner} = await createTestStore(server);
  await expect(
    shop.owner.post('/members', {email: owner.email, role: 'biller'}),
  ).rejects.toMatchObject({code: 'MEMBER_OF_OTHER_STORE'});
});

it('returns MEMBER_REMOVED to a removed member, who then signs in without a store', async () => {
  const biller = await signInAsBiller(server, shop);
  await shop.owner.delete(`/members/${biller.member.id}`);

  const removed = {status: 403, code: 'MEMBER_REMOVED'};
  await expect(biller.pull()).rejects.toMatchObject(removed);
  await expect(
    server.client.post('/auth/refresh', {refreshToken: biller.refreshToken}),
  ).rejects.toMatchObject(removed);
  expect((await signIn(server, biller.email)).member).toBeNull();
});

it('does not revive old sessions when a removed member is invited again', async () => {
  const biller = await signInAsBiller(server, shop);
  await shop.owner.delete(`/members/${biller.member.id}`);
  await shop.owner.post('/members', {email: biller.email, role: 'biller'});

  await expect(biller.pull()).rejects.toMatchObject({status: 401});
  expect((await signIn(server, biller.email)).member).toEqual(biller.member);
});

it('refuses to remove or demote the last owner', async () => {
  const {owner} = shop;
  await expect(
    owner.delete(`/members/${owner.member.id}`),
  ).rejects.toMatchObject({code: 'LAST_OWNER'});
  await expect(
    owner.post('/members', {email: owner.email, role: 'biller'}),
  ).rejects.toMatchObject({code: 'LAST_OWNER'});
});

it('keeps one owner when two remove each other at once', async () => {
  const partner = await signInAsMember(server, shop, 'owner');
  const responses = await Promise.all([
    shop.owner.request('DELETE', `/members/${partner.member.id}`),
    partner.request('DELETE', `/members/${shop.owner.member.id}`),
  ]);
  expect(responses.filter(({status}) => status === 204)).toHaveLength(1);
});

it.each(['biller', 'accountant', 'owner'])(
  'lets an invited %s leave and sign in without a store',
  async role => {
    const member = await signInAsMember(server, shop, role);
    await member.delete('/membership');

    expect((await signIn(server, member.email)).member).toBeNull();
    expect((await shop.owner.get('/audit')).rows[0]).toMatchObject({
      action: 'remove',
      entityName: member.email,
      userEmail: member.email,
    });
  },
);

it('refuses to leave the store to an owner who has not signed in', async () => {
  await shop.owner.post('/members', {email: createEmail(), role: 'owner'});
  await expect(shop.owner.delete('/membership')).rejects.toMatchObject({
    code: 'LAST_OWNER',
  });
});
