import { z } from 'zod';
import { getWeekRange } from './calendar';
import { addDays, monthOf, monthSpan, shiftMonth, type Day } from './days';
import * as field from './fields';
import { breaks } from './rules';

export const exportKindSchema = z.enum([
  'orders',
  'visits',
  'expenses',
  'stock',
  'attendance',
  'reports',
  'customers',
  'products',
]);
export type ExportKind = z.infer<typeof exportKindSchema>;

export const exportFormatSchema = z.enum(['xlsx', 'csv']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const exportQuerySchema = z
  .object({
    from: field.day.describe("The first date, in each member's own time zone."),
    to: field.day.describe('The last date, inclusive.'),
    userId: field.id.describe('One member. For customers, their owner.'),
  })
  .partial()
  .refine(({ from, to }) => !from || !to || from <= to, { ...breaks('beforeStart'), path: ['to'] });
type ExportQuery = z.infer<typeof exportQuerySchema>;

export interface ExportRequest extends ExportQuery {
  kind: ExportKind;
  format: ExportFormat;
}

export const hasDateFilter = (kind: ExportKind): boolean =>
  kind !== 'customers' && kind !== 'products';

export const hasMemberFilter = (kind: ExportKind): boolean => kind !== 'products';

/** Returns a name such as `orders_2027-01-01_2027-01-31.csv`. */
export function getExportFileName({ kind, format, from, to }: ExportRequest): string {
  const dates = hasDateFilter(kind) ? [from, to].filter(Boolean) : [];
  return `${[kind, ...dates].join('_')}.${format}`;
}

export interface Period {
  from: Day;
  to: Day;
}

interface PresetPeriod extends Period {
  name: 'today' | 'yesterday' | 'lastWeek' | 'thisMonth' | 'lastMonth';
}

export function listPresetPeriods(today: Day): PresetPeriod[] {
  const yesterday = addDays(today, -1);
  return [
    { name: 'today', from: today, to: today },
    { name: 'yesterday', from: yesterday, to: yesterday },
    { name: 'lastWeek', ...getWeekRange(addDays(today, -7)) },
    { name: 'thisMonth', ...monthSpan(monthOf(today)) },
    { name: 'lastMonth', ...monthSpan(shiftMonth(monthOf(today), -1)) },
  ];
}
