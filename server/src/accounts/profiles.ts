import type { Account, SignedIn } from '../../../src/domain/accounts';
import type { Database, Tables } from '../database/tables';
import { runTeamTransaction, openLedger } from '../ledger/ledger';
import { saveLedger } from '../ledger/save';
import { openTeamTables } from '../ledger/teamTables';

export type AccountRow = Tables['accounts'];

export function readAccount(db: Database, id: string): Promise<AccountRow> {
  return db.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Whoever locks both an account and a team takes the account first. */
export function lockAccount(tx: Database, id: string): Promise<AccountRow> {
  return tx
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function profileOf(
  db: Database,
  { id, teamId, name, email }: AccountRow,
): Promise<Omit<SignedIn, 'token'>> {
  const tables = teamId === null ? null : openTeamTables(db, teamId);
  const member = await tables?.members.one({ id });
  if (tables && member)
    return { user: member, team: await tables.teams.one({ id: member.teamId }) };
  return {
    user: { id, teamId, name, email, role: 'rep', managerId: null, active: true, timeZone: null },
    team: null,
  };
}

export function renameAccount(
  db: Database,
  { userId, teamId }: { userId: string; teamId: string | null },
  name: string,
): Promise<Account> {
  return runTeamTransaction(db, teamId ?? userId, async (tx) => {
    const { user } = await profileOf(tx, await lockAccount(tx, userId));
    await tx.updateTable('accounts').set({ name }).where('id', '=', userId).execute();
    if (user.teamId !== null) {
      const ledger = await openLedger(tx, user.teamId);
      for (const member of await ledger.members.find({ id: userId }))
        ledger.members.put({ ...member, name });
      await saveLedger(ledger);
    }
    return { ...user, name };
  });
}
