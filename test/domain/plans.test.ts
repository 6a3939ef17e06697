import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyPlanItem,
  getRecurrenceDates,
  planInputSchema,
  type PlanInput,
  type PlanItem,
} from '../../src/domain/plans';
import { aCustomer, TODAY } from '../support/samples';
import { holds, ruleBroken } from './examples';

const stop = { date: TODAY, customerId: aCustomer().id };
const planning = { newId: 'stop', userId: 'rep', editorId: 'manager', nextSeq: 4, visited: false };
const edit = (stored: PlanItem | null, fields: Partial<PlanInput>, by = {}) =>
  applyPlanItem(stored, { ...stop, ...fields }, { ...planning, ...by });

test("a new stop goes after the day's last", () => {
  expect(edit(null, {})).toMatchObject({ seq: 4, status: 'planned', createdBy: 'manager' });
});

test('an edit keeps the id, the author and whatever it does not name', () => {
  const skipped = edit(null, { status: 'skipped', skipReason: 'Flooded' });
  expect(edit(skipped, { id: 'other', seq: 0 }, { editorId: 'rep' })).toEqual({
    ...skipped,
    seq: 0,
  });
});

test('skipping takes a reason, which goes when the stop is planned again', () => {
  expect(ruleBroken(planInputSchema, { ...stop, status: 'skipped', skipReason: ' ' })).toBe(
    'required',
  );
  const skipped = edit(null, { status: 'skipped', skipReason: 'Flooded' });
  expect(edit(skipped, { status: 'planned' })).toMatchObject({ status: 'planned', skipReason: '' });
});

test('only a visit marks a stop as visited, and no edit undoes that', () => {
  const statuses = fc.array(fc.constantFrom('planned', 'skipped', 'visited'));
  holds(
    fc.property(fc.boolean(), statuses, (visited, edits) => {
      const last = edits.reduce(
        (item, status) => edit(item, { status }),
        edit(null, {}, { visited }),
      );
      expect(last.status === 'visited').toBe(visited);
    }),
  );
});

test.each([
  { intervalWeeks: 1, weekCount: 2, expectedDates: ['2027-01-28', '2027-02-04'] },
  { intervalWeeks: 2, weekCount: 5, expectedDates: ['2027-02-04', '2027-02-18'] },
] as const)(
  'getRecurrenceDates repeats every $intervalWeeks week(s) within $weekCount weeks',
  ({ expectedDates, ...recurrence }) => {
    expect(getRecurrenceDates('2027-01-21', recurrence)).toEqual(expectedDates);
  },
);
