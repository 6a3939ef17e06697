import { afterEach, beforeEach, expect, test } from 'vitest';
import { migrate } from '../../server/src/database/migrate';
import { createSeedFixture, type SeedFixture } from './seedFixture';

const NOW = '2026-03-10T10:00:00Z';

let fixture: SeedFixture;
beforeEach(async () => {
  fixture = await createSeedFixture();
});
afterEach(() => fixture.cleanUp());

test('seeds a database that is migrated but has no rows', async () => {
  await migrate(fixture.db);

  expect(await fixture.runSeeder(NOW)).toBe('seeded');
});

test('adds no test logins to a database that has a real account', async () => {
  await migrate(fixture.db);
  const account = { name: 'Owner', email: 'owner@example.org', password: 'a long real password' };
  await fixture.withClient(NOW, (client) => client.postJson('/auth/signup', account));

  expect(await fixture.runSeeder(NOW)).toBe('realData');
  expect(
    await fixture.queryRows(`SELECT email FROM accounts WHERE email LIKE '%@example.com'`),
  ).toEqual([]);
});

test("creates no tables in another application's database", async () => {
  await fixture.queryRows('CREATE TABLE invoices AS SELECT 1 AS id');

  expect(await fixture.runSeeder(NOW)).toBe('foreignData');
  const tables = await fixture.db.introspection.getTables({ withInternalKyselyTables: true });
  expect(tables.map(({ name }) => name)).toEqual(['invoices']);
});
