import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { ensureDatabase } from '../../dev/launch/postgres';
import { connectDatabase } from '../../server/src/database/connect';
import { createTestDatabase } from '../support/postgres';

test('creates the database if it does not exist', async () => {
  const database = await createTestDatabase();
  await database.drop();
  onTestFinished(database.drop);

  await ensureDatabase(database.url);

  const db = connectDatabase(database.url);
  onTestFinished(() => db.destroy());
  expect(await db.introspection.getTables()).toEqual([]);
});

test('names the host and port if PostgreSQL is unreachable', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(ensureDatabase(`postgres://127.0.0.1:${port}/roundbook_dev`)).rejects.toThrow(
    `PostgreSQL is unreachable at 127.0.0.1:${port}`,
  );
});

test('rejects a DATABASE_URL that is not a PostgreSQL URL', async () => {
  await expect(ensureDatabase('roundbook_dev')).rejects.toThrow('DATABASE_URL must be a URL');
});
