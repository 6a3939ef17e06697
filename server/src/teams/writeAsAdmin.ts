import type { FastifyRequest } from 'fastify';
import { inTeam } from '../accounts/callers';
import type { Database } from '../database/tables';
import { writeTeam, type Ledger } from '../ledger/ledger';
import { currentMember, requireAdmin } from './access';

/** Runs `write` under the team's lock. Throws `admins_only` unless `caller` is an admin by then. */
export async function writeAsAdmin<T>(
  db: Database,
  caller: FastifyRequest['caller'],
  write: (ledger: Ledger) => Promise<T>,
): Promise<T> {
  const { result } = await writeTeam(db, inTeam(caller).teamId, async (ledger) => {
    requireAdmin(await currentMember(ledger, caller.userId));
    return write(ledger);
  });
  return result;
}
