import { describe, expect, test } from 'vitest';
import { aCustomer, northOfShop } from '../../support/samples';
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
});
