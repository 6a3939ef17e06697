import { expect, test } from 'vitest';
import { getCalendarWeeks } from '../../src/domain/calendar';

test.each([
  { month: '2027-01', firstDate: '2026-12-28', lastDate: '2027-01-31', dayCount: 35 },
  { month: '2027-02', firstDate: '2027-02-01', lastDate: '2027-02-28', dayCount: 28 },
  { month: '2027-05', firstDate: '2027-04-26', lastDate: '2027-06-06', dayCount: 42 },
])('the weeks of $month span $firstDate to $lastDate', ({ month, ...expected }) => {
  const dates = getCalendarWeeks(month).flat();
  expect({ firstDate: dates[0], lastDate: dates.at(-1), dayCount: dates.length }).toEqual(expected);
});
