import { sql } from 'kysely';
import type { Clock } from '../../../src/domain/clock';
import { toInstant } from '../../../src/domain/days';
import {
  IMPORT_PREVIEW_LENGTH,
  type ImportKind,
  type ImportResult,
} from '../../../src/domain/imports';
import type { Language } from '../../../src/domain/languages';
import { foldText } from '../../../src/domain/text';
import type { TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';
import { openLedger, writeTeam, type Ledger } from '../ledger/ledger';
import { loadActiveMember, requireAdmin } from '../teams/roles';
import { assertTeamLimit } from '../teams/limits';
import { getTranslator } from '../wording';
import { decodeChunk } from './chunks';
import { applyCustomerRows } from './customerImporter';
import { checkCategoryLimit } from './customerReferences';
import type { Importer, MatchedRow, RowOutcome } from './importer';
import type { ParsedFile } from './parser/parseFile';
import type { ImportPlan } from './parser/planImport';
import type { ParserPool } from './parserPool';
import { applyProductRows } from './productImporter';
import { readContentRecords, readStoredRecords } from './storedRecords';

const IMPORTERS: Record<ImportKind, Importer> = {
  customers: applyCustomerRows,
  products: applyProductRows,
};

interface ImportJob extends TeamCaller {
  kind: ImportKind;
  language: Language;
  isDryRun: boolean;
  clock: Clock;
  parser: ParserPool;
  reportProgress(processedCount: number): Promise<void>;
}

function checkRecordLimit(ledger: Ledger, kind: ImportKind, newRecordCount: number): void {
  if (newRecordCount > 0) assertTeamLimit(kind, ledger.head[kind] + newRecordCount);
}

/** Matches the rows of `file`, and throws if importing them would exceed a limit. */
async function createPlan(
  db: Database,
  file: ParsedFile,
  { kind, teamId, parser }: ImportJob,
): Promise<ImportPlan> {
  const recordChunks = await readStoredRecords(db, teamId, kind);
  const contentChunks = file.hasAllFields ? await readContentRecords(db, teamId, kind) : [];
  const plan = await parser.planImport({
    kind,
    rowChunks: file.chunks,
    recordChunks,
    contentChunks,
  });
  const ledger = await openLedger(db, teamId, false);
  checkRecordLimit(ledger, kind, plan.newRecordCount);
  await checkCategoryLimit(ledger, plan.categoryKeys);
  return plan;
}

interface ChunkResult {
  outcomes: RowOutcome[];
  newCategories: string[];
}

/** Imports `rows` in one transaction. A dry run takes no lock and discards the changes. */
async function importChunk(
  db: Database,
  rows: MatchedRow[],
  { kind, teamId, userId, language, isDryRun, clock }: ImportJob,
): Promise<ChunkResult> {
  async function applyChunk(ledger: Ledger): Promise<ChunkResult> {
    requireAdmin(await loadActiveMember(ledger, userId));
    const editor = { teamId, userId, language, now: toInstant(clock.now()) };
    const outcomes = await IMPORTERS[kind](ledger, rows, editor);
    checkRecordLimit(ledger, kind, ledger[kind].growth());
    return { outcomes, newCategories: ledger.categories.changes().map(({ row }) => row.name) };
  }
  if (isDryRun) return applyChunk(await openLedger(db, teamId, false));
  return (await writeTeam(db, teamId, applyChunk)).result;
}

function addOutcome(result: ImportResult, outcome: RowOutcome): void {
  if (outcome.status === 'problem') {
    result.problems.push({ row: outcome.row, message: outcome.message });
    return;
  }
  const { status, preview, notices } = outcome;
  if (++result[status] <= IMPORT_PREVIEW_LENGTH) result.preview[status].push(preview);
  for (const message of notices) {
    if (++result.noticeCount <= IMPORT_PREVIEW_LENGTH)
      result.notices.push({ row: preview.row, message });
  }
}

async function importChunks(db: Database, file: ParsedFile, job: ImportJob): Promise<ImportResult> {
  const t = getTranslator(job.language);
  const plan = await createPlan(db, file, job);
  const result: ImportResult = {
    created: 0,
    updated: 0,
    unchanged: 0,
    problems: file.problems,
    notices: [],
    noticeCount: 0,
    preview: { created: [], updated: [], unchanged: [] },
    newCategories: [],
    ambiguousNumber: file.ambiguousNumber,
  };
  for (const chunk of file.chunks) {
    const rows: MatchedRow[] = [];
    for (const { rowNumber, codeKey, values } of decodeChunk(chunk)) {
      const otherRowNumber = plan.repeatedRows.get(rowNumber);
      if (otherRowNumber !== undefined) {
        const message = t('imports:repeatedRow', { row: otherRowNumber });
        result.problems.push({ row: rowNumber, message });
      } else if (plan.ambiguousRowNumbers.has(rowNumber)) {
        const message = t(`imports:ambiguousMatch.${job.kind}`);
        result.problems.push({ row: rowNumber, message });
      } else {
        rows.push({ rowNumber, codeKey, values, identityMatchId: plan.recordIds.get(rowNumber) });
      }
    }

    const { outcomes, newCategories } = await importChunk(db, rows, job);
    for (const outcome of outcomes) addOutcome(result, outcome);
    // In a dry run, each chunk creates its categories again.
    const knownKeys = new Set(result.newCategories.map(foldText));
    result.newCategories.push(...newCategories.filter((name) => !knownKeys.has(foldText(name))));
    await job.reportProgress(
      result.created + result.updated + result.unchanged + result.problems.length,
    );
  }
  result.problems.sort((first, second) => first.row - second.row);
  return result;
}

/**
 * Imports the rows of `file`. A team's imports run one at a time across
 * server processes, since each matches all of its rows before it writes. The chunks use the
 * connection that holds the advisory lock, so an import that loses the lock also stops writing.
 */
export function importRows(db: Database, file: ParsedFile, job: ImportJob): Promise<ImportResult> {
  if (job.isDryRun) return importChunks(db, file, job);
  const lockKey = sql`hashtext('roundbook import'), hashtext(${job.teamId})`;
  return db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(${lockKey})`.execute(connection);
    try {
      return await importChunks(connection, file, job);
    } finally {
      await sql`select pg_advisory_unlock(${lockKey})`.execute(connection);
    }
  });
}
