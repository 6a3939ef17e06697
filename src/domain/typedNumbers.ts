import { fromCents, toCents, type Money } from './money';
import type { Rule } from './rules';
import { plainDigits } from './text';

export type Reading<T> = { value: T } | { rule: Rule };

/** Digits in groups, as in 1,250,000 or 12.50.000, all split by the same mark. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

function tidy(typed: string): string {
  return plainDigits(typed)
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\u066c’]/g, "'")
    .trim();
}

function ungrouped(text: string): string | null {
  return /^\d+$/.test(text) || GROUPED.test(text) ? text.replace(/\D/g, '') : null;
}

/** Reads an amount as people type it. "1.250" is 1250 to some and 1.25 to others, so it is not read. */
export function readAmount(typed: string): Reading<Money> {
  const text = tidy(typed);
  if (text === '') return { rule: 'required' };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return { rule: 'ambiguousNumber' };

  const [, whole = text, mark, fraction = ''] = /^(.*)([.,])(\d{0,2})$/.exec(text) ?? [];
  const digits = whole === '' && fraction !== '' ? '0' : ungrouped(whole);
  if (digits === null || (mark && whole.includes(mark))) return { rule: 'amount' };
  return { value: fromCents(toCents(`${digits}.${fraction}`)) };
}

export function readCount(typed: string): Reading<number> {
  const amount = readAmount(typed);
  if ('rule' in amount) return amount.rule === 'required' ? amount : { rule: 'wholeNumber' };
  return amount.value.endsWith('.00') ? { value: Number(amount.value) } : { rule: 'wholeNumber' };
}
