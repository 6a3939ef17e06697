import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  attendanceInputSchema,
  attendanceState,
  closedIfForgotten,
  hoursWorked,
} from '../../src/domain/attendance';
import { MINUTE } from '../../src/domain/clock';
import { monthOf, toInstant } from '../../src/domain/days';
import { aClockIn, at, TOMORROW } from '../support/samples';
import { dayAfter, holds, ruleBroken, withClocking } from './examples';

const NEXT_MORNING = at('07:00', TOMORROW);

test('a day moves from not in, to in, to out', () => {
  const days = [null, dayAfter({}), dayAfter({}, { outAt: at('17:00') })];
  expect(days.map(attendanceState)).toEqual(['not_in', 'in', 'out']);
});

test("a day that spans midnight in UTC is one day in the member's zone", () => {
  const day = dayAfter({ inAt: '2027-01-31T23:30:00Z', outAt: '2027-02-01T08:30:00Z' });
  expect([day.date, monthOf(day.date)]).toEqual(['2027-02-01', '2027-02']);
  expect(hoursWorked(day, day.outAt!)).toBe(9);
});

test('until clock-out the hours run up to now, and never below zero', () => {
  expect(hoursWorked(dayAfter({}), at('10:15'))).toBe(2.25);
  expect(hoursWorked(dayAfter({}), at('07:00'))).toBe(0);
});

test('a forgotten day closes at 23:59, flagged once', () => {
  expect(closedIfForgotten(dayAfter({}), at('23:58')).state).toBe('in');
  const closed = closedIfForgotten(dayAfter({}), NEXT_MORNING);
  expect(closed).toMatchObject({
    outAt: at('23:59'),
    autoClosed: true,
    flags: [{ kind: 'no_clock_out' }],
  });
  expect(closedIfForgotten(closed, NEXT_MORNING)).toEqual(closed);
});

test("a clock-in in the day's last minute does not close before it began", () => {
  const inAt = at('23:59:30');
  expect(closedIfForgotten(dayAfter({ inAt }), NEXT_MORNING).outAt).toBe(inAt);
});

test('a real clock-out replaces the automatic one', () => {
  const day = withClocking(closedIfForgotten(dayAfter({}), NEXT_MORNING), { outAt: at('17:05') });
  expect(day).toMatchObject({ autoClosed: false, flags: [] });
  expect(hoursWorked(day, NEXT_MORNING)).toBe(9.08);
});

test('clockings from several phones give the earliest times, in any order and however often', () => {
  const minutesAfter = (time: string) =>
    fc.nat(180).map((n) => toInstant(Date.parse(at(time)) + n * MINUTE));
  const clocking = fc.record({
    inAt: minutesAfter('07:00'),
    outAt: fc.option(minutesAfter('16:00')),
  });
  holds(
    fc.property(fc.array(clocking, { minLength: 1, maxLength: 4 }), (clockings) => {
      const day = dayAfter(...clockings);
      expect(day.inAt).toBe(clockings.map(({ inAt }) => inAt).sort()[0]);
      expect(day.outAt).toBe(clockings.flatMap(({ outAt }) => outAt ?? []).sort()[0] ?? null);
      expect(dayAfter(...clockings.toReversed(), ...clockings)).toEqual(day);
    }),
  );
});

test('weak and mocked fixes are kept and flagged', () => {
  expect(dayAfter({ inAccuracyM: 250, outAt: at('17:00'), outMocked: true }).flags).toEqual([
    { kind: 'weak_fix', accuracyM: 250 },
    { kind: 'mocked_fix' },
  ]);
});

test('clocking out before clocking in is refused', () => {
  expect(ruleBroken(attendanceInputSchema, aClockIn({ outAt: at('07:59') }))).toBe('beforeStart');
});

test('a clock-out days after the clock-in is refused', () => {
  const input = aClockIn({ inAt: '2027-01-04T01:00:00Z', outAt: '2027-01-07T01:00:00Z' });
  expect(ruleBroken(attendanceInputSchema, input)).toBe('workdayLength');
});
