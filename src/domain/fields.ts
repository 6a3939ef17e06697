// The rule of each kind of field, declared once for forms and the server.
import { z } from 'zod';
import { knownZone } from './days';
import { LIMITS } from './limits';
import { fromCents, toCents, type Money } from './money';
import { breaks } from './rules';
import { cleanPhone, storableText } from './text';
import { readAmount, readCount, type Reading } from './typedNumbers';

export const id = z.guid().toLowerCase();

export function text(max: number): z.ZodString {
  return z
    .string()
    .overwrite((value) => storableText(value).trim())
    .refine((value) => value.length <= max || [...value].length <= max, breaks('tooLong', max))
    .meta({ maxLength: max });
}

export const name = text(LIMITS.name).min(1);
export const freeText = text(LIMITS.freeText);

export const phone = z
  .string()
  .overwrite(cleanPhone)
  .max(LIMITS.code)
  .refine(
    (value) => value === '' || (/^[\d +-]+$/.test(value) && /\d/.test(value)),
    breaks('phone'),
  );

/** Wide enough for a phone whose clock has reset: such work is flagged, not refused. */
const inKnownYears = (value: string): boolean => value >= '1970' && value < '3000';

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  // After the conversion to UTC, so that a stored instant is valid in a page cursor.
  .refine(inKnownYears, breaks('instant'));

export const day = z.iso.date({ abort: true }).refine(inKnownYears, breaks('day'));

export const month = z
  .string()
  .refine((value) => /^\d{4}-(0[1-9]|1[0-2])$/.test(value) && inKnownYears(value), breaks('month'));

export const timeZone = z
  .string()
  .refine((value) => knownZone(value) !== null, breaks('timeZone'))
  .overwrite((value) => knownZone(value) ?? value);

export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine((value) => /^[A-Z]{3}$/.test(value), breaks('currency'));

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const accuracy = z.number().min(0).max(40_000_000);

function moneyUpTo(max: Money): z.ZodString {
  const maxCents = toCents(max);
  return z
    .string()
    .refine((value) => /^\d{1,30}(\.\d{1,2})?$/.test(value), breaks('amount'))
    .refine((value) => toCents(value) <= maxCents, breaks('tooLarge', Number(max)))
    .overwrite((value) => fromCents(toCents(value)));
}

export const money = moneyUpTo(LIMITS.amount);
export const expenseAmount = moneyUpTo(LIMITS.expense).refine(
  (value) => toCents(value) > 0n,
  breaks('aboveZero'),
);

export const orderQuantity = z.int().min(1).max(LIMITS.quantity);
export const count = z.int().min(0).max(LIMITS.quantity);

function typed<T>(
  read: (text: string) => Reading<T>,
  field: z.ZodType<T, T>,
): z.ZodType<T, string> {
  return z
    .string()
    .transform((input, context) => {
      const reading = read(input);
      if ('value' in reading) return reading.value;
      context.issues.push({ code: 'custom', input, params: reading });
      return z.NEVER;
    })
    .pipe(field as z.ZodType<T, Awaited<T>>);
}

/** An amount field as a person types it: "12.50", "12,50" or another script's digits. */
export const typedAmount = (field: z.ZodType<Money, Money>): z.ZodType<Money, string> =>
  typed(readAmount, field);

/** A whole-number field as a person types it. */
export const typedCount = (field: z.ZodType<number, number>): z.ZodType<number, string> =>
  typed(readCount, field);

/** How the feed and a write's answer say that a record is gone. */
export const removalSchema = z.object({ id, deleted: z.literal(true) });
export type Removal = z.infer<typeof removalSchema>;

export function isRemoval(record: object): record is Removal {
  return 'deleted' in record && record.deleted === true;
}
