import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expenseAmount, money } from '../../src/domain/fields';
import { fromCents, lineTotal, sumMoney, toCents } from '../../src/domain/money';
import { holds, ruleBroken } from './examples';

const cents = fc.bigInt({ min: 0n, max: 99_999_999_999_999n });

test('3 × 12.50 and 2 × 4.00 come to 45.50', () => {
  expect(sumMoney([lineTotal(3, '12.50'), lineTotal(2, '4.00')])).toBe('45.50');
});

test('stays exact where floating point does not', () => {
  expect(sumMoney(['0.10', '0.20'])).toBe('0.30');
  expect(lineTotal(99_999, '999999999999.99')).toBe('99998999999999000.01');
  expect(sumMoney([])).toBe('0.00');
});

test('cents survive being written and read', () => {
  holds(fc.property(cents, (amount) => toCents(money.parse(fromCents(amount))) === amount));
});

test('a line total is its price added up that many times', () => {
  holds(
    fc.property(fc.integer({ min: 1, max: 50 }), cents.map(fromCents), (qty, price) => {
      expect(lineTotal(qty, price)).toBe(sumMoney(Array(qty).fill(price)));
    }),
  );
});

test('an amount is stored with two decimals', () => {
  expect(['7', '7.5', '007.50'].map((text) => money.parse(text))).toEqual(['7.00', '7.50', '7.50']);
});

test.each([
  ['-1', 'amount'],
  ['1.005', 'amount'],
  ['1e3', 'amount'],
  ['', 'amount'],
  [12.5, 'wrongType'],
  ['1000000000000', 'tooLarge'],
])('refuses the amount %j', (amount, rule) => {
  expect(ruleBroken(money, amount)).toBe(rule);
});

test.each([
  ['0', 'aboveZero'],
  ['0.01', undefined],
  ['100000', undefined],
  ['100000.01', 'tooLarge'],
])('an expense is above 0 and at most 100,000: %s', (amount, rule) => {
  expect(ruleBroken(expenseAmount, amount)).toBe(rule);
});
