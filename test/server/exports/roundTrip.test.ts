import { describe, expect, test } from 'vitest';
import { aCustomer, aProduct, northOfShop } from '../../support/samples';
import { createImportClient } from '../imports/fixtures';
import { createServerFixture } from '../support/fixture';

const fixture = createServerFixture();

const addCustomer = (member, fields = {}) => member.post('/customers', aCustomer(fields));

const SCENARIOS = {
  async 'a category and a grade'(admin) {
    const { categories, grades } = await admin.pullChanges();
    await addCustomer(admin, { categoryId: categories[0].id, gradeId: grades[0].id });
  },
  async 'a deactivated owner'(admin) {
    const rep = await fixture.addMember(admin);
    await addCustomer(rep);
    await admin.patch(`/members/${rep.id}`, { active: false });
  },
  async 'the same name and different pins'(admin) {
    await addCustomer(admin);
    await addCustomer(admin, northOfShop(20));
  },
  async 'the same value in every field'(admin) {
    await addCustomer(admin);
    await addCustomer(admin);
  },
  async 'the same name, address and pin, and other fields that differ'(admin) {
    await addCustomer(await fixture.addMember(admin));
    for (const fields of [
      {},
      { phone: '+62 812' },
      { notes: 'a\nb', contact: '-' },
      { archived: true },
    ])
      await addCustomer(admin, fields);
  },
  'the archived state': (admin) => addCustomer(admin, { archived: true }),
  'no pin': (admin) => admin.importCustomers('Name,Address\nToko Sari,Jl. Dago 5'),
  'full-precision coordinates': (admin) =>
    addCustomer(admin, { lat: -1.5e-7, lng: 107.60981234567891 }),
  'line breaks and repeated spaces': (admin) =>
    addCustomer(admin, { name: 'Toko  Sari', address: 'Jl. Dago\u00A05\nBandung' }),
};

describe.each(['csv', 'xlsx'])('a %s export imports as unchanged', (format) => {
  test.each(Object.entries(SCENARIOS))('for customers with %s', async (_title, addCustomers) => {
    const admin = createImportClient(fixture, await fixture.createAdmin());
    await addCustomers(admin);
    const customerCount = (await admin.listCustomers()).length;
    const result = await admin.importCustomers(await admin.get(`/exports/customers.${format}`));
    expect(result).toMatchObject({ unchanged: customerCount, problems: [] });
  });

  test('for products with no SKU that differ only in price', async () => {
    const admin = createImportClient(fixture, await fixture.createAdmin());
    for (const unitPrice of ['2.50', '3.00'])
      await admin.post('/products', aProduct({ sku: '', unitPrice }));
    const result = await admin.importProducts(await admin.get(`/exports/products.${format}`));
    expect(result).toMatchObject({ unchanged: 2, problems: [] });
  });
});

test('an edited row of an export updates its own customer among those of the same identity', async () => {
  const admin = createImportClient(fixture, await fixture.createAdmin());
  for (const contact of ['Ana', 'Budi', 'Citra']) await addCustomer(admin, { contact });
  const file = String(await admin.get('/exports/customers.csv')).replace('Budi', 'Bayu');
  const { preview } = await admin.importCustomers(file);
  expect(preview.updated).toMatchObject([{ changes: [{ before: 'Budi', after: 'Bayu' }] }]);
});
