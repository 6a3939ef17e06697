import { expect } from 'vitest';
import { setArchived } from '../../../src/services/customers/actions';
import { findLookalikes } from '../../../src/services/customers/lookalikes';
import { aCustomer, northOfShop } from '../../support/samples';
import { createCustomer, readCustomer, test } from './fixtures';

async function findDuplicateIds({ book }, fields, previous = null) {
  const candidate = aCustomer({ phone: '', ...fields });
  const duplicates = await book.db.read((sql) => findLookalikes(sql, candidate, previous));
  return duplicates.map(({ customer }) => customer.id);
}

test('a typed phone number matches one that was pasted with U+202A and U+202C', async ({
  phone,
}) => {
  const id = await createCustomer(phone, { phone: '\u202a+62 812-5550-0142\u202c' });
  const typed = { name: 'Maju Jaya', phone: '081255500142', ...northOfShop(5_000) };
  expect(await findDuplicateIds(phone, typed)).toEqual([id]);
});

test('a similar name matches only within 100 m', async ({ phone }) => {
  const nearId = await createCustomer(phone, northOfShop(100));
  await createCustomer(phone, northOfShop(-101));
  expect(await findDuplicateIds(phone, { name: 'TOKO SARI 2' })).toEqual([nearId]);
});

test('an archived customer counts as a duplicate', async ({ phone }) => {
  const id = await createCustomer(phone);
  await setArchived(phone.book, id, true);
  expect(await findDuplicateIds(phone, { name: 'Toko Sari' })).toEqual([id]);
});

test('an edit does not report a duplicate that already matched before it', async ({ phone }) => {
  await createCustomer(phone);
  const previous = await readCustomer(phone, await createCustomer(phone));
  expect(await findDuplicateIds(phone, { ...previous, notes: 'Side door' }, previous)).toEqual([]);
});
