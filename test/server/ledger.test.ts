import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openLedger } from '../../server/src/ledger/ledger';
import { saveLedger } from '../../server/src/ledger/save';
import { aPing, at, TODAY } from '../support/samples';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

const SCAN_COUNT_QUERY = sql`select seq_scan from pg_stat_xact_user_tables where relname = 'members'`;

function savePing(ledger, userId: string) {
  ledger.pings.put({ userId, date: TODAY, ...aPing(at('09:00')) });
  return saveLedger(ledger);
}

test.each([
  ['a lookup', (ledger, id: string) => ledger.members.one({ id })],
  ['a foreign key check', savePing],
])('%s uses an index although its table is small', async (_, runStatement) => {
  const admin = await fixture.createAdmin();
  await sql`analyze members`.execute(fixture.server.db);
  await fixture.server.db.transaction().execute(async (transaction) => {
    const ledger = await openLedger(transaction, admin.teamId);
    const { rows: expectedRows } = await SCAN_COUNT_QUERY.execute(transaction);
    await runStatement(ledger, admin.id);
    expect((await SCAN_COUNT_QUERY.execute(transaction)).rows).toEqual(expectedRows);
  });
});
