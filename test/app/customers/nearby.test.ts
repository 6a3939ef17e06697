import { expect } from 'vitest';
import { findNearbyCustomers, readCustomersByIds } from '../../../src/services/customers/nearby';
import { northOfShop, SHOP } from '../../support/samples';
import { storeCustomers, test } from './fixtures';

async function findNamesWithin1Km({ book }, center = SHOP) {
  const customers = await book.db.read((sql) => findNearbyCustomers(sql, center, 1_000));
  return customers.map(({ name }) => name);
}

test('customers within the radius are returned nearest first', async ({ phone }) => {
  await storeCustomers(phone, [
    { name: 'Apotek Sehat', ...northOfShop(995) },
    { name: 'Toko Sari', ...northOfShop(100) },
  ]);
  expect(await findNamesWithin1Km(phone)).toEqual(['Toko Sari', 'Apotek Sehat']);
});

test('all of 4,000 customers within the radius are returned', async ({ phone }) => {
  await storeCustomers(
    phone,
    Array.from({ length: 4_000 }, (_, index) => northOfShop(index / 5)),
  );
  expect(await findNamesWithin1Km(phone)).toHaveLength(4_000);
});

test.for([
  ['just outside the radius', northOfShop(1_005)],
  ['in a corner of the bounding box', { lat: SHOP.lat + 0.008, lng: SHOP.lng + 0.008 }],
  ['that is archived', { archived: true }],
  ['without a pin', { lat: null, lng: null }],
])('a customer %s is excluded', async ([, fields], { phone }) => {
  await storeCustomers(phone, [fields]);
  expect(await findNamesWithin1Km(phone)).toEqual([]);
});

test('a customer across the antimeridian is returned', async ({ phone }) => {
  await storeCustomers(phone, [{ name: 'Taveuni Store', lat: -16.8, lng: -179.998 }]);
  expect(await findNamesWithin1Km(phone, { lat: -16.8, lng: 179.998 })).toEqual(['Taveuni Store']);
});

test('readCustomersByIds returns customers in the order of the ids', async ({ phone }) => {
  await storeCustomers(phone, [{ id: 'a' }, { id: 'b' }]);
  const customers = await phone.book.db.read((sql) => readCustomersByIds(sql, ['b', 'a']));
  expect(customers.map(({ id }) => id)).toEqual(['b', 'a']);
});
