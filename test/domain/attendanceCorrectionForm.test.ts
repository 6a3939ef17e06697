import { expect, test } from 'vitest';
import { closedIfForgotten } from '../../src/domain/attendance';
import {
  getAttendanceFormValues,
  parseAttendanceTimes,
} from '../../src/domain/attendanceCorrectionForm';
import { at, TODAY, TOMORROW, ZONE } from '../support/samples';
import { dayAfter } from './examples';

const buildDay = (attendance) => ({ userId: 'rep', date: TODAY, timeZone: ZONE, attendance });

test('the form omits an automatic clock-out', () => {
  const day = buildDay(closedIfForgotten(dayAfter({}), at('09:00', TOMORROW)));
  expect(getAttendanceFormValues(day)).toMatchObject({ inAt: '08:00', outAt: '' });
});

test('a time that was not edited keeps its seconds', () => {
  const day = buildDay(dayAfter({ outAt: at('17:05:40') }));
  const values = { ...getAttendanceFormValues(day), inAt: '07:30' };
  expect(parseAttendanceTimes(day, values)).toEqual({ inAt: at('07:30'), outAt: at('17:05:40') });
});

test('isOvernight puts outAt on the next date', () => {
  const values = { inAt: '16:00', outAt: '00:30', isOvernight: true, reason: '' };
  expect(parseAttendanceTimes(buildDay(null), values).outAt).toBe(at('00:30', TOMORROW));
});
