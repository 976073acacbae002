import {DAY_MS} from '@counterfoil/domain/dates';
import {decodeJwt} from 'jose';
import {afterAll, describe, expect, it} from 'vitest';
import {
  createEmail,
  createHttpClient,
  createTestStore,
  signIn,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

function sendRefresh({refreshToken}) {
  return server.client.request('POST', '/auth/refresh', {refreshToken});
}

it('puts the role and the expiry in the access token', async () => {
  const {owner} = await createTestStore(server);
  const claims = decodeJwt(owner.accessToken);
  expect(claims).toMatchObject({
    role: 'owner',
    sub: owner.member.userId,
    exp: claims.iat + 900,
  });
});

it('keeps a refresh token valid until its successor is used', async () => {
  const user = await signIn(server);
  await sendRefresh(user);
  const retry = await sendRefresh(user);
  expect(retry.status).toBe(200);

  const next = await sendRefresh(retry.body);
  expect((await sendRefresh(user)).status).toBe(401);
  expect((await sendRefresh(next.body)).status).toBe(200);
});

it('refuses an access token as a refresh token', async () => {
  const user = await signIn(server);
  expect((await sendRefresh({refreshToken: user.accessToken})).status).toBe(
    401,
  );
});

it('ends only the session that logs out', async () => {
  const {owner} = await createTestStore(server);
  const otherDevice = await signIn(server, owner.email);
  await server.client.post('/auth/logout', {refreshToken: owner.refreshToken});

  expect((await sendRefresh(owner)).status).toBe(401);
  await expect(owner.pull()).rejects.toMatchObject({status: 401});
  expect((await sendRefresh(otherDevice)).status).toBe(200);
});

it('expires a session 180 days after its last refresh', async () => {
  const [activeUser, idleUser] = [await signIn(server), await signIn(server)];
  server.clock.advanceBy(179 * DAY_MS);
  const {body} = await sendRefresh(activeUser);
  server.clock.advanceBy(2 * DAY_MS);

  expect((await sendRefresh(body)).status).toBe(200);
  expect((await sendRefresh(idleUser)).status).toBe(401);
});

describe('cookie transport', () => {
  const browser = createHttpClient(server.url, {'x-token-transport': 'cookie'});

  async function signInWithCookie() {
    const email = createEmail();
    await browser.post('/auth/code', {email});
    const code = await server.mailer.waitForCode(email);
    const {headers, body} = await browser.request('POST', '/auth/verify', {
      email,
      code,
    });
    const setCookie = headers.get('set-cookie');
    return {body, setCookie, cookie: setCookie.split(';')[0]};
  }

  it('sends the refresh token only in an HttpOnly cookie', async () => {
    const {body, setCookie, cookie} = await signInWithCookie();
    const refreshed = await browser.request(
      'POST',
      '/auth/refresh',
      {},
      {cookie},
    );
    const created = await browser.request(
      'POST',
      '/stores',
      {name: 'Shop', state: 'Kerala', currency: 'INR'},
      {authorization: `Bearer ${body.accessToken}`},
    );

    expect(setCookie).toMatch(/Path=\/auth; HttpOnly; SameSite=Strict$/);
    for (const responseBody of [body, refreshed.body, created.body]) {
      expect(responseBody).toHaveProperty('accessToken');
      expect(responseBody).not.toHaveProperty('refreshToken');
    }
  });

  it('ignores the cookie without the transport header', async () => {
    const {cookie} = await signInWithCookie();
    expect(
      (await server.client.request('POST', '/auth/refresh', {}, {cookie}))
        .status,
    ).toBe(401);
  });

  it('clears and revokes the cookie on logout', async () => {
    const {cookie} = await signInWithCookie();
    const {headers} = await browser.request('POST', '/auth/logout', undefined, {
      cookie,
    });
    expect(headers.get('set-cookie')).toMatch(/^counterfoil_refresh=;/);
    expect(
      (await browser.request('POST', '/auth/refresh', {}, {cookie})).status,
    ).toBe(401);
  });
});
