import { expect, test } from 'vitest';
import { LIMITS } from '../../src/domain/limits';
import { aProduct } from '../support/samples';
import { buildOperation } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

test("an admin's price change appears in a rep's feed", async () => {
  const { admin, rep } = await fixture.createTeam();
  const product = await admin.post('/products', aProduct());
  await admin.post('/products', { id: product.id, unitPrice: '13' });
  expect((await rep.pullChanges()).products).toEqual([{ ...product, unitPrice: '13.00' }]);
});

test('SKUs are unique regardless of letter case', async () => {
  const admin = await fixture.createAdmin();
  await admin.post('/products', aProduct({ sku: 'TEA-1' }));
  expect(await admin.fetchStatus('POST', '/products', aProduct({ sku: 'tea-1' }))).toBe(
    '409 taken',
  );
});

test('the error message quotes a duplicate SKU without interpolating it', async () => {
  const admin = await fixture.createAdmin();
  const sku = '{{field}} $t(rules:id) <b> $&';
  await admin.post('/products', aProduct({ sku }));
  const { body } = await admin.sendRequest('POST', '/products', aProduct({ sku }));
  expect(body).toEqual({
    code: 'taken',
    message: `The code “${sku}” is already in use. Choose another.`,
    field: 'sku',
  });
});

test('two products can swap SKUs within one push', async () => {
  const admin = await fixture.createAdmin();
  const tea = await admin.post('/products', aProduct({ sku: 'A' }));
  const rice = await admin.post('/products', aProduct({ sku: 'B' }));
  const statuses = await admin.pushOperations(
    buildOperation('products', { id: tea.id, sku: '' }),
    buildOperation('products', { id: rice.id, sku: 'A' }),
    buildOperation('products', { id: tea.id, sku: 'B' }),
  );
  expect(statuses).toEqual([200, 200, 200]);
});

test('a product past the limit is rejected with a message that states the limit', async () => {
  const admin = await fixture.createAdmin();
  await fixture.server.db
    .updateTable('teamHeads')
    .set({ products: LIMITS.products })
    .where('teamId', '=', admin.teamId)
    .execute();
  const { body } = await admin.sendRequest('POST', '/products', aProduct());
  expect(body).toEqual({ code: 'team_full', message: 'A team can have at most 20,000 products.' });
});
