import { z } from 'zod';
import * as field from './fields';
import type { MonthFigures } from './targets';

type TargetFormValues = Record<keyof MonthFigures, string>;

/** Parses a blank input as `blankValue`, and any other with `schema`. */
function allowBlank<T>(
  schema: z.ZodType<T, string>,
  blankValue: T | undefined,
): z.ZodType<T | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional())
    .transform((value) => value ?? blankValue);
}

/** `blankFigures` has the value that each field takes when it is blank. */
export function createTargetFormSchema(
  blankFigures: Partial<MonthFigures>,
): z.ZodType<Partial<MonthFigures>, TargetFormValues> {
  const typedCount = field.typedCount(field.count);
  return z.object({
    visits: allowBlank(typedCount, blankFigures.visits),
    orderAmount: allowBlank(field.typedAmount(field.money), blankFigures.orderAmount),
    newCustomers: allowBlank(typedCount, blankFigures.newCustomers),
  });
}

/** Converts `figures` to input text. Zero is blank, and a whole amount has no decimals. */
export function getTargetFormValues(figures: MonthFigures): TargetFormValues {
  const formatInput = (value: number | string): string =>
    Number(value) === 0 ? '' : String(value).replace(/\.00$/, '');
  return {
    visits: formatInput(figures.visits),
    orderAmount: formatInput(figures.orderAmount),
    newCustomers: formatInput(figures.newCustomers),
  };
}
