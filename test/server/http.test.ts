import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../server/src/app';
import { connectDatabase } from '../../server/src/database/connect';
import { SERVER_HEADER } from '../../src/domain/problems';
import { createServerFixture, PASSWORD } from './support/fixture';

const INDEX_HTML = '<!doctype html><title>Roundbook</title>';
const HASHED_SCRIPT_PATH = `_expo/index-${'0a'.repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), 'roundbook-web-'));
mkdirSync(join(webDir, '_expo'));
writeFileSync(join(webDir, 'index.html'), INDEX_HTML);
writeFileSync(join(webDir, HASHED_SCRIPT_PATH), 'void 0;');
afterAll(() => rmSync(webDir, { recursive: true }));

const fixture = createServerFixture({ webDir });

/** Builds a second app on the fixture's database with `overrides` applied. */
async function buildTestApp(overrides = {}) {
  const { db, photoDir } = fixture.server;
  const app = await buildApp({ db, photoDir, clock: fixture.clock, ...overrides });
  onTestFinished(() => app.close());
  return app;
}

describe(`an error response has a code and the ${SERVER_HEADER} header`, () => {
  const JSON_HEADERS = { 'content-type': 'application/json' };

  test.each([
    ['a missing token', 401, 'unauthorized', ['GET', '/sync']],
    ['an unknown route', 404, 'no_such_route', ['GET', '/nothing']],
    ['a POST under the browser build', 404, 'no_such_route', ['POST', '/app/auth/login']],
    ['an invalid URL', 400, 'malformed', ['GET', '/visits/%']],
    [
      'oversized headers',
      400,
      'malformed',
      ['GET', '/health', undefined, { padding: 'x'.repeat(20_000) }],
    ],
    [
      'truncated JSON',
      400,
      'malformed',
      ['POST', '/auth/login', Buffer.from('{"email":'), JSON_HEADERS],
    ],
    ['an unsupported content type', 400, 'malformed', ['POST', '/auth/login', Buffer.from('text')]],
    ['an oversized body', 413, 'too_large', ['POST', '/auth/login', { email: 'x'.repeat(70_000) }]],
  ])('%s gets %i %s', async (_description, expectedStatus, expectedCode, request) => {
    const { status, headers, body } = await fixture.anonymous.sendRequest(...request);
    expect([status, body.code, headers.has(SERVER_HEADER)]).toEqual([
      expectedStatus,
      expectedCode,
      true,
    ]);
  });
});

describe('CORS', () => {
  const origin = 'http://localhost:8081';

  test("a preflight allows the API's methods and headers", async () => {
    const { headers } = await fixture.anonymous.sendRequest('OPTIONS', '/sync', undefined, {
      origin,
      'access-control-request-method': 'POST',
    });
    expect(headers.get('access-control-allow-headers')).toContain('Device-Time');
    expect(headers.get('access-control-allow-methods')).toContain('PATCH');
  });

  test(`any origin may read the ${SERVER_HEADER} header`, async () => {
    const { headers } = await fixture.anonymous.sendRequest('GET', '/health', undefined, {
      origin,
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      [SERVER_HEADER]: '1',
      'access-control-allow-origin': '*',
      'access-control-expose-headers': SERVER_HEADER,
    });
  });
});

test("/openapi.json describes a route's token, headers and body", async () => {
  const { paths } = await fixture.anonymous.get('/openapi.json');
  const schema = { required: ['id'], properties: { name: { maxLength: 80 } } };
  expect(paths['/customers'].post).toMatchObject({
    security: [{ token: [] }],
    parameters: [{ name: 'device-time' }, { name: 'idempotency-key' }],
    requestBody: { content: { 'application/json': { schema } } },
  });
});

test('a large response is compressed', async () => {
  const { headers } = await fixture.anonymous.sendRequest('GET', '/openapi.json');
  expect(headers.get('content-encoding')).toMatch(/^(br|gzip)$/);
});

describe('the browser build', () => {
  test.each(['/', '/app', '/app/', '/app/index.html', '/app/customers/7', '/app/_expo/'])(
    'GET %s returns an uncached index.html',
    async (path) => {
      const { status, headers, body } = await fixture.anonymous.sendRequest('GET', path);
      expect([status, String(body), headers.get('cache-control')]).toEqual([
        200,
        INDEX_HTML,
        'no-store',
      ]);
    },
  );

  test('the content security policy allows only the same origin', async () => {
    const { headers } = await fixture.anonymous.sendRequest('GET', '/app/');
    const policy = headers.get('content-security-policy');
    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/https?:|\*/);
  });

  test('a file with a hashed name is cached as immutable', async () => {
    const { headers } = await fixture.anonymous.sendRequest('GET', `/app/${HASHED_SCRIPT_PATH}`);
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test.each([
    ['/app/', 404],
    ['/health', 200],
  ])('when webDir is missing, GET %s returns %i', async (path, expectedStatus) => {
    const app = await buildTestApp({ webDir: join(webDir, 'missing') });
    expect((await app.inject(path)).statusCode).toBe(expectedStatus);
  });
});

test('/health returns 503 when the database is unavailable', async () => {
  const db = connectDatabase(fixture.server.databaseUrl.replace('_test_', '_absent_'));
  onTestFinished(() => db.destroy());
  const app = await buildTestApp({ db });
  const response = await app.inject('/health');
  expect([response.statusCode, response.json().code]).toEqual([503, 'unavailable']);
});

describe('when the mailer fails', () => {
  const mailer = { send: () => Promise.reject(new Error('Connection refused')) };
  const body = { email: 'sari@example.com', password: PASSWORD, name: 'Sari' };

  test('sign-up returns mail_unavailable', async () => {
    const app = await buildTestApp({ mailer });
    const response = await app.inject().post('/auth/signup').body(body);
    expect(response.json().code).toBe('mail_unavailable');
  });

  test('the attempts do not count toward the limit of 5 mails per hour', async () => {
    const app = await buildTestApp({ mailer });
    for (let attempt = 0; attempt < 5; attempt++)
      await app.inject().post('/auth/signup').body(body);
    expect(await fixture.anonymous.fetchStatus('POST', '/auth/signup', body)).toBe('202');
  });
});
