import {afterAll, expect, it} from 'vitest';
import {
  createEmail,
  signIn,
  startTestServer,
  waitUntil,
} from '../../../../test/support/server';
import {dumpSchemaRows} from '../../../../test/support/server/backups';

const server = await startTestServer();
afterAll(() => server.close());

async function requestCode(email = createEmail()) {
  await server.client.post('/auth/code', {email});
  return {email, code: await server.mailer.waitForCode(email)};
}

async function getVerifyStatus(attempt) {
  return (await server.client.request('POST', '/auth/verify', attempt)).status;
}

function submitInvalidCodes({email, code}, count) {
  const invalidCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({length: count}, () =>
      getVerifyStatus({email, code: invalidCode}),
    ),
  );
}

function readAuthCode(email) {
  return server.db
    .selectFrom('authCode')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
}

it('returns tokens and no member for a first-time user', async () => {
  expect(await signIn(server)).toMatchObject({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    member: null,
  });
});

it('ignores case and surrounding spaces in the email', async () => {
  const {email, code} = await requestCode();
  expect(await getVerifyStatus({email: ` ${email.toUpperCase()} `, code})).toBe(
    200,
  );
});

it('accepts a code once, also when it is sent in parallel', async () => {
  const attempt = await requestCode();
  const statuses = await Promise.all(
    [1, 2, 3].map(() => getVerifyStatus(attempt)),
  );
  expect(statuses.sort()).toEqual([200, 401, 401]);
});

it('accepts the right code after 4 failed attempts', async () => {
  const attempt = await requestCode();
  await submitInvalidCodes(attempt, 4);
  expect(await getVerifyStatus(attempt)).toBe(200);
});

it('returns 401 for the right code after 5 failed attempts', async () => {
  const attempt = await requestCode();
  await submitInvalidCodes(attempt, 5);
  expect(await getVerifyStatus(attempt)).toBe(401);
});

it('evaluates only 5 of 20 parallel guesses, and then accepts a new code', async () => {
  const attempt = await requestCode();
  await submitInvalidCodes(attempt, 20);
  expect((await readAuthCode(attempt.email)).attemptCount).toBe(5);
  expect(await getVerifyStatus(await requestCode(attempt.email))).toBe(200);
});

it('limits the guesses for one email across codes', async () => {
  const email = createEmail();
  for (let round = 0; round < 3; round += 1) {
    await submitInvalidCodes(await requestCode(email), 5);
  }
  expect(await getVerifyStatus(await requestCode(email))).toBe(401);
});

it('answers 204 and keeps the last code once an email is over its sending limit', async () => {
  const email = createEmail();
  for (let count = 0; count < 20; count += 1) {
    await requestCode(email);
  }
  const stored = await readAuthCode(email);
  expect(
    (await server.client.request('POST', '/auth/code', {email})).status,
  ).toBe(204);
  expect(await readAuthCode(email)).toEqual(stored);
});

it('returns 401 for a code older than 10 minutes', async () => {
  const attempt = await requestCode();
  server.clock.advanceBy(10 * 60_000);
  expect(await getVerifyStatus(attempt)).toBe(401);
});

it('keeps the code unreadable in the database while SMTP is down, and sends it on recovery', async () => {
  const email = createEmail();
  server.mailer.isFailing = true;
  expect(
    (await server.client.request('POST', '/auth/code', {email})).status,
  ).toBe(204);
  await waitUntil(() => server.mailer.failureCount > 0);
  const jobs = await dumpSchemaRows(server.databaseUrl, 'graphile_worker');
  const stored = jobs + JSON.stringify(await readAuthCode(email));

  server.mailer.isFailing = false;
  const code = await server.mailer.waitForCode(email);
  expect(jobs, 'the dump must hold a JSON payload').toMatch(/\t\{.+\}\t/);
  // The lookbehind skips the microseconds of a timestamp.
  expect(stored).not.toMatch(new RegExp(`(?<!\\.)\\b${code}\\b`));
  expect(await getVerifyStatus({email, code})).toBe(200);
});
