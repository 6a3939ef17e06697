import fc from 'fast-check';
import { expect, test } from 'vitest';
import { name, phone } from '../../src/domain/fields';
import { foldText, phoneDigits, storableText } from '../../src/domain/text';
import { holds, ruleBroken } from './examples';

test('a pasted phone number is saved clean, and matches the same number typed by hand', () => {
  const pasted = '\u202a+62\u00a0812\u20115550\u20110142\u202c';
  expect(phone.parse(pasted)).toBe('+62 812-5550-0142');
  expect(phoneDigits(pasted)).toBe(phoneDigits('+6281255500142'));
});

test('a phone number is digits with +, - and spaces, or blank', () => {
  expect(['', '٠٨١٢'].map((typed) => phone.parse(typed))).toEqual(['', '0812']);
  expect(['call me', '+-'].map((typed) => ruleBroken(phone, typed))).toEqual(['phone', 'phone']);
});

test.each([
  ['  Café   ÉTOILE ', 'cafe etoile'],
  ['Straße', 'strasse'],
  ['İSTANBUL ılık', 'istanbul ilik'],
  ['Łódź', 'lodz'],
  ['Đà Nẵng', 'da nang'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Joe’s №１', "joe's no1"],
])('search sees %j as %j', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('stored text has no NUL and no half of an emoji', () => {
  const rough = fc.string({ unit: fc.constantFrom('a', '\0', '\ud83d', '\ude00', '😀') });
  holds(
    fc.property(rough.map(storableText), (text) => {
      expect(text).not.toContain('\0');
      expect(Buffer.from(text).toString()).toBe(text);
    }),
  );
});

test('sound text is stored as it is', () => {
  holds(fc.property(fc.string({ unit: 'grapheme' }), (text) => storableText(text) === text));
});

test('a name has 1 to 80 characters, and an emoji is one', () => {
  expect(ruleBroken(name, '😀'.repeat(80))).toBeUndefined();
  expect(ruleBroken(name, 'a'.repeat(81))).toBe('tooLong');
  expect(ruleBroken(name, ' \0 ')).toBe('required');
});
