import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { verifySecret } from '../../server/src/accounts/secrets';
import { buildApp } from '../../server/src/app';
import { connectDatabase } from '../../server/src/database/connect';
import { MailTimeoutError } from '../../server/src/mail/mailer';
import { DAY, HOUR, MINUTE } from '../../src/domain/clock';
import { buildArray, buildOperation, buildVisit } from './support/builders';
import { createClient } from './support/client';
import { createServerFixture, PASSWORD } from './support/fixture';

const WRONG_PASSWORD = 'not the password';
const THROTTLED = '429 too_many_tries';

const mailer = { send: vi.fn() };
const fixture = createServerFixture({ mailer });
let secondDb, secondApp, serverUrls;

beforeAll(async () => {
  const { databaseUrl, photoDir, url } = fixture.server;
  secondDb = connectDatabase(databaseUrl);
  secondApp = await buildApp({ db: secondDb, photoDir, mailer, clock: fixture.clock });
  serverUrls = [url, await secondApp.listen({ host: '127.0.0.1', port: 0 })];
});
beforeEach(() => void mailer.send.mockReset());
afterAll(async () => {
  await secondApp.close();
  await secondDb.destroy();
});

const createEmail = () => `${randomUUID()}@example.com`;
const getLastMailedCode = () => mailer.send.mock.lastCall[0].text.match(/\d{6}/)[0];
const logIn = (email: string) =>
  fixture.anonymous.fetchStatus('POST', '/auth/login', { email, password: PASSWORD });
const requestReset = (email: string) =>
  fixture.anonymous.fetchStatus('POST', '/auth/forgot', { email });
const resetPassword = (email: string, code: string) =>
  fixture.anonymous.fetchStatus('POST', '/auth/reset', { email, code, password: PASSWORD });

/** Posts `bodies` concurrently, alternating between the servers. Returns the count of each status. */
async function postToBothServers(path: string, bodies: object[], token?: string) {
  const statuses = await Promise.all(
    bodies.map((body, index) =>
      createClient(serverUrls[index % 2], token).fetchStatus('POST', path, body),
    ),
  );
  const statusCounts = {};
  for (const status of statuses) statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  return statusCounts;
}

const repeatPost = (requestCount: number, path: string, body: object, token?: string) =>
  postToBothServers(path, Array(requestCount).fill(body), token);

const guessPasswords = ({ email }) =>
  repeatPost(14, '/auth/login', { email, password: WRONG_PASSWORD });
const guessCurrentPasswords = ({ token }) =>
  repeatPost(14, '/auth/password', { currentPassword: WRONG_PASSWORD, password: PASSWORD }, token);
const guessInvites = ({ token }) => repeatPost(14, '/invites/redeem', { code: '00000000' }, token);

describe('passwords', () => {
  test('two servers check 10 guesses in total', async () => {
    expect(await guessPasswords(await fixture.createAccount())).toEqual({
      '401 wrong_login': 10,
      [THROTTLED]: 4,
    });
  });

  test('an unknown address has the same limit', async () => {
    expect(await guessPasswords({ email: createEmail() })).toEqual({
      '401 wrong_login': 10,
      [THROTTLED]: 4,
    });
  });

  test('two servers check 10 guesses of currentPassword in total', async () => {
    expect(await guessCurrentPasswords(await fixture.createAccount())).toEqual({
      '400 wrong_password': 10,
      [THROTTLED]: 4,
    });
  });

  test('the limit applies to any spelling of the address', async () => {
    const account = await fixture.createAccount();
    await guessPasswords(account);
    expect(await logIn(` ${account.email.toUpperCase()} `)).toBe(THROTTLED);
  });

  test('a successful login does not reset the count', async () => {
    const { email } = await fixture.createAccount();
    await repeatPost(9, '/auth/login', { email, password: WRONG_PASSWORD });
    await logIn(email);
    expect(await guessPasswords({ email })).toEqual({ '401 wrong_login': 1, [THROTTLED]: 13 });
  });

  test('rejected attempts do not extend the 15 minutes', async () => {
    const account = await fixture.createAccount();
    await guessPasswords(account);
    await fixture.clock.advance(14 * MINUTE);
    await guessPasswords(account);
    await fixture.clock.advance(MINUTE);
    expect(await logIn(account.email)).toBe('200');
  });

  test('a password reset lifts the limit', async () => {
    const { email } = await fixture.createAccount();
    await guessPasswords({ email });
    await requestReset(email);
    await resetPassword(email, getLastMailedCode());
    expect(await logIn(email)).toBe('200');
  });

  test('the error states the remaining time', async () => {
    const { email } = await fixture.createAccount();
    await guessPasswords({ email });
    await fixture.clock.advance(3 * MINUTE);
    const { body } = await fixture.anonymous.sendRequest('POST', '/auth/login', {
      email,
      password: PASSWORD,
    });
    expect(body.message).toBe('Too many tries. Try again in 12 minutes.');
  });

  test('300 accounts log in at once from the IP address of a throttled one', async () => {
    await guessPasswords(await fixture.createAccount());
    const accounts = await Promise.all(buildArray(300, fixture.createAccount));
    const credentials = accounts.map(({ email }) => ({ email, password: PASSWORD }));
    expect(await postToBothServers('/auth/login', credentials)).toEqual({ 200: 300 });
  });
});

