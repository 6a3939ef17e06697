import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../../server/src/database/connect';
import { migrate } from '../../server/src/database/migrate';
import { readSettings } from '../../server/src/settings';
import { createTestDatabase } from '../support/postgres';
import { findFreePort } from '../support/productionServer';
import { REQUIRED_SETTINGS, spawnServer } from '../support/serverProcess';
import { createClient } from './support/client';

const POLL_OPTIONS = { timeout: 50_000 };

function spawnTestServer(settings) {
  const server = spawnServer(settings);
  onTestFinished(() => server.sendSignal('SIGKILL'));
  return server;
}

async function connectEmptyDatabase() {
  const { url, drop } = await createTestDatabase();
  const db = connectDatabase(url);
  onTestFinished(() => db.destroy().then(drop));
  return { db, url };
}

/** An SMTP server that emits `mail` with a callback, and accepts the message only when it is called. */
async function startPausingSmtpServer() {
  const smtpServer = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    async onData(stream, _session, acceptMail) {
      await text(stream);
      smtpServer.emit('mail', acceptMail);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtpServer.close());
  return smtpServer;
}

describe('settings', () => {
  test('the error names every missing setting', () => {
    expect(() =>
      readSettings({ ...REQUIRED_SETTINGS, DATABASE_URL: undefined, PHOTO_DIR: '' }),
    ).toThrow('DATABASE_URL is not set; PHOTO_DIR is not set.');
  });

  test('the defaults are loopback, port 3000 and no trusted proxy', () => {
    expect(readSettings(REQUIRED_SETTINGS)).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: false,
    });
  });

  test.each([
    ['true', true],
    ['loopback', 'loopback'],
  ])('TRUST_PROXY=%s is parsed as %j', (value, expectedValue) => {
    expect(readSettings({ ...REQUIRED_SETTINGS, TRUST_PROXY: value }).TRUST_PROXY).toBe(
      expectedValue,
    );
  });

  test.each([
    ['PORT', '70000'],
    ['SMTP_URL', 'mail'],
    ['DATABASE_URL', 'roundbook'],
    ['MAIL_FROM', 'Roundbook'],
  ])('%s=%s is rejected by name', (name, value) => {
    expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name} must`);
  });
});

test('an unusable MAP_FILE stops the start with its error message', async () => {
  const { errorOutput, exitCode } = spawnTestServer({ MAP_FILE: 'absent.pmtiles' });
  expect(await errorOutput).toContain('MAP_FILE absent.pmtiles is missing');
  expect(await exitCode).toBe(1);
});

describe('on SIGTERM the process completes an in-flight request, then exits', () => {
  /** Starts a server on `databaseUrl`, with one request that is open until `completeRequest`. */
  async function startServerWithOpenRequest(databaseUrl) {
    const smtpServer = await startPausingSmtpServer();
    const port = await findFreePort();
    const server = spawnTestServer({
      DATABASE_URL: databaseUrl,
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
      PORT: String(port),
    });
    const client = createClient(`http://127.0.0.1:${port}`);
    const getHealth = () => client.fetchStatus('GET', '/health').catch(() => 'connection refused');
    await expect.poll(getHealth, POLL_OPTIONS).toBe('200');
    const pendingStatus = client.fetchStatus('POST', '/auth/forgot', { email: 'sari@example.com' });
    const [completeRequest] = await once(smtpServer, 'mail');
    return { server, getHealth, pendingStatus, completeRequest };
  }

  async function expectGracefulExit({ server, getHealth, pendingStatus, completeRequest }) {
    await expect.poll(getHealth, POLL_OPTIONS).toBe('connection refused');
    completeRequest();
    expect(await pendingStatus).toBe('202');
    expect(await server.exitCode).toBe(0);
  }

  test('after the startup', async () => {
    const { url } = await connectEmptyDatabase();
    const scenario = await startServerWithOpenRequest(url);
    await scenario.server.waitForUrl();
    void scenario.server.sendSignal('SIGTERM');
    await expectGracefulExit(scenario);
  });

  test('while the startup catches up on scheduled work', async () => {
    const { db, url } = await connectEmptyDatabase();
    await migrate(db);
    const scenario = await db.transaction().execute(async (tx) => {
      await sql`lock table attendance`.execute(tx);
      const blockedScenario = await startServerWithOpenRequest(url);
      void blockedScenario.server.sendSignal('SIGTERM');
      return blockedScenario;
    });
    await expectGracefulExit(scenario);
  });
});

describe('migrations', () => {
  test('concurrent runs both succeed', async () => {
    const { db } = await connectEmptyDatabase();
    const results = await Promise.allSettled([migrate(db), migrate(db)]);
    expect(results).toEqual([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  });

  test('a database with a newer schema is rejected', async () => {
    const { db } = await connectEmptyDatabase();
    await migrate(db);
    await sql`insert into kysely_migration values ('9999-newer-schema', '2999')`.execute(db);
    await expect(migrate(db)).rejects.toThrow(/newer version of Roundbook/);
  });
});
