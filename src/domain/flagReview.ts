// The list in which managers review their subordinates' flags.
import { z } from 'zod';
import * as field from './fields';
import { flagSchema, type Flag } from './flags';

export const FLAG_CATEGORIES = [
  'range',
  'mockedFix',
  'weakFix',
  'clock',
  'noClockOut',
  'hours',
  'price',
  'product',
  'pin',
] as const;
export type FlagCategory = (typeof FLAG_CATEGORIES)[number];

export const CATEGORY_BY_KIND: Record<Flag['kind'], FlagCategory> = {
  out_of_range: 'range',
  mocked_fix: 'mockedFix',
  weak_fix: 'weakFix',
  wrong_clock: 'clock',
  clock_ran_back: 'clock',
  no_clock_out: 'noClockOut',
  outside_hours: 'hours',
  price_changed: 'price',
  old_price: 'price',
  inactive_product: 'product',
  pin_moved: 'pin',
  pin_moved_since: 'pin',
};

const categorySchema = z.enum(FLAG_CATEGORIES);
const statusSchema = z.enum(['unseen', 'seen']);
export type FlagStatus = z.infer<typeof statusSchema>;

/** The flags of one kind on one record. */
const flagEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  recordType: z.enum(['visit', 'attendance', 'report', 'pinMove']),
  recordId: z.string(),
  date: z.string(),
  at: z.string().describe('The time of the check-in, clock-in, report or pin move.'),
  flag: flagSchema.describe("The record's first flag of this kind."),
  flagCount: z.number().describe('Above 1 if several order lines have a flag of this kind.'),
  status: statusSchema,
});
export type FlagEntry = z.infer<typeof flagEntrySchema>;

const flagItemSchema = flagEntrySchema.extend({
  userName: z.string(),
  timeZone: z.string().describe("The member's time zone."),
  customerName: z.string().nullable(),
  reason: z.string().nullable().describe("The rep's reason, if the kind is out_of_range."),
  reviewerName: z.string().nullable().describe('Who last set `status`.'),
});
export type FlagItem = z.infer<typeof flagItemSchema>;

export const flagQuerySchema = z.object({
  status: statusSchema.default('unseen'),
  category: categorySchema.optional(),
  after: z.string().max(200).optional().describe('The `next` of the previous page.'),
});
export type FlagQuery = z.infer<typeof flagQuerySchema>;
export type FlagFilter = Omit<FlagQuery, 'after'>;

const flagCountsSchema = z.partialRecord(categorySchema, z.number());
export type FlagCounts = z.infer<typeof flagCountsSchema>;

export const flagPageSchema = z.object({
  items: z.array(flagItemSchema),
  next: z.string().nullable(),
  counts: flagCountsSchema
    .nullable()
    .describe('The number of items with `status` in each category. Null after the first page.'),
});
export type FlagPage = z.infer<typeof flagPageSchema>;

export const flagReviewSchema = z.object({ id: field.id, status: statusSchema });

/** Returns `counts` with each of `items` subtracted from its category. */
export function subtractFromCounts(counts: FlagCounts, items: readonly FlagEntry[]): FlagCounts {
  const remainingCounts = { ...counts };
  for (const { flag } of items) {
    const category = CATEGORY_BY_KIND[flag.kind];
    remainingCounts[category] = Math.max(0, (remainingCounts[category] ?? 0) - 1);
  }
  return remainingCounts;
}

/** Returns the union of both lists in the server's order. For a duplicate id, `items` takes precedence. */
export function mergeFlagItems(
  items: readonly FlagItem[],
  extraItems: readonly FlagItem[],
): FlagItem[] {
  const itemsById = new Map([...extraItems, ...items].map((item) => [item.id, item]));
  const getSortKey = ({ at, id }: FlagItem): string => at + id;
  return [...itemsById.values()].sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1));
}
