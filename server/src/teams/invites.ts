// Administers existing invites. joining.ts creates and redeems them.
import type { Instant } from '../../../src/domain/days';
import { Problem } from '../../../src/domain/problems';
import type { Invite } from '../../../src/domain/teams';
import type { Database } from '../database/tables';
import type { Ledger } from '../ledger/ledger';

/** Returns the invites that are neither used nor expired, newest first. */
export function listOpenInvites(db: Database, teamId: string, now: Instant): Promise<Invite[]> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .orderBy('code')
    .execute();
}

/** Deletes the team's invite `code`, if it exists. Throws `invite_used` if it was redeemed. */
export async function withdrawInvite({ tx, teamId }: Ledger, code: string): Promise<void> {
  const invite = await tx
    .deleteFrom('invites')
    .where((where) => where.and({ teamId, code }))
    .returning('usedBy')
    .executeTakeFirst();
  // The error rolls the deletion back.
  if (invite?.usedBy) throw new Problem('invite_used');
}

export async function withdrawOpenInvites({ tx, teamId }: Ledger): Promise<void> {
  await tx.deleteFrom('invites').where('teamId', '=', teamId).where('usedBy', 'is', null).execute();
}

/** Replaces `managerId` with `successorId` in the unused invites. */
export async function reassignInvites(
  { tx, teamId }: Ledger,
  managerId: string,
  successorId: string | null,
): Promise<void> {
  await tx
    .updateTable('invites')
    .set({ managerId: successorId })
    .where((where) => where.and({ teamId, managerId }))
    .where('usedBy', 'is', null)
    .execute();
}
