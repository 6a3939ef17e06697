// A run is the stored progress and result of an import, which any server process can report.
import { sql, type UpdateObject } from 'kysely';
import { HOUR, MINUTE } from '../../../src/domain/clock';
import { toInstant, type Instant } from '../../../src/domain/days';
import type { ImportResult, ImportRun } from '../../../src/domain/imports';
import { Problem } from '../../../src/domain/problems';
import type { Database, Tables } from '../database/tables';
import type { ServerDependencies } from '../dependencies';
import type { TableSource } from './parser/readTable';

const RETENTION_MS = HOUR;
/** A run with no progress for this long has lost its server process. */
const STALL_TIMEOUT_MS = 3 * MINUTE;

interface RunKey {
  teamId: string;
  id: string;
}

export type ProgressReporter = (
  progress: Pick<ImportRun, 'rowCount' | 'processedCount'>,
) => Promise<void>;

/** Calls `runImport`, and stores its progress and its outcome under `key`. */
export async function trackRun(
  { db, clock }: Pick<ServerDependencies, 'db' | 'clock'>,
  key: RunKey,
  { kind, file, columns = {} }: TableSource,
  runImport: (reportProgress: ProgressReporter) => Promise<ImportResult>,
): Promise<ImportResult> {
  const insertedRun = await db
    .insertInto('importRuns')
    .values({
      ...key,
      kind,
      columns,
      status: 'running',
      processedCount: 0,
      updatedAt: toInstant(clock.now()),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRun) throw new Problem('taken', { field: 'runId', value: key.id });

  async function updateRun(values: UpdateObject<Tables, 'importRuns'>): Promise<void> {
    await db
      .updateTable('importRuns')
      .set({ ...values, updatedAt: toInstant(clock.now()) })
      .where((expression) => expression.and(key))
      .execute();
  }

  try {
    const result = await runImport(updateRun);
    await updateRun({
      status: 'done',
      result: sql`${JSON.stringify(result)}`,
      file: result.problems.length > 0 ? file : null,
    });
    return result;
  } catch (error) {
    await updateRun({ status: 'failed' });
    throw error;
  }
}

export async function getRun(db: Database, key: RunKey, now: Instant): Promise<ImportRun> {
  const { updatedAt, ...run } = await db
    .selectFrom('importRuns')
    .select(['status', 'rowCount', 'processedCount', 'result', 'updatedAt'])
    .where((expression) => expression.and(key))
    .executeTakeFirstOrThrow(() => new Problem('not_found', { field: 'id' }));
  const isStalled =
    run.status === 'running' && Date.parse(now) - Date.parse(updatedAt) > STALL_TIMEOUT_MS;
  return isStalled ? { ...run, status: 'failed' } : run;
}

/**
 * Returns the file and the problems of a finished run. Throws `import_expired` if the team has no
 * such run, and `not_found` if the run has no problems.
 */
export async function getRunProblems(
  db: Database,
  key: RunKey,
): Promise<Omit<TableSource, 'language'> & Pick<ImportResult, 'problems'>> {
  const run = await db
    .selectFrom('importRuns')
    .select(['kind', 'columns', 'file', 'result'])
    .where((expression) => expression.and(key))
    .executeTakeFirst();
  if (!run) throw new Problem('import_expired');
  if (!run.file || !run.result) throw new Problem('not_found', { field: 'id' });
  return { kind: run.kind, columns: run.columns, file: run.file, problems: run.result.problems };
}

export async function deleteExpiredRuns(db: Database, now: Instant): Promise<void> {
  const cutoff = toInstant(Date.parse(now) - RETENTION_MS);
  await db.deleteFrom('importRuns').where('updatedAt', '<', cutoff).execute();
}
