import { describe, expect } from 'vitest';
import { at, northOfShop, SHOP } from '../../support/samples';
import { searchNames, storeCustomers, test } from './fixtures';

describe('search', () => {
  const CAFE = {
    name: 'Café Élan',
    code: 'K-00417',
    contact: 'Søren Müller',
    phone: '0812-5550-0142',
    address: 'Jl. Kenanga 14',
  };

  test.for([
    ['the name in another case and without accents', 'CAFE elan'],
    ['the code', 'k-00417'],
    ['the contact', 'soren muller'],
    ['the phone number without separators', '081255500142'],
    ['the phone number with a country code', '+62 812 5550 0142'],
    ['a phone number pasted with U+202A and U+202C', '\u202a0812 5550 0142\u202c'],
    ['the address', 'kenanga'],
    ['words from several fields in any order', 'kenanga cafe'],
  ])('matches %s', async ([, search], { phone }) => {
    await storeCustomers(phone, [CAFE, { name: 'Maju Jaya' }]);
    expect(await searchNames(phone, { search })).toEqual([CAFE.name]);
  });

  test.for(['%', '_', "' OR 1 --"])('treats %j as literal text', async (search, { phone }) => {
    await storeCustomers(phone, [CAFE]);
    expect(await searchNames(phone, { search })).toEqual([]);
  });
});

describe('filters', () => {
  test.for(['categoryId', 'gradeId', 'ownerId'])('filters by %s', async (field, { phone }) => {
    await storeCustomers(phone, [
      { name: 'Match', [field]: 'selected' },
      { name: 'Mismatch', [field]: 'other' },
    ]);
    expect(await searchNames(phone, { [field]: 'selected' })).toEqual(['Match']);
  });

  test('combines a filter and a phone search with AND', async ({ phone }) => {
    await storeCustomers(phone, [
      { name: 'Both', gradeId: 'a', phone: '081255500142' },
      { name: 'Grade only', gradeId: 'a' },
      { name: 'Phone only', phone: '081255500142' },
    ]);
    expect(await searchNames(phone, { gradeId: 'a', search: '0812555' })).toEqual(['Both']);
  });

  test.for([
    [false, 'Active'],
    [true, 'Archived'],
  ])('archived=%s returns only "%s"', async ([archived, expectedName], { phone }) => {
    await storeCustomers(phone, [{ name: 'Active' }, { name: 'Archived', archived: true }]);
    expect(await searchNames(phone, { archived })).toEqual([expectedName]);
  });
});

describe('sorting', () => {
  test('by name ignores case and accents', async ({ phone }) => {
    await storeCustomers(phone, [{ name: 'Zebra' }, { name: 'Élan' }, { name: 'apotek' }]);
    expect(await searchNames(phone)).toEqual(['apotek', 'Élan', 'Zebra']);
  });

  test('by distance is ascending, with unpinned customers last', async ({ phone }) => {
    await storeCustomers(phone, [
      { name: 'An import', lat: null, lng: null },
      { name: 'Far', ...northOfShop(900) },
      { name: 'Near', ...northOfShop(-200) },
    ]);
    const names = await searchNames(phone, {}, { by: 'distance', from: SHOP });
    expect(names).toEqual(['Near', 'Far', 'An import']);
  });

  test('by distance scales longitude by latitude', async ({ phone }) => {
    await storeCustomers(phone, [
      { name: '1112 m north', lat: 60.01, lng: 10 },
      { name: '834 m east', lat: 60, lng: 10.015 },
    ]);
    const names = await searchNames(phone, {}, { by: 'distance', from: { lat: 60, lng: 10 } });
    expect(names).toEqual(['834 m east', '1112 m north']);
  });

  test('by distance wraps at the antimeridian', async ({ phone }) => {
    await storeCustomers(phone, [
      { name: 'Far', lat: 0, lng: 179.9 },
      { name: 'Near', lat: 0, lng: -179.99 },
    ]);
    const names = await searchNames(phone, {}, { by: 'distance', from: { lat: 0, lng: 179.99 } });
    expect(names).toEqual(['Near', 'Far']);
  });

  test('by last visit is descending, with unvisited customers last', async ({ phone }) => {
    await storeCustomers(phone, [
      { name: 'A prospect' },
      { name: 'Earlier', lastVisitAt: at('06:00') },
      { name: 'Later', lastVisitAt: at('07:00') },
    ]);
    const names = await searchNames(phone, {}, { by: 'lastVisit' });
    expect(names).toEqual(['Later', 'Earlier', 'A prospect']);
  });
});

test('a page of 5,000 customers holds the first `limit` rows', async ({ phone }) => {
  const fieldSets = Array.from({ length: 5_000 }, (_, index) => ({
    name: `Shop ${index}`,
    ...northOfShop(5_000 - index),
  }));
  await storeCustomers(phone, fieldSets);
  const names = await searchNames(phone, {}, { by: 'distance', from: SHOP }, 2);
  expect(names).toEqual(['Shop 4999', 'Shop 4998']);
});
