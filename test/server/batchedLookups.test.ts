import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAuthenticator } from '../../server/src/accounts/callers';
import { INSTANT_FIELD_PATTERN, MONEY_FIELD_PATTERN } from '../../server/src/ledger/columnJson';
import { LAYOUTS, sqlName, TABLE_NAMES } from '../../server/src/ledger/layouts';
import { openTeamTables } from '../../server/src/ledger/teamTables';
import { at } from '../support/samples';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

test('each request in a batch of token lookups gets the owner of its own token', async () => {
  const [first, second] = [await fixture.createAccount(), await fixture.createAccount()];
  const authenticate = createAuthenticator(fixture.server.db);
  const outcomes = [second.token, 'unknown', first.token, second.token].map((token) =>
    authenticate({ headers: { authorization: `Bearer ${token}` }, now: at('12:00') }).then(
      ({ userId }) => userId,
      ({ code }) => code,
    ),
  );
  expect(await Promise.all(outcomes)).toEqual([second.id, 'unauthorized', first.id, second.id]);
});

test('concurrent reads of several tables run as one statement', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const { members, customers } = openTeamTables(fixture.server.db, rep.teamId);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  const rows = await Promise.all([members.one({ id: rep.id }), customers.one({ id: customer.id })]);
  expect(rows).toMatchObject([{ id: rep.id }, customer]);
  expect(querySpy).toHaveBeenCalledTimes(1);
});

test.each([
  ['timestamptz', INSTANT_FIELD_PATTERN],
  ['numeric', MONEY_FIELD_PATTERN],
])('the fields stored as %s are exactly those that match %s', async (type, pattern) => {
  const { rows } = await sql`select table_name || '.' || column_name as name
    from information_schema.columns where udt_name = ${type}`.execute(fixture.server.db);
  const columnNames = new Set(rows.map(({ name }) => name));
  const mismatchedFields = TABLE_NAMES.flatMap((table) =>
    LAYOUTS[table].columns.filter(
      (field) => pattern.test(field) !== columnNames.has(sqlName(`${table}.${field}`)),
    ),
  );
  expect(mismatchedFields).toEqual([]);
});
