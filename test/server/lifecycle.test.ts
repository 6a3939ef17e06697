import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../../server/src/database/connect';
import { migrate } from '../../server/src/database/migrate';
import { readSettings } from '../../server/src/settings';
import { createTestDatabase } from '../support/postgres';
import { createClient } from './support/client';

const SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1/roundbook',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Roundbook <roundbook@example.com>',
  PHOTO_DIR: tmpdir(),
};

function spawnServer(settings) {
  const env = { ...process.env, ...settings };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

async function readListeningUrl(child) {
  for await (const line of createInterface(child.stdout))
    if (line.startsWith('Roundbook is listening')) return line.slice(line.indexOf('http'));
  throw new Error(await text(child.stderr));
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
    expect(() => readSettings({ ...SETTINGS, DATABASE_URL: undefined, PHOTO_DIR: '' })).toThrow(
      'DATABASE_URL is not set; PHOTO_DIR is not set.',
    );
  });

  test('the defaults are loopback, port 3000 and no trusted proxy', () => {
    expect(readSettings(SETTINGS)).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: false,
    });
  });

  test.each([
    ['true', true],
    ['loopback', 'loopback'],
  ])('TRUST_PROXY=%s is parsed as %j', (value, expectedValue) => {
    expect(readSettings({ ...SETTINGS, TRUST_PROXY: value }).TRUST_PROXY).toBe(expectedValue);
  });

  test.each([
    ['PORT', '70000'],
    ['SMTP_URL', 'mail'],
    ['DATABASE_URL', 'roundbook'],
    ['MAIL_FROM', 'Roundbook'],
  ])('%s=%s is rejected by name', (name, value) => {
    expect(() => readSettings({ ...SETTINGS, [name]: value })).toThrow(`${name} must`);
  });
});

test('an unusable MAP_FILE stops the start with its error message', async () => {
  const { child, exitCode } = spawnServer({ ...SETTINGS, MAP_FILE: 'absent.pmtiles' });
  expect(await text(child.stderr)).toContain('MAP_FILE absent.pmtiles is missing');
  expect(await exitCode).toBe(1);
});

test('on SIGTERM the process completes an in-flight request, then exits', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const smtpServer = await startPausingSmtpServer();
  const { child, exitCode } = spawnServer({
    ...SETTINGS,
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    HOST: '127.0.0.1',
    PORT: '0',
  });
  const client = createClient(await readListeningUrl(child));
  const pendingStatus = client.fetchStatus('POST', '/auth/forgot', { email: 'sari@example.com' });
  const [acceptMail] = await once(smtpServer, 'mail');

  child.kill('SIGTERM');
  const getHealth = () => client.fetchStatus('GET', '/health').catch(() => 'connection refused');
  await expect.poll(getHealth, { timeout: 8_000 }).toBe('connection refused');
  acceptMail();

  expect(await pendingStatus).toBe('202');
  expect(await exitCode).toBe(0);
});

describe('migrations', () => {
  async function connectEmptyDatabase() {
    const database = await createTestDatabase();
    const db = connectDatabase(database.url);
    onTestFinished(() => db.destroy().then(database.drop));
    return db;
  }

  test('concurrent runs both succeed', async () => {
    const db = await connectEmptyDatabase();
    const results = await Promise.allSettled([migrate(db), migrate(db)]);
    expect(results).toEqual([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  });

  test('a database with a newer schema is rejected', async () => {
    const db = await connectEmptyDatabase();
    await migrate(db);
    await sql`insert into kysely_migration values ('9999-newer-schema', '2999')`.execute(db);
    await expect(migrate(db)).rejects.toThrow(/newer version of Roundbook/);
  });
});
