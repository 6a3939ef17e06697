import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  dayOf,
  daysBetween,
  instantAt,
  knownZone,
  monthSpan,
  shiftMonth,
  weekdayOf,
  zoneNames,
} from '../../src/domain/days';
import { day, instant } from '../../src/domain/fields';
import { holds, ruleBroken } from './examples';

const days = fc.nat(3_000).map((count) => addDays('2024-01-01', count));

test("the day turns at the zone's own midnight", () => {
  expect(dayOf('2027-01-31T16:59:59.999Z', 'Asia/Jakarta')).toBe('2027-01-31');
  expect(dayOf('2027-01-31T17:00:00.000Z', 'Asia/Jakarta')).toBe('2027-02-01');
  expect(dayOf('2027-01-31T18:15:00.000Z', 'Asia/Kathmandu')).toBe('2027-02-01');
  expect(dayOf('2027-02-01T07:59:00.000Z', 'America/Los_Angeles')).toBe('2027-01-31');
});

test('23:59 follows a change to summer time', () => {
  expect(instantAt('2027-03-27', '23:59', 'Europe/Berlin')).toBe('2027-03-27T22:59:00.000Z');
  expect(instantAt('2027-03-28', '23:59', 'Europe/Berlin')).toBe('2027-03-28T21:59:00.000Z');
});

test('in any zone, noon lies on its own day', () => {
  holds(
    fc.property(days, fc.constantFrom(...zoneNames()), (date, zone) => {
      expect(dayOf(instantAt(date, '12:00', zone), zone)).toBe(date);
    }),
  );
});

test('adding days and counting them agree', () => {
  holds(
    fc.property(days, fc.integer({ min: -999, max: 999 }), (date, count) => {
      expect(daysBetween(date, addDays(date, count))).toBe(count);
    }),
  );
});

test('months know their length, and weeks start on Monday', () => {
  expect(monthSpan('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthSpan('2027-12').to).toBe('2027-12-31');
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  expect(['2027-02-01', '2027-01-31'].map(weekdayOf)).toEqual([0, 6]);
});

test('knows every listed zone, in any letter case, and nothing else', () => {
  expect(zoneNames().filter((zone) => knownZone(zone.toLowerCase()) !== zone)).toEqual([]);
  expect(['Mars/Olympus', '', '__proto__', 'constructor'].filter(knownZone)).toEqual([]);
});

test('a time is stored in UTC, and needs an offset and a date that exists', () => {
  expect(instant.parse('2027-02-01T06:30:00+07:00')).toBe('2027-01-31T23:30:00.000Z');
  expect(ruleBroken(instant, '2027-02-01T06:30:00')).toBe('instant');
  expect(ruleBroken(instant, '0000-01-01T00:00:00Z')).toBe('instant');
  expect(ruleBroken(day, '2027-02-29')).toBe('day');
});

test.each([
  ['a skipped', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['a repeated', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])(
  'instantAt resolves %s time with the offset before the transition',
  (_type, day, time, expected) => {
    expect(instantAt(day, time, 'America/New_York')).toBe(expected);
  },
);
