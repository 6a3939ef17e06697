import { expect, test } from 'vitest';
import { countDay } from '../../src/domain/counts';
import { applyReport, reportInputSchema, type DailyReport } from '../../src/domain/reports';
import { at, TODAY, TOMORROW } from '../support/samples';
import { dayAfter } from './examples';

const day = { ...dayAfter({}), distanceKm: 12.4 };
const visits = [
  { status: 'submitted', orderTotal: '45.50', orderLines: { length: 2 } },
  { status: 'submitted', orderTotal: '0.00', orderLines: { length: 1 } },
  { status: 'submitted', orderTotal: '0.00', orderLines: { length: 0 } },
  { status: 'in_progress', orderTotal: '99.00', orderLines: { length: 1 } },
] as const;

const write = (stored: DailyReport | null, fields: object, countedAt = at('17:00')) =>
  applyReport(stored, reportInputSchema.parse({ date: TODAY, ...fields }), {
    newId: 'report',
    userId: 'rep',
    counts: countDay(day, visits, countedAt),
    countedAt,
  });

test('counts submitted visits, and as orders those with a line, even a free one', () => {
  expect(countDay(day, visits, at('17:00'))).toEqual({
    visits: 3,
    orders: 2,
    orderTotal: '45.50',
    distanceKm: 12.4,
    hours: 9,
    hoursUnconfirmed: false,
  });
});

test("a forgotten day's hours are unconfirmed, and a day off has none", () => {
  const now = at('07:00', TOMORROW);
  expect(countDay(day, [], now)).toMatchObject({ hours: 15.98, hoursUnconfirmed: true });
  expect(countDay(null, [], now)).toMatchObject({ hours: 0, hoursUnconfirmed: false });
});

test('a draft can be rewritten, and is counted afresh', () => {
  const draft = write(null, { status: 'draft', summary: 'Slow' }, at('12:00'));
  expect(write(draft, { summary: 'Good' })).toMatchObject({
    status: 'submitted',
    summary: 'Good',
    hours: 9,
  });
});

test('a submitted report keeps its counts, and refuses other words', () => {
  const report = write(null, { summary: 'Good' });
  expect(write(report, { summary: 'Good' }, at('20:00'))).toEqual(report);
  expect(() => write(report, { summary: 'Great' })).toThrow('report_locked');
});
