import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { readProductPage, readProduct } from '../../src/services/products/reads';
import { DuplicateSkuError, saveProduct } from '../../src/services/products/saveProduct';
import { feedOf, save } from '../support/calls';
import { fakeClock } from '../support/fakeClock';
import { memoryBackend } from '../support/memoryBackend';
import { openPhone, startTeam } from '../support/people';
import { at } from '../support/samples';

const createProduct = (fields) => ({
  id: randomUUID(),
  sku: '',
  unit: '',
  unitPrice: '12.50',
  active: true,
  ...fields,
});

const TEA = createProduct({ name: 'Jasmine tea', sku: 'TEA-350' });
const COFFEE = createProduct({ name: 'Café latte', active: false });
const SUGAR = createProduct({ name: 'Palm sugar', sku: 'PS-500' });

let team, book, device;

beforeEach(async () => {
  team = await startTeam(memoryBackend(fakeClock(at('08:00'))));
  for (const product of [TEA, COFFEE]) await save(team.admin, 'products', product);
  ({ book, device } = await openPhone(team.admin));
});

const readLocalProduct = (id) => book.db.read((sql) => readProduct(sql, id));

async function syncAndFetchProduct(id) {
  await book.sync.run();
  return (await feedOf(team.admin)).products.find((product) => product.id === id);
}

describe('saveProduct', () => {
  test('stores a new product offline', async () => {
    device.line.fail('unreachable');
    await saveProduct(book, SUGAR.id, SUGAR);
    expect((await readLocalProduct(SUGAR.id)).product).toMatchObject(SUGAR);
  });

  test('keeps a field that another device changed while the form was open', async () => {
    await save(team.admin, 'products', { id: TEA.id, unitPrice: '13.00' });
    await book.sync.run();
    await saveProduct(book, TEA.id, { ...TEA, name: 'Green tea' }, TEA);
    expect(await syncAndFetchProduct(TEA.id)).toMatchObject({
      name: 'Green tea',
      unitPrice: '13.00',
    });
  });

  test('pushes nothing for an unchanged product', async () => {
    await saveProduct(book, TEA.id, TEA, TEA);
    await book.sync.run();
    expect(device.line.sent('push')).toEqual([]);
  });

  test('rejects a duplicate SKU, ignoring case', async () => {
    await expect(saveProduct(book, SUGAR.id, { ...SUGAR, sku: 'tea-350' })).rejects.toThrow(
      DuplicateSkuError,
    );
  });

  test.each(['', 'TEA-35'])('does not treat SKU %j as a duplicate', async (sku) => {
    await saveProduct(book, SUGAR.id, { ...SUGAR, sku });
    expect(await syncAndFetchProduct(SUGAR.id)).toMatchObject({ sku });
  });

  test('rejects a user who is not an admin', async () => {
    const repPhone = await openPhone(await team.join());
    await expect(saveProduct(repPhone.book, SUGAR.id, SUGAR)).rejects.toMatchObject({
      code: 'admins_only',
    });
  });
});

describe('a SKU conflict that only the server detects', () => {
  beforeEach(async () => {
    await save(team.admin, 'products', createProduct({ name: 'Pea snack', sku: SUGAR.sku }));
    await saveProduct(book, SUGAR.id, SUGAR);
    await book.sync.run();
  });

  test('is reported by readProduct as failedOperation', async () => {
    expect((await readLocalProduct(SUGAR.id)).failedOperation.error.code).toBe('taken');
  });

  test('is resolved by saving another SKU', async () => {
    const correctedProduct = { ...SUGAR, sku: 'SUGAR-500' };
    await saveProduct(book, SUGAR.id, correctedProduct, SUGAR);
    expect(await syncAndFetchProduct(SUGAR.id)).toMatchObject(correctedProduct);
  });
});

describe('readProductPage', () => {
  const readPage = (search, limit = 10) =>
    book.db.read((sql) => readProductPage(sql, search, limit));

  test.each([
    ['CAFE', COFFEE],
    ['a-350', TEA],
    ['tea jasmine', TEA],
  ])('search %j matches one product', async (search, expected) => {
    expect((await readPage(search)).products).toMatchObject([expected]);
  });

  test('returns the first `limit` products by name', async () => {
    expect((await readPage('', 1)).products).toMatchObject([COFFEE]);
  });

  test('counts all products regardless of the search', async () => {
    expect(await readPage('jasmine')).toMatchObject({ totalCount: 2, inactiveCount: 1 });
  });
});
