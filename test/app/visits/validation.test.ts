import { expect, test } from 'vitest';
import { setOutcome, type VisitDraft } from '../../../src/domain/visitDraft';
import { setStockCount, updateOrderLine } from '../../../src/domain/visitLines';
import {
  buildSubmittedVisit,
  findFirstInvalidStep,
  findSkippedStepsWithInput,
  parseOrderLine,
  sumOrderLines,
} from '../../../src/domain/visitValidation';
// Registers the validation messages with zod.
import '../../../src/i18n';
import { at, northOfShop } from '../../support/samples';
import { createProduct, createValidDraft } from './fixtures';

const TEA = createProduct('Jasmine tea');
const OUT_OF_RANGE = { checkInLat: northOfShop(500).lat };

const createOrderDraft = (qty: string, unitPrice = '12.50') =>
  updateOrderLine(createValidDraft(), TEA, { qty, unitPrice });

const submitDraft = (draft: VisitDraft) => buildSubmittedVisit(draft, at('09:20'));

test.each(['12.50', '12,50', '١٢٫٥٠'])('3 × the price %s totals 37.50', (unitPrice) => {
  expect(sumOrderLines(createOrderDraft('3', unitPrice).orderLines).total).toBe('37.50');
});

test('the price 1.250 is reported as ambiguous', () => {
  const [line] = createOrderDraft('3', '1.250').orderLines;
  expect(parseOrderLine(line).priceError).toMatch(/thousands or decimals/);
});

test.each(['100000', '1.5', '-2', 'abc'])('the quantity %s invalidates the order step', (qty) => {
  expect(findFirstInvalidStep(createOrderDraft(qty))).toBe('order');
});

test.each(['', '0'])('a line with the quantity "%s" is not submitted', (qty) => {
  expect(submitDraft(createOrderDraft(qty)).orderLines).toEqual([]);
});

test('a stock count of 0 is submitted', () => {
  const draft = setStockCount(createValidDraft(), TEA, '0');
  expect(submitDraft(draft).stockLines).toMatchObject([{ productId: TEA.id, qty: 0 }]);
});

test.each(['', ' '])('a stock count cleared to "%s" is not submitted', (blank) => {
  const draft = setStockCount(setStockCount(createValidDraft(), TEA, '5'), TEA, blank);
  expect(submitDraft(draft).stockLines).toEqual([]);
});

test.each([
  ['checkIn', 'an out-of-range reason', { ...OUT_OF_RANGE, outOfRangeReason: ' ' }],
  ['display', 'a photo', { displayPhotos: [] }],
  ['display', 'a score', { displayScore: null }],
  [
    'expenses',
    'an amount',
    { expenseLines: [{ id: 'id', type: 'gift', amount: '', note: 'Mug' }] },
  ],
])('the %s step is invalid without %s', (expectedStep, _description, fields) => {
  expect(findFirstInvalidStep(createValidDraft(fields))).toBe(expectedStep);
});

test('shop_closed submits no data from the steps that it skips', () => {
  const draft = setOutcome(createOrderDraft('3'), 'shop_closed', 'By phone');
  expect(submitDraft(draft)).toMatchObject({
    orderLines: [],
    displayPhotos: [],
    displayScore: null,
  });
});

test.each([
  ['visited', []],
  ['phone_order', ['display']],
  ['shop_closed', ['display', 'order']],
])('with a photo and an order entered, %s would omit the input of %j', (outcome, expectedSteps) => {
  expect(findSkippedStepsWithInput({ ...createOrderDraft('3'), outcome })).toEqual(expectedSteps);
});

test('changing the outcome from phone_order removes its default reason', () => {
  const phoneOrder = setOutcome(createValidDraft(OUT_OF_RANGE), 'phone_order', 'By phone');
  expect(setOutcome(phoneOrder, 'visited', 'By phone').outOfRangeReason).toBe('');
});

test('checkOutAt equals checkInAt when the clock was set back during the visit', () => {
  const draft = createValidDraft();
  expect(buildSubmittedVisit(draft, at('08:00')).checkOutAt).toBe(draft.checkInAt);
});
