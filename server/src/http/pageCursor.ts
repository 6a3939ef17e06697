// The cursor of a list that is sorted by time and id. It holds both values of a page's last row.
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Instant } from '../../../src/domain/days';
import * as field from '../../../src/domain/fields';
import { FieldProblem } from '../../../src/domain/problems';

const cursorSchema = z.tuple([field.instant, field.id]);

export function formatPageCursor(at: Instant, id: string): string {
  return `${at}_${id}`;
}

export function parsePageCursor(after: string): [at: Instant, id: string] {
  const cursor = cursorSchema.safeParse(after.split('_')).data;
  if (!cursor) throw new FieldProblem('after', { rule: 'invalid' });
  return cursor;
}

/** Matches the rows that follow the cursor `after` in a list sorted by `timeColumn`, newest first. */
export function buildCursorFilter(timeColumn: string, after: string): RawBuilder<boolean> {
  return sql`(${sql.ref(timeColumn)}, id) < (${sql.join(parsePageCursor(after))})`;
}

/** `rows` must be read with a limit of `pageSize + 1`. The extra row shows that a next page exists. */
export function buildPage<Row extends { id: string }>(
  rows: readonly Row[],
  pageSize: number,
  getTime: (row: Row) => Instant,
): { items: Row[]; next: string | null } {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize),
    next: lastRow ? formatPageCursor(getTime(lastRow), lastRow.id) : null,
  };
}
