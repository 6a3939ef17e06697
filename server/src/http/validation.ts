import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import * as field from '../../../src/domain/fields';
import { LIMITS } from '../../../src/domain/limits';
import { FieldProblem } from '../../../src/domain/problems';
import { brokenRule } from '../../../src/domain/rules';

export const idParamsSchema = z.object({ id: field.id });
export const emptyAnswerSchema = z.object({});

const LONGEST_LIST = Math.max(LIMITS.pushRecords, LIMITS.linesPerVisit, LIMITS.pingsPerRecord);
/** Reaches `operations[n].after`, the deepest list of any schema. */
const LIST_DEPTH = 4;

/** Returns `value` with each array cut to `LONGEST_LIST + 1` items; `value` itself if none is longer. */
function truncateLists(value: unknown, depth: number): unknown {
  if (depth === 0 || typeof value !== 'object' || value === null) return value;
  // The entries of an uploaded file are its bytes.
  if (Buffer.isBuffer(value)) return value;
  if (Array.isArray(value)) {
    const items = value.slice(0, LONGEST_LIST + 1).map((item) => truncateLists(item, depth - 1));
    return value.every((item, index) => item === items[index]) ? value : items;
  }
  let copy: Record<string, unknown> | undefined;
  for (const key of Object.keys(value)) {
    const item: unknown = value[key as keyof object];
    const truncatedItem = truncateLists(item, depth - 1);
    if (truncatedItem !== item) (copy ??= { ...value })[key] = truncatedItem;
  }
  return copy ?? value;
}

/** zod judges every item before a list's length, which for a million bad items would fill the heap. */
function overlongList(schema: z.ZodType, data: unknown): z.core.$ZodIssue | undefined {
  const sample = truncateLists(data, LIST_DEPTH);
  if (sample === data) return undefined;
  const { error } = schema.safeParse(sample, { reportInput: true });
  const tooMany = error?.issues.find((one) => one.code === 'too_big' && one.origin === 'array');
  return tooMany ?? error?.issues[0];
}

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Compiles `schema` on first use, so that the server's start does not wait for every route's. */
function getCompiledSchema<T>(schema: z.ZodType<T>): z.ZodType<T> {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as z.ZodType<T>;
}

/** The checked value, or the refusal of its first bad field. `whole` names the value itself. */
export function check<T>(
  schema: z.ZodType<T>,
  data: unknown,
  whole: string,
): { value: T } | { error: FieldProblem } {
  let issue = overlongList(schema, data);
  if (!issue) {
    const parsed = getCompiledSchema(schema).safeParse(data, { reportInput: true });
    if (parsed.success) return { value: parsed.data };
    [issue] = parsed.error.issues as [z.core.$ZodIssue];
  }
  return { error: new FieldProblem(issue.path.join('.') || whole, brokenRule(issue)) };
}

export const checkRequestPart: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'body' }) =>
  (data) =>
    check(schema, data, httpPart);
