import { expect, test } from 'vitest';
import { buildTimeline, isOutsidePlan, matchStopsToVisits } from '../../src/domain/memberDay';
import { at } from '../support/samples';

const buildVisit = (customerId, status = 'submitted') => ({ customerId, status });
const buildStops = (...customerIds) => customerIds.map((customerId) => ({ customerId }));

test('buildTimeline places a report before a later clock-out', () => {
  const events = buildTimeline({
    attendance: { inAt: at('08:00'), outAt: at('17:00') },
    visits: [{ checkInAt: at('09:00') }],
    report: { countedAt: at('16:00') },
  });
  expect(events.map(({ type }) => type)).toEqual(['clock_in', 'visit', 'report', 'clock_out']);
});

test('matchStopsToVisits numbers unvisited stops after the last visit', () => {
  const day = { stops: buildStops('a', 'b', 'c'), visits: [buildVisit('x'), buildVisit('b')] };
  expect(matchStopsToVisits(day).map(({ markerNumber }) => markerNumber)).toEqual([3, 2, 4]);
});

test('matchStopsToVisits ignores a draft visit', () => {
  const day = { stops: buildStops('a'), visits: [buildVisit('a', 'draft')] };
  expect(matchStopsToVisits(day)[0].visit).toBeNull();
});

test.each([
  [true, ['b']],
  [false, ['a', 'b']],
  [false, []],
])('isOutsidePlan is %s for a visit to "a" with the plan %j', (expected, customerIds) => {
  expect(isOutsidePlan(buildVisit('a'), buildStops(...customerIds))).toBe(expected);
});
