import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { MINUTE } from '../../src/domain/clock';
import { toInstant } from '../../src/domain/days';
import { getTokenExpiryCutoff } from './accounts/tokens';
import { closeForgottenDays, forgottenDaysByTeam } from './attendance/closing';
import { logFault } from './http/refusals';
import { deleteExpiredRuns } from './imports/runs';
import type { ServerDependencies } from './dependencies';

const LOCK = sql`hashtext('roundbook scheduled work')`;

/** Does what is due, unless another process is at it. It keeps no record of its runs, so it catches up by itself. */
export async function runScheduledWork(
  { db, clock }: Pick<ServerDependencies, 'db' | 'clock'>,
  onFault: (error: unknown) => void,
): Promise<void> {
  await db.connection().execute(async (session) => {
    const taking = sql<{ taken: boolean }>`select pg_try_advisory_lock(${LOCK}) as taken`;
    if (!(await taking.execute(session)).rows[0]?.taken) return;
    try {
      const now = toInstant(clock.now());
      for (const [teamId, ids] of await forgottenDaysByTeam(session, now))
        await closeForgottenDays(db, teamId, ids, now).catch(onFault);
      await session.deleteFrom('mailedCodes').where('expiresAt', '<=', now).execute();
      await session.deleteFrom('throttles').where('expiresAt', '<=', now).execute();
      await session.deleteFrom('tokens').where('usedAt', '<', getTokenExpiryCutoff(now)).execute();
      await deleteExpiredRuns(session, now);
    } finally {
      await sql`select pg_advisory_unlock(${LOCK})`.execute(session);
    }
  });
}

/** Runs the scheduled work now and every minute, and answers with how to stop it. */
export async function startSchedule(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const onFault = (error: unknown): void => logFault(log, error, 'scheduled work');
  let runs = Promise.resolve();
  let queued = false;
  let cancel: () => void;

  function tick(): void {
    cancel = dependencies.clock.after(MINUTE, tick);
    if (queued) return;
    queued = true;
    runs = runs.then(() => {
      queued = false;
      return runScheduledWork(dependencies, onFault).catch(onFault);
    });
  }

  tick();
  await runs;
  return () => {
    cancel();
    return runs;
  };
}
