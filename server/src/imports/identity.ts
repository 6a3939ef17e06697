import { hash } from 'node:crypto';
import { metresBetween, pinOf, type Point } from '../../../src/domain/geo';
import { foldText } from '../../../src/domain/text';

/** What identifies a customer or a product that has no code. Text is case- and accent-folded. */
export interface Identity {
  name: string;
  /** A customer's address or a product's unit. */
  detail: string;
  pin: Point | null;
}

export function createIdentity(record: {
  name?: string;
  address?: string;
  unit?: string;
  lat?: number | null;
  lng?: number | null;
}): Identity {
  return {
    name: foldText(record.name ?? ''),
    detail: foldText(record.address ?? record.unit ?? ''),
    pin: pinOf(record),
  };
}

export const toMicrodegrees = (degrees: number): number => Math.round(degrees * 1e6);

/** Returns a key of fixed length, which takes less memory than `values`. */
export function hashValues(values: readonly (string | number)[]): string {
  return hash('sha256', values.join('\0'), 'base64');
}

export function hashIdentity({ name, detail, pin }: Identity): string {
  return hashValues([name, detail, ...(pin ? [pin.lat, pin.lng].map(toMicrodegrees) : [])]);
}

/** Covers coordinates that a spreadsheet rounded to five decimals. */
const PIN_TOLERANCE_M = 1;

export function isSamePin(first: Point, second: Point | null | undefined): boolean {
  return Boolean(second && metresBetween(first, second) <= PIN_TOLERANCE_M);
}
