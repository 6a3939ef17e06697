import Database from 'better-sqlite3';
import { expect, test, vi } from 'vitest';
import { LocalDatabase } from '../../src/services/store/database';
import { QueryCache } from '../../src/services/store/queryCache';
import { sqlConnection } from '../support/nodeDevice';

/** Returns a cache that holds the result of `countAbove(0)`, which is 1. */
async function createFilledCache() {
  const connection = sqlConnection(new Database(':memory:'));
  await connection.exec(
    'CREATE TABLE numbers (value); CREATE TABLE others (value); INSERT INTO numbers VALUES (1)',
  );
  const db = new LocalDatabase(connection);
  const cache = new QueryCache(db);
  const countAbove = vi.fn(
    async (sql, minimum) =>
      (await sql.all('SELECT 1 FROM numbers WHERE value > ?', [minimum])).length,
  );
  const readCount = async (minimum, tables?) =>
    (await cache.read(countAbove, () => [minimum], tables)).value;
  const insertRow = (table) => db.write((tx) => tx.run(`INSERT INTO ${table} VALUES (2)`));
  await readCount(0);
  return { cache, countAbove, readCount, insertRow };
}

test('a repeated read does not run the query', async () => {
  const { countAbove, readCount } = await createFilledCache();
  expect(await readCount(0)).toBe(1);
  expect(countAbove).toHaveBeenCalledOnce();
});

test('a read with other arguments runs the query', async () => {
  const { readCount } = await createFilledCache();
  expect(await readCount(5)).toBe(0);
});

test('a cached read reports the tables of its query', async () => {
  const { readCount } = await createFilledCache();
  const tables = new Set();
  await readCount(0, tables);
  expect([...tables]).toEqual(['numbers']);
});

test('a write to a table that the query read discards its result', async () => {
  const { readCount, insertRow } = await createFilledCache();
  await insertRow('numbers');
  expect(await readCount(0)).toBe(2);
});

test('a write to another table keeps the result', async () => {
  const { cache, countAbove, insertRow } = await createFilledCache();
  await insertRow('others');
  expect(cache.peek(countAbove, [0]).value).toBe(1);
});

test('peek returns nothing while a write is queued', async () => {
  const { cache, countAbove, insertRow } = await createFilledCache();
  const insertion = insertRow('numbers');
  expect(cache.peek(countAbove, [0])).toBeUndefined();
  await insertion;
});

test('peek returns the result after a write is rolled back', async () => {
  const { cache, countAbove, insertRow } = await createFilledCache();
  await expect(insertRow('missing')).rejects.toThrow();
  expect(cache.peek(countAbove, [0]).value).toBe(1);
});
