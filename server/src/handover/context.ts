import type { FastifyRequest } from 'fastify';
import type { Instant } from '../../../src/domain/days';
import type { HandoverResult } from '../../../src/domain/handover';
import { Problem } from '../../../src/domain/problems';
import type { Member, Team } from '../../../src/domain/teams';
import { inTeam } from '../accounts/callers';
import type { Database } from '../database/tables';
import { writeTeam, type Ledger } from '../ledger/ledger';
import type { TeamTables } from '../ledger/teamTables';
import { AccessScope } from '../teams/access';
import { loadActiveMember } from '../teams/roles';
import { loadTeam } from '../teams/details';

export interface HandoverContext {
  ledger: Ledger;
  accessScope: AccessScope;
  team: Team;
  sender: Member;
  now: Instant;
}

/** Runs `writeChunk` in one transaction under the team's lock. */
export async function runHandover(
  db: Database,
  { caller, now }: Pick<FastifyRequest, 'caller' | 'now'>,
  writeChunk: (context: HandoverContext) => Promise<HandoverResult>,
): Promise<HandoverResult> {
  const viewer = inTeam(caller);
  const { result } = await writeTeam(db, viewer.teamId, async (ledger) =>
    writeChunk({
      ledger,
      accessScope: new AccessScope(ledger.tx, viewer),
      team: await loadTeam(ledger, viewer.teamId),
      sender: await loadActiveMember(ledger, viewer.userId),
      now,
    }),
  );
  return result;
}

/** Returns the member `id`. Throws `not_found` for `field` if the access rule excludes them. */
export async function loadVisibleMember(
  tables: TeamTables,
  accessScope: AccessScope,
  id: string,
  field: string,
): Promise<Member> {
  const member = (await accessScope.hasMember(id)) ? await tables.members.one({ id }) : null;
  if (!member) throw new Problem('not_found', { field });
  return member;
}

/** Throws unless the member `id` is active and covered by the access rule. */
export async function requireRecipient(
  { ledger, accessScope }: HandoverContext,
  id: string,
  field: string,
): Promise<void> {
  const recipient = await loadVisibleMember(ledger, accessScope, id, field);
  if (!recipient.active) throw new Problem('inactive_recipient', { name: recipient.name });
}
