import { expect, test } from 'vitest';
import {
  buildOrderSeries,
  getPaceResult,
  sortMembers,
  ZERO_INSIGHT_FIGURES,
} from '../../src/domain/insightFigures';

const FEBRUARY = {
  month: '2027-02',
  days: [
    { date: '2027-02-01', orderTotal: '10.10' },
    { date: '2027-02-03', orderTotal: '20.20' },
  ],
};

test('the series has a running total for every date up to today', () => {
  const { points } = buildOrderSeries(FEBRUARY, '0.00', '2027-02-04');
  expect(points.map(({ runningTotal }) => runningTotal)).toEqual([
    '10.10',
    '10.10',
    '30.30',
    '30.30',
  ]);
});

test("the series includes an order dated after the viewer's today", () => {
  const { points } = buildOrderSeries(FEBRUARY, '0.00', '2027-02-02');
  expect(points.at(-1)).toMatchObject({ date: '2027-02-03', runningTotal: '30.30' });
});

test('the series of a future month is empty', () => {
  expect(buildOrderSeries({ month: '2027-03', days: [] }, '5.00', '2027-02-04').points).toEqual([]);
});

test.each([
  ['280.00', '2027-02-03', { status: 'ahead', difference: '0.30' }],
  ['280.00', '2027-02-04', { status: 'behind', difference: '9.70' }],
  ['280.00', '2027-02-28', { status: 'behind', difference: '249.70' }],
  ['280.00', '2027-03-01', { status: 'missed', difference: '249.70' }],
  ['30.30', '2027-03-01', { status: 'reached', difference: '0.00' }],
  ['0.00', '2027-02-04', null],
])('getPaceResult for a target of %s on %s is %o', (target, today, expected) => {
  expect(getPaceResult(buildOrderSeries(FEBRUARY, target, today), target, today)).toEqual(expected);
});

test.each([
  [false, ['Full', 'Half', 'No stops']],
  [true, ['Half', 'Full', 'No stops']],
])('sortMembers with isAscending %s puts a null ratio last', (isAscending, expectedNames) => {
  const members = [
    { name: 'No stops' },
    { name: 'Half', stopCount: 4, visitedStopCount: 2 },
    { name: 'Full', stopCount: 1, visitedStopCount: 1 },
  ].map((fields) => ({ ...ZERO_INSIGHT_FIGURES, ...fields }));
  const sortedMembers = sortMembers(members, { metric: 'planRatio', isAscending });
  expect(sortedMembers.map(({ name }) => name)).toEqual(expectedNames);
});
