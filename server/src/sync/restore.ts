import { sql } from 'kysely';
import { Problem } from '../../../src/domain/problems';
import type { Database } from '../database/tables';
import { advanceMark } from '../ledger/save';

/** Identifies the cluster and a table's OID in it. pg_restore changes at least one of the two. */
const DATABASE_IDENTITY = sql<string>`(
  select system_identifier || '/' || 'database_identity'::regclass::oid from pg_control_system()
)`;

/** Stores the current identity, and returns whether it replaced a different one. */
async function updateDatabaseIdentity(tx: Database): Promise<boolean> {
  await tx
    .insertInto('databaseIdentity')
    .values({ value: DATABASE_IDENTITY })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { numDeletedRows } = await tx
    .deleteFrom('databaseIdentity')
    .where('value', '!=', DATABASE_IDENTITY)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/**
 * On the first start after a restore, invalidates every mark, so that every device replays its
 * recent work. A mark that is in the backup does not prove that nothing was lost, because photos and
 * pings are stored without a new mark.
 */
export function requestReplayIfRestored(db: Database): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const isRestored = await updateDatabaseIdentity(tx);
    if (!isRestored) return;

    await tx.deleteFrom('marks').execute();
    for (const { teamId } of await tx.selectFrom('teamHeads').select('teamId').execute())
      await advanceMark(tx, teamId);
    await tx
      .updateTable('tokens')
      .set({ isReplayPending: true })
      .where('lastSyncedAt', 'is not', null)
      .execute();
  });
}

/** Throws `replay_pending` if a device of one of the team's admins has not synced since a restore. */
export async function requireAdminReplays(db: Database, teamId: string): Promise<void> {
  const admin = await db
    .selectFrom('members')
    .innerJoin('tokens', 'tokens.accountId', 'members.id')
    .select('members.name')
    .where((where) => where.and({ teamId, role: 'admin', active: true, isReplayPending: true }))
    .executeTakeFirst();
  if (admin) throw new Problem('replay_pending', { name: admin.name });
}
