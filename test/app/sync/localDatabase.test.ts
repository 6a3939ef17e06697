import { expect, test } from 'vitest';
import { COLLECTIONS } from '../../../src/domain/feed';
import { migrate, NewerDataError } from '../../../src/services/store/migrations';
import { TABLES } from '../../../src/services/store/tables';
import { fakeClock } from '../../support/fakeClock';
import { memoryBackend } from '../../support/memoryBackend';
import { sqlConnection } from '../../support/nodeDevice';
import { restartPhone } from '../../support/people';
import { at } from '../../support/samples';
import { addCustomer, clockIn } from './fieldWork';
import { offline, outboxOf, recordsOn, startMorning } from './harness';

const morning = () => startMorning(memoryBackend(fakeClock(at('08:00'))));

test('migrations give each collection its columns, and change nothing the second time', async () => {
  const connection = sqlConnection();
  await migrate(connection);
  await connection.run("INSERT INTO notes VALUES ('cursor', 'kept')");
  await migrate(connection);
  expect(await connection.all('SELECT value FROM notes')).toEqual([{ value: 'kept' }]);
  for (const table of COLLECTIONS) {
    const columns = await connection.all<{ name: string }>(`PRAGMA table_info(${table})`);
    expect(new Set(columns.map(({ name }) => name))).toEqual(
      new Set(['key', 'epoch', 'data', ...Object.keys(TABLES[table].columns)]),
    );
  }
});

test('a migration that fails halfway leaves nothing, and can run again', async () => {
  const connection = sqlConnection();
  await connection.exec('CREATE TABLE notes (in_the_way)');
  await expect(migrate(connection)).rejects.toThrow('already exists');
  expect(await connection.all('SELECT name FROM sqlite_schema')).toEqual([{ name: 'notes' }]);
  await connection.exec('DROP TABLE notes');
  await migrate(connection);
});

test("a later release's database is not opened, and keeps its unsent work", async () => {
  const { phone } = await morning();
  await offline(phone, () => clockIn(phone));
  const [database] = phone.device.storage.databases.values();
  database.pragma('user_version = 9999');
  await expect(restartPhone(phone)).rejects.toThrow(NewerDataError);
  expect(database.prepare('SELECT kind FROM outbox').all()).toEqual([{ kind: 'attendance' }]);
});

test('an action that fails at any statement leaves neither record nor outbox row', async () => {
  const { phone, shop } = await morning();
  for (let failAt = 1, reachedCommit = false; !reachedCommit; failAt++) {
    let count = 0;
    phone.device.beforeSql = (sql) => {
      if (++count !== failAt) return;
      reachedCommit = sql === 'COMMIT';
      throw new Error('database or disk is full');
    };
    await expect(addCustomer(phone, 'Toko Baru')).rejects.toThrow('disk is full');
    expect(await recordsOn(phone, 'customers')).toMatchObject([{ id: shop }]);
    expect(await outboxOf(phone)).toEqual([]);
  }
});
