import { CompiledQuery } from 'kysely';
import type { Database } from './tables';

/** Bounds the plans that each connection keeps. Statements beyond it run unprepared. */
export const MAX_PREPARED_STATEMENTS = 300;

const names = new Map<string, string>();

/** Runs a statement of the hot path, which each connection parses and plans only once. */
export async function runPrepared<Row>(
  db: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS)
    names.set(text, `roundbook_${names.size}`);
  return (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

export function preparedName(text: string): string | undefined {
  return names.get(text);
}
