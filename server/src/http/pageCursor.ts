// The cursor of a list that is sorted by time and id. It holds both values of a page's last row.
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