describe('invites', () => {
  test('two servers check 10 guesses in total', async () => {
    expect(await guessInvites(await fixture.createAccount())).toEqual({
      '400 wrong_invite': 10,
      [THROTTLED]: 4,
    });
  });

  test('a valid code is rejected at the limit', async () => {
    const { code } = await (await fixture.createAdmin()).post('/invites', { role: 'rep' });
    const account = await fixture.createAccount();
    await guessInvites(account);
    expect(await account.fetchStatus('POST', '/invites/redeem', { code })).toBe(THROTTLED);
  });
});

describe.each([
  ['/auth/signup', '/auth/verify', async () => createEmail()],
  ['/auth/forgot', '/auth/reset', async () => (await fixture.createAccount()).email],
])('a code from %s', (requestPath, redeemPath, prepareEmail) => {
  test.each([
    [4, '200'],
    [5, '400 wrong_code'],
  ])('after %i guesses on two servers gets %s', async (guessCount, expectedStatus) => {
    const body = { email: await prepareEmail(), password: PASSWORD, name: 'Sari' };
    await fixture.anonymous.post(requestPath, body);
    const code = getLastMailedCode();
    const wrongCode = code === '000000' ? '111111' : '000000';
    await repeatPost(guessCount, redeemPath, { ...body, code: wrongCode });
    expect(await fixture.anonymous.fetchStatus('POST', redeemPath, { ...body, code })).toBe(
      expectedStatus,
    );
  });
});

describe('a mail that fails', () => {
  test('leaves no code to guess', async () => {
    const { email } = await fixture.createAccount();
    mailer.send.mockRejectedValue(new Error('Connection refused'));
    await requestReset(email);
    expect(await resetPassword(email, getLastMailedCode())).toBe('400 wrong_code');
  });

  test('does not replace the code that was delivered', async () => {
    const { email } = await fixture.createAccount();
    await requestReset(email);
    const deliveredCode = getLastMailedCode();
    mailer.send.mockRejectedValue(new Error('Connection refused'));
    await requestReset(email);
    expect(await resetPassword(email, deliveredCode)).toBe('200');
  });
});

describe('mails', () => {
  async function exhaustDailyLimit() {
    const email = createEmail();
    for (let hour = 0; hour < 3; hour++) {
      await repeatPost(7, '/auth/forgot', { email });
      await fixture.clock.advance(HOUR);
    }
    return email;
  }

  test('sign-up and reset on two servers share 5 per address and hour', async () => {
    const body = { email: createEmail(), password: PASSWORD, name: 'Sari' };
    await Promise.all([repeatPost(4, '/auth/signup', body), repeatPost(4, '/auth/forgot', body)]);
    expect(mailer.send).toHaveBeenCalledTimes(5);
  });

  test('one that times out is counted, because it may still be delivered', async () => {
    const email = createEmail();
    mailer.send.mockRejectedValue(new MailTimeoutError());
    await repeatPost(5, '/auth/forgot', { email });
    expect(await requestReset(email)).toBe(THROTTLED);
  });

  test('an address gets 10 per day', async () => {
    await exhaustDailyLimit();
    expect(mailer.send).toHaveBeenCalledTimes(10);
  });

  test('the daily limit ends 24 hours after the first mail', async () => {
    const email = await exhaustDailyLimit();
    await fixture.clock.advance(DAY - 3 * HOUR);
    expect(await requestReset(email)).toBe('202');
  });

  test('the dot and +tag aliases of one mailbox share 50 per day', async () => {
    const aliases = [
      'sari.wijaya@example.com',
      ...buildArray(50, (index) => `sariwijaya+${index}@example.com`),
    ];
    await postToBothServers(
      '/auth/forgot',
      aliases.map((email) => ({ email })),
    );
    expect(mailer.send).toHaveBeenCalledTimes(50);
  });
});

describe('a signed-in rep whose account is at every limit', () => {
  let rep, customer;

  beforeAll(async () => {
    ({ rep, customer } = await fixture.createSoloTeam());
    await Promise.all([
      guessPasswords(rep),
      guessCurrentPasswords(rep),
      guessInvites(rep),
      repeatPost(6, '/auth/forgot', { email: rep.email }),
    ]);
  });

  test('can push', async () => {
    expect(await rep.pushOperations(buildOperation('visits', buildVisit(customer)))).toEqual([200]);
  });

  test('can pull', async () => {
    expect((await rep.pullChanges()).customers).toMatchObject([{ id: customer.id }]);
  });
});

test('file access does not queue behind pending password checks', async () => {
  let completedCount = 0;
  const checks = buildArray(16, () =>
    verifySecret(undefined, PASSWORD).then(() => completedCount++),
  );
  await setImmediate();
  await stat(fixture.server.photoDir);
  // In a shared queue for four threads, 13 of the 16 checks would complete first.
  expect(completedCount).toBeLessThan(12);
  await Promise.all(checks);
});
