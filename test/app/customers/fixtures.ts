import { test as base } from 'vitest';
import { applyCustomer } from '../../../src/domain/customers';
import { saveCustomer } from '../../../src/services/customers/actions';
import { NO_FILTER, searchCustomers } from '../../../src/services/customers/search';
import { getRecord } from '../../../src/services/store/records';
import { storeChanges } from '../../../src/services/store/serverCopies';
import { fakeClock } from '../../support/fakeClock';
import { memoryBackend } from '../../support/memoryBackend';
import { openPhone, startTeam } from '../../support/people';
import { aCustomer, at, SHOP } from '../../support/samples';

/** Provides a team on the in-memory backend, and a rep whose `phone` has completed its first sync. */
export const test = base.extend({
  startTime: at('08:00'),
  backend: ({ startTime }, provide) => provide(memoryBackend(fakeClock(startTime))),
  team: async ({ backend }, provide) => provide(await startTeam(backend)),
  rep: async ({ team }, provide) => provide(await team.join()),
  phone: async ({ rep }, provide) => provide(await openPhone(rep)),
});

const DEFAULT_FORM_VALUES = {
  name: 'Toko Sari',
  code: '',
  contact: '',
  phone: '',
  address: '',
  notes: '',
  categoryId: null,
  gradeId: null,
  ...SHOP,
};

/** Saves a new customer as the form does, and returns its id. */
export async function createCustomer({ book }, fields = {}) {
  const id = book.newId();
  await saveCustomer(book, id, { ...DEFAULT_FORM_VALUES, ...fields }, null);
  return id;
}

/** Stores one customer per element of `fieldSets`, as a pull does. */
export async function storeCustomers(phone, fieldSets) {
  const editor = { teamId: 'team', userId: 'owner', now: at('08:00') };
  const customers = fieldSets.map((fields) => ({
    ...applyCustomer(null, aCustomer(), editor),
    ...fields,
  }));
  await phone.book.db.write((tx) => storeChanges(tx, { customers }));
}

export const readCustomer = ({ book }, id) =>
  book.db.read((sql) => getRecord(sql, 'customers', id));

export async function updateCustomer(phone, id, fields) {
  const customer = await readCustomer(phone, id);
  await saveCustomer(phone.book, id, { ...customer, ...fields }, customer);
}

/** Reads the server's copy of a record through a newly synced phone of `person`. */
export async function readServerRecord(person, collection, id) {
  const { book } = await openPhone(person);
  return book.db.read((sql) => getRecord(sql, collection, id));
}

function searchPage({ book }, filter = {}, order = { by: 'name' }, limit = 60) {
  return book.db.read((sql) => searchCustomers(sql, { ...NO_FILTER, ...filter }, order, limit));
}

export async function searchNames(...args) {
  const customers = await searchPage(...args);
  return customers.map(({ name }) => name);
}
