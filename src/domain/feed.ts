// What a pull brings: the team's shared data and the user's own recent records.
import { z } from 'zod';
import { attendanceSchema } from './attendance';
import { categorySchema, gradeSchema, productSchema } from './catalogue';
import { customerSchema, pinMoveSchema } from './customers';
import { removalSchema, type Removal } from './fields';
import { guidanceSchema } from './guidance';
import { planItemSchema } from './plans';
import { reportSchema } from './reports';
import { targetSchema } from './targets';
import { memberSchema, teamSchema } from './teams';
import { visitSchema } from './visits';

export const RECORD_SCHEMAS = {
  teams: teamSchema,
  members: memberSchema,
  categories: categorySchema,
  grades: gradeSchema,
  products: productSchema,
  customers: customerSchema,
  attendance: attendanceSchema,
  visits: visitSchema,
  reports: reportSchema,
  plans: planItemSchema,
  targets: targetSchema,
  guidance: guidanceSchema,
  pinMoves: pinMoveSchema,
};

export type Collection = keyof typeof RECORD_SCHEMAS;
export type Records = { [C in Collection]: z.infer<(typeof RECORD_SCHEMAS)[C]> };
export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];

export type Changes = { [C in Collection]: (Records[C] | Removal)[] };

const changesSchema = z.object(
  Object.fromEntries(
    COLLECTIONS.map((name) => [name, z.array(z.union([RECORD_SCHEMAS[name], removalSchema]))]),
  ),
);

/** Names a point in the team's history. One that the server does not know shows a restore from a backup. */
export const markSchema = z.string().max(100);

/** The size of a page of the feed, unless the reader asks for less. */
export const PULL_PAGE_RECORDS = 2_000;

export const pullQuerySchema = z.object({
  since: z
    .string()
    .max(200)
    .optional()
    .describe('The cursor of the last page; none for everything.'),
  mark: markSchema.optional().describe('The newest mark that the server has answered with.'),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(PULL_PAGE_RECORDS)
    .optional()
    .describe('The most records in the page.'),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullPageSchema = z.object({
  cursor: z.string(),
  mark: markSchema,
  hasMore: z.boolean(),
  now: z.string().describe("The server's clock."),
  changes: changesSchema,
  travel: attendanceSchema
    .pick({ date: true, distanceKm: true, trackingStopped: true })
    .array()
    .describe(
      "The distance of each of the user's open days. A ping changes it without a new version.",
    ),
});
export type PullPage = Omit<z.infer<typeof pullPageSchema>, 'changes'> & { changes: Changes };
