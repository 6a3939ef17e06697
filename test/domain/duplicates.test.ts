import { expect, test } from 'vitest';
import { isSamePhone, isSimilarName, likenessOf } from '../../src/domain/duplicates';
import { northOfShop, SHOP } from '../support/samples';

test.each([
  ['separators', '0812-5550-0142'],
  ['a country code', '+62 812 5550 0142'],
  ['an international call prefix', '0062 812 5550 0142'],
  ['bidirectional control characters', '\u202a0812 5550 0142\u202c'],
])('isSamePhone ignores %s', (_difference, phone) => {
  expect(isSamePhone(phone, '081255500142')).toBe(true);
});

test.each([
  ['numbers that differ in one digit', '081255500142', '081255500143'],
  ['national numbers with different area codes', '021 555 0142', '022 555 0142'],
  ['two empty numbers', '', ''],
])('isSamePhone is false for %s', (_description, first, second) => {
  expect(isSamePhone(first, second)).toBe(false);
});

test.each([
  ['Café Élan', 'CAFE ELAN', true],
  ['Toko Sari', 'Sari, Toko', true],
  ['Toko Sari', 'Toko Sari Cabang 2', true],
  ['Berkah Mart', 'Berkahmart', true],
  ['Sumber Rejeki', 'Sumber Rezeki', true],
  ['Toko Sari', 'Toko Budi', false],
  ['A', 'B', false],
])('isSimilarName(%j, %j) is %s', (first, second, expected) => {
  expect(isSimilarName(first, second)).toBe(expected);
});

const existing = { name: 'Toko Sari', phone: '081255500142', ...SHOP };

test('the same phone number is a duplicate at any distance', () => {
  const candidate = { name: 'Maju Jaya', phone: existing.phone, ...northOfShop(50_000) };
  expect(likenessOf(candidate, existing)).toEqual({ by: 'phone' });
});

test('a similar name at 100 m is a duplicate', () => {
  const candidate = { name: 'toko sari', phone: '', ...northOfShop(100) };
  expect(likenessOf(candidate, existing)).toEqual({ by: 'name', distanceM: 100 });
});

test('a similar name at 101 m is not a duplicate', () => {
  expect(likenessOf({ name: 'toko sari', phone: '', ...northOfShop(101) }, existing)).toBeNull();
});
