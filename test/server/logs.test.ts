import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { aClockIn, aCustomer, aPing, at } from '../support/samples';
import { buildOperation } from './support/builders';
import { createServerFixture, PASSWORD } from './support/fixture';

const POSITION = { lat: -6.175392, lng: 106.827153 };

const mailer = { send: vi.fn() };
let logText = '';
const stream = { write: (line: string) => (logText += line) };
const fixture = createServerFixture({ mailer, logger: { level: 'trace', stream } });
let admin;

beforeEach(async () => {
  mailer.send.mockReset();
  admin = await fixture.createAdmin();
  logText = '';
});

/** Fails unless the log has `expectedText` and none of the secrets that the test has used. */
function expectCleanLog(expectedText: string, ...otherSecrets: string[]) {
  const mailedCodes = mailer.send.mock.calls.flatMap(([{ text }]) => text.match(/\d{6}/) ?? []);
  const secrets = [
    admin.token,
    PASSWORD,
    ...Object.values(POSITION),
    ...mailedCodes,
    ...otherSecrets,
  ];
  // The digits of these fields can match a code by chance.
  const searchedText = logText.replace(/"(time|pid|responseTime)":[\d.]+/g, '');
  expect(searchedText).toContain(expectedText);
  expect(secrets.filter((secret) => searchedText.includes(secret))).toEqual([]);
}

describe('the log has no token, code, password or position after', () => {
  test('successful requests', async () => {
    const { email } = admin;
    const invite = await admin.post('/invites', { role: 'rep' });
    await admin.post('/invites/withdraw', invite);
    await admin.post('/attendance', aClockIn({ inLat: POSITION.lat, inLng: POSITION.lng }));
    await admin.post('/pings', { pings: [{ ...aPing(at('09:00')), ...POSITION }] });
    await admin.get('/map/tiles/15/26107/16947');
    await admin.post('/auth/forgot', { email });
    const [code] = mailer.send.mock.lastCall[0].text.match(/\d{6}/);
    const { token } = await admin.post('/auth/reset', { email, code, password: PASSWORD });
    expectCleanLog('/auth/reset', invite.code, token, '26107/16947');
  });

  describe.each([
    ['a constraint violation that quotes the row', 'row_check', 'false', 'row_check'],
    ['a data exception that quotes the value', 'value_check', 'lng::text::integer > 0', '22P02'],
  ])('%s', (_description, name, condition, expectedText) => {
    beforeAll(async () => {
      const check = sql`case when name = ${sql.lit(name)} then ${sql.raw(condition)} else true end`;
      await sql`alter table customers add constraint ${sql.id(name)} check (${check})`.execute(
        fixture.server.db,
      );
    });

    test('on a single-record route', async () => {
      await admin.sendRequest('POST', '/customers', aCustomer({ name, ...POSITION }));
      expectCleanLog(expectedText);
    });

    test('in POST /sync', async () => {
      await admin.pushOperations(buildOperation('customers', aCustomer({ name, ...POSITION })));
      expectCleanLog(expectedText);
    });
  });

  test('an SMTP rejection that quotes the mail', async () => {
    mailer.send.mockImplementation(({ text }) => Promise.reject(new Error(`554 Spam: ${text}`)));
    await admin.sendRequest('POST', '/auth/signup', {
      email: 'sari@example.com',
      password: PASSWORD,
      name: 'Sari',
    });
    expectCleanLog('554 Spam');
  });

  const truncatedJson = Buffer.from(
    JSON.stringify({ password: PASSWORD, ...POSITION }).slice(0, -1),
  );
  test.each([
    [
      'truncated JSON',
      () => ['POST', '/customers', truncatedJson, { 'content-type': 'application/json' }],
    ],
    ['an invalid field', () => ['POST', '/auth/login', { email: PASSWORD, password: PASSWORD }]],
    ['an oversized body', () => ['POST', '/auth/login', { password: PASSWORD.repeat(5_000) }]],
    ['an invalid URL', () => ['GET', `/visits/%/${admin.token}`]],
    ['an unknown route', () => ['GET', `/nothing?token=${admin.token}&lng=${POSITION.lng}`]],
    [
      'a malformed Authorization header',
      () => ['GET', '/sync', undefined, { authorization: admin.token }],
    ],
  ])('%s', async (_description, buildRequest) => {
    await admin.sendRequest(...buildRequest());
    expectCleanLog('incoming request');
  });
});
