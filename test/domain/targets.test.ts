import { expect, test } from 'vitest';
import { createTargetFormSchema } from '../../src/domain/targetForm';
import {
  getMonthPace,
  groupCopyableTargets,
  targetInputSchema,
  targetShare,
  ZERO_FIGURES,
} from '../../src/domain/targets';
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

test.each([
  ['2027-02-07', 0.25],
  ['2027-02-28', 1],
  ['2027-01-31', undefined],
  ['2027-03-01', undefined],
])('the pace of 2027-02 on %s is %s', (today, expectedPace) => {
  expect(getMonthPace('2027-02', today)).toBe(expectedPace);
});

test('the target form distinguishes a blank field from 0', () => {
  const figures = createTargetFormSchema({}).parse({
    visits: ' ',
    orderAmount: '1200,50',
    newCustomers: '0',
  });
  expect(figures).toEqual({ orderAmount: '1200.50', newCustomers: 0 });
});

test('groupCopyableTargets omits members whose previous target is missing or equal', () => {
  const buildMember = (previousVisits, visits) => ({
    previousTarget: { ...ZERO_FIGURES, visits: previousVisits },
    target: { ...ZERO_FIGURES, visits },
  });
  const members = [
    buildMember(10, 0),
    buildMember(10, 20),
    buildMember(10, 10),
    buildMember(0, 20),
  ];
  expect(groupCopyableTargets(members)).toEqual({ unset: [members[0]], conflicting: [members[1]] });
});
