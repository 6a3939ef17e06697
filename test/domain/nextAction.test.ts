import { expect, test } from 'vitest';
import { getNextAction } from '../../src/domain/nextAction';

const CLOCKED_IN = { state: 'in', openVisit: null, stops: [], isReportSubmitted: false } as const;

test('an open visit takes precedence over the clock-in', () => {
  const action = getNextAction({ ...CLOCKED_IN, state: 'not_in', openVisit: { id: 'visit' } });
  expect(action).toEqual({ kind: 'resume', visit: { id: 'visit' } });
});

test('the clock-in takes precedence over planned stops', () => {
  const action = getNextAction({ ...CLOCKED_IN, state: 'not_in', stops: [{ status: 'planned' }] });
  expect(action.kind).toBe('clockIn');
});

test('the next stop is the first planned one', () => {
  const statuses = ['visited', 'skipped', 'planned', 'planned'] as const;
  const stops = statuses.map((status, index) => ({ status, index }));
  expect(getNextAction({ ...CLOCKED_IN, stops })).toEqual({ kind: 'stop', stop: stops[2] });
});

test('any customer is offered when no planned stop remains', () => {
  expect(getNextAction({ ...CLOCKED_IN, stops: [{ status: 'visited' }] }).kind).toBe('anyCustomer');
});

test('the report follows the clock-out', () => {
  expect(getNextAction({ ...CLOCKED_IN, state: 'out' }).kind).toBe('report');
});

test('the day is done after the clock-out and the report', () => {
  expect(getNextAction({ ...CLOCKED_IN, state: 'out', isReportSubmitted: true }).kind).toBe('done');
});
