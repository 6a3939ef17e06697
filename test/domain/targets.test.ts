import { expect, test } from 'vitest';
import { targetInputSchema, targetShare } from '../../src/domain/targets';
import { ruleBroken } from './examples';

test.each([
  [2, 8, 0.25],
  ['45.50', '91.00', 0.5],
  [12, 8, 1],
  [3, 0, null],
  ['3.00', '0.00', null],
  [3, undefined, null],
])('%j of a target of %j is a share of %j', (actual, target, share) => {
  expect(targetShare(actual, target)).toBe(share);
});

test('a target needs a real month, and a figure left out means no target', () => {
  const target = { userId: crypto.randomUUID(), month: '2027-02' };
  expect(targetInputSchema.parse(target)).toMatchObject({ visits: 0, orderAmount: '0.00' });
  expect(ruleBroken(targetInputSchema, { ...target, month: '2027-13' })).toBe('month');
});
