import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../src/domain/clock';
import { createClient } from './support/client';
import { createServerFixture, PASSWORD } from './support/fixture';

const fixture = createServerFixture();
const OTHER_PASSWORD = 'another long password';

const createEmail = () => `${randomUUID()}@example.com`;
const postAnonymously = (path: string, body: object) =>
  fixture.anonymous.fetchStatus('POST', path, body);
const signUp = (email: string, password = PASSWORD) =>
  postAnonymously('/auth/signup', { email, password, name: 'Sari' });
const verifyCode = (email: string, code = fixture.server.codeFor(email)) =>
  postAnonymously('/auth/verify', { email, password: PASSWORD, code });
const logIn = (email: string, password = PASSWORD) =>
  postAnonymously('/auth/login', { email, password });

async function startSignUp() {
  const email = createEmail();
  await signUp(email);
  return { email, code: fixture.server.codeFor(email) };
}

async function requestResetCode(email: string) {
  await fixture.anonymous.post('/auth/forgot', { email });
  return fixture.server.codeFor(email);
}

describe('sign-up', () => {
  test("the name sent with the code overrides that of a stranger's later sign-up", async () => {
    const { email } = await startSignUp();
    await postAnonymously('/auth/signup', { email, password: OTHER_PASSWORD, name: 'Stranger' });
    const { user } = await fixture.anonymous.post('/auth/verify', {
      email,
      password: PASSWORD,
      code: fixture.server.codeFor(email),
      name: 'Sari',
    });
    expect(user.name).toBe('Sari');
  });

  test('the mailed code creates a signed-in account with no team', async () => {
    const { email, code } = await startSignUp();
    const { token } = await fixture.anonymous.post('/auth/verify', {
      email,
      password: PASSWORD,
      code,
    });
    expect(await createClient(fixture.server.url, token).get('/me')).toMatchObject({
      email,
      name: 'Sari',
      teamId: null,
    });
  });

  test('login fails until the code is verified', async () => {
    const { email } = await startSignUp();
    expect(await logIn(email)).toBe('401 wrong_login');
  });

  test('email addresses are trimmed and case-insensitive', async () => {
    await signUp(' Sari@Example.com ');
    await verifyCode('sari@example.com');
    expect(await logIn('SARI@example.com')).toBe('200');
  });

  test('the account gets the password sent with the code, not that of a later sign-up', async () => {
    const { email } = await startSignUp();
    await signUp(email, OTHER_PASSWORD);
    await verifyCode(email);
    expect(await logIn(email, PASSWORD)).toBe('200');
  });

  test.each([
    [9, '200'],
    [10, '400 wrong_code'],
  ])('a code that is %i minutes old gets %s', async (ageMinutes, expectedStatus) => {
    const { email } = await startSignUp();
    await fixture.clock.advance(ageMinutes * MINUTE);
    expect(await verifyCode(email)).toBe(expectedStatus);
  });

  test('a registered address gets 202 and a notice instead of a code', async () => {
    const { email } = await fixture.createAccount();
    expect(await signUp(email)).toBe('202');
    expect(fixture.server.mails.at(-1)?.subject).toMatch(/already have/);
    expect(fixture.server.codeFor(email)).toBeUndefined();
  });
});

describe('stored secrets', () => {
  test.each([
    ['accounts', 'passwordHash'],
    ['mailedCodes', 'hash'],
  ])('%s.%s is an Argon2id hash', async (table, column) => {
    const { email } = await startSignUp();
    await verifyCode(email);
    await requestResetCode(email);
    const [row] = await fixture.server.db
      .selectFrom(table)
      .selectAll()
      .where('email', '=', email)
      .execute();
    expect(row[column]).toMatch(/^\$argon2id\$/);
  });

  test('a token is not stored in plain text', async () => {
    const { token } = await fixture.createAccount();
    const rows = await fixture.server.db.selectFrom('tokens').selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

test('login gives an unknown address the same response as a wrong password', async () => {
  const { email } = await fixture.createAccount();
  expect(await logIn(createEmail(), OTHER_PASSWORD)).toBe(await logIn(email, OTHER_PASSWORD));
});

describe('password reset', () => {
  async function resetPassword(email: string) {
    const body = { email, code: await requestResetCode(email), password: OTHER_PASSWORD };
    await fixture.anonymous.post('/auth/reset', body);
    return body;
  }

  test('replaces the password', async () => {
    const { email } = await fixture.createAccount();
    await resetPassword(email);
    expect(await logIn(email, PASSWORD)).toBe('401 wrong_login');
    expect(await logIn(email, OTHER_PASSWORD)).toBe('200');
  });

  test('revokes existing tokens', async () => {
    const account = await fixture.createAccount();
    await resetPassword(account.email);
    expect(await account.fetchStatus('GET', '/me')).toBe('401 unauthorized');
  });

  test('accepts a code only once', async () => {
    const { email } = await fixture.createAccount();
    const usedBody = await resetPassword(email);
    expect(await postAnonymously('/auth/reset', usedBody)).toBe('400 wrong_code');
  });

  test('accepts an unknown address and mails it no code', async () => {
    expect(await requestResetCode(createEmail())).toBeUndefined();
  });
});

describe('password change', () => {
  test('requires the current password', async () => {
    const account = await fixture.createAccount();
    const change = { currentPassword: 'not the password', password: OTHER_PASSWORD };
    expect(await account.fetchStatus('POST', '/auth/password', change)).toBe('400 wrong_password');
  });

  test('replaces the token', async () => {
    const account = await fixture.createAccount();
    const { token } = await account.post('/auth/password', {
      currentPassword: PASSWORD,
      password: OTHER_PASSWORD,
    });
    expect(await account.fetchStatus('GET', '/me')).toBe('401 unauthorized');
    expect(await createClient(fixture.server.url, token).fetchStatus('GET', '/me')).toBe('200');
  });
});

describe('tokens', () => {
  test('logout revokes only the token that it was sent with', async () => {
    const account = await fixture.createAccount();
    const { token } = await fixture.anonymous.post('/auth/login', {
      email: account.email,
      password: PASSWORD,
    });
    await account.post('/auth/logout');
    expect(await account.fetchStatus('GET', '/me')).toBe('401 unauthorized');
    expect(await createClient(fixture.server.url, token).fetchStatus('GET', '/me')).toBe('200');
  });

  test('a token expires after 90 days without use', async () => {
    const admin = await fixture.createAdmin();
    await fixture.clock.advance(90 * DAY + MINUTE);
    expect(await admin.fetchStatus('GET', '/sync')).toBe('401 unauthorized');
  });

  test('each use extends the expiry', async () => {
    const admin = await fixture.createAdmin();
    await fixture.clock.advance(89 * DAY);
    await admin.get('/sync');
    await fixture.clock.advance(89 * DAY);
    expect(await admin.fetchStatus('GET', '/sync')).toBe('200');
  });
});

test("a changed name appears in the team's feed", async () => {
  const { admin, rep } = await fixture.createTeam();
  const { cursor } = await admin.pullChanges();
  await rep.patch('/me', { name: "Sean O'Brien" });
  expect((await admin.pullChanges(cursor)).members).toMatchObject([
    { id: rep.id, name: "Sean O'Brien" },
  ]);
});
