import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../../src/domain/limits';
import { getEntryKey, groupProducts } from '../../../src/domain/productGroups';
import { buildShopHistory, findUnusualQuantities } from '../../../src/domain/shopHistory';
import { adjustQuantity, repeatOrder, updateOrderLine } from '../../../src/domain/visitLines';
import { aLine } from '../../support/samples';
import { createProduct, createValidDraft } from './fixtures';

const COFFEE = createProduct('Café bubuk', { sku: 'GC-250' });
const CRACKERS = createProduct('Crackers');
const TEA = createProduct('Jasmine tea');
const INACTIVE = createProduct('Old biscuit', { active: false });
const CATALOGUE = new Map(
  [COFFEE, CRACKERS, TEA, INACTIVE].map((product) => [product.id, product]),
);

const createTeaOrder = (qty: string) => updateOrderLine(createValidDraft(), TEA, { qty });

describe('adjustQuantity', () => {
  test('removes the line when its quantity reaches zero', () => {
    expect(adjustQuantity(createTeaOrder('1'), TEA, -1).orderLines).toEqual([]);
  });

  test('stops at 99,999', () => {
    expect(adjustQuantity(createTeaOrder('99999'), TEA, 1).orderLines[0].qty).toBe('99999');
  });

  test('keeps the object identity of other lines, so that their rows do not re-render', () => {
    const draft = createTeaOrder('3');
    expect(adjustQuantity(draft, COFFEE, 1).orderLines[0]).toBe(draft.orderLines[0]);
  });

  test('adds no line beyond the limit', () => {
    let draft = createValidDraft();
    for (let index = 0; index <= LIMITS.linesPerVisit; index++)
      draft = adjustQuantity(draft, createProduct(`Product ${index}`), 1);
    expect(draft.orderLines).toHaveLength(LIMITS.linesPerVisit);
  });
});

describe('repeatOrder', () => {
  test('uses the previous quantity at the current list price', () => {
    const previousLines = [aLine(3, { ...TEA, unitPrice: '9.00' })];
    expect(repeatOrder(createValidDraft(), previousLines, CATALOGUE).orderLines).toMatchObject([
      { qty: '3', unitPrice: '12.50', listPrice: '12.50' },
    ]);
  });

  test('keeps a quantity that is already entered', () => {
    const { orderLines } = repeatOrder(createTeaOrder('8'), [aLine(3, TEA)], CATALOGUE);
    expect(orderLines).toMatchObject([{ qty: '8' }]);
  });

  test('omits inactive products', () => {
    expect(repeatOrder(createValidDraft(), [aLine(3, INACTIVE)], CATALOGUE).orderLines).toEqual([]);
  });
});

describe('groupProducts', () => {
  const getKeys = (entries) => entries.map(getEntryKey);

  test('lists selected, previous and other active products in that order, each once', () => {
    const entries = groupProducts(
      CATALOGUE,
      createTeaOrder('1').orderLines,
      [TEA.id, CRACKERS.id],
      [],
    );
    expect(getKeys(entries)).toEqual([
      'selected',
      TEA.id,
      'previous',
      CRACKERS.id,
      'other',
      COFFEE.id,
    ]);
  });

  test.each([[['bubuk', 'cafe']], [['250']]])('matches name and SKU against %j', (searchTerms) => {
    expect(getKeys(groupProducts(CATALOGUE, [], [], searchTerms))).toEqual(['other', COFFEE.id]);
  });

  test('keeps a selected line whose product is missing from the catalogue', () => {
    const entries = groupProducts(new Map(), createTeaOrder('1').orderLines, [], []);
    expect(getKeys(entries)).toEqual(['selected', TEA.id]);
  });
});

describe('shop history', () => {
  const history = buildShopHistory([
    { orderLines: [], stockLines: [] },
    { orderLines: [aLine(3, TEA)], stockLines: [] },
    { orderLines: [aLine(7, TEA), aLine(2, COFFEE)], stockLines: [] },
  ]);

  test('lastOrder skips visits without an order', () => {
    expect(history.lastOrder).toEqual([aLine(3, TEA)]);
  });

  test('lastOrderQuantities has the most recent quantity of each product', () => {
    expect(Object.fromEntries(history.lastOrderQuantities)).toEqual({
      [TEA.id]: 3,
      [COFFEE.id]: 2,
    });
  });

  test.each([
    ['29', 0],
    ['30', 1],
  ])('a quantity of %s after 3 gives %i unusual lines', (qty, expectedCount) => {
    expect(findUnusualQuantities(createTeaOrder(qty), history)).toHaveLength(expectedCount);
  });

  test('a quantity that was already prompted is not reported again', () => {
    const draft = { ...createTeaOrder('30'), promptedQuantities: { [TEA.id]: 30 } };
    expect(findUnusualQuantities(draft, history)).toEqual([]);
  });
});
