// When two entries are probably one shop.
import type { Customer } from './customers';
import { metresBetween, pinOf } from './geo';
import { foldText, phoneDigits } from './text';

/** Shops with similar names are taken for one only this close together. */
export const SAME_PLACE_M = 100;

/** With fewer digits than this, what is left after a prefix could be anyone's number. */
export const SHORTEST_NUMBER = 6;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];
const LEAST_SHARED_PAIRS = 0.75;

/**
 * A number's digits as written, then without the prefixes that another spelling may lack. One that
 * starts with a single 0 is a national number, and has no country code to drop.
 */
export function phoneSpellings(phone: string): string[] {
  const digits = phoneDigits(phone);
  const bare = digits.replace(/^0+/, '');
  const cuts = /^0[1-9]/.test(digits) ? [0] : [0, ...COUNTRY_CODE_LENGTHS];
  const shorter = cuts
    .map((cut) => bare.slice(cut).replace(/^0+/, ''))
    .filter(({ length }) => length >= SHORTEST_NUMBER);
  return digits ? [...new Set([digits, ...shorter])] : [];
}

/** True of 0812-5550-0142 and +62 812 5550 0142. */
export function isSamePhone(a: string, b: string): boolean {
  const spells = (phone: string, other: string): boolean =>
    phoneSpellings(phone).includes(phoneDigits(other)) ||
    phoneSpellings(phone).includes(phoneDigits(other).replace(/^0+/, ''));
  return spells(a, b) || spells(b, a);
}

function wordsOf(name: string): string[] {
  return foldText(name)
    .replace(/['.]/g, '')
    .split(/[\s,;:&/()"!-]+/)
    .filter(Boolean);
}

function letterPairs(words: readonly string[]): Set<string> {
  const letters = [...words.join('')];
  return new Set(letters.slice(1).map((letter, index) => letters[index] + letter));
}

/** One name has all the words of the other, or they differ by little more than a typing slip. */
export function isSimilarName(a: string, b: string): boolean {
  const [first, second] = [wordsOf(a), wordsOf(b)];
  const [fewer, more] = first.length <= second.length ? [first, second] : [second, first];
  if (fewer.length > 0 && fewer.every((word) => more.includes(word))) return true;

  const [ours, theirs] = [letterPairs(first), letterPairs(second)];
  const shared = [...ours].filter((pair) => theirs.has(pair)).length;
  return (2 * shared) / (ours.size + theirs.size) >= LEAST_SHARED_PAIRS;
}

export type Particulars = Pick<Customer, 'name' | 'phone' | 'lat' | 'lng'>;
export type Likeness = { by: 'phone' } | { by: 'name'; distanceM: number };

/** Why the two look like one shop, or null if they don't. */
export function likenessOf(a: Particulars, b: Particulars): Likeness | null {
  if (isSamePhone(a.phone, b.phone)) return { by: 'phone' };
  const [here, there] = [pinOf(a), pinOf(b)];
  const distanceM = here && there ? Math.round(metresBetween(here, there)) : Infinity;
  return distanceM <= SAME_PLACE_M && isSimilarName(a.name, b.name)
    ? { by: 'name', distanceM }
    : null;
}
