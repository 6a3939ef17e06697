import fc from 'fast-check';
import type { z } from 'zod';
import {
  applyAttendance,
  attendanceInputSchema,
  type Attendance,
} from '../../src/domain/attendance';
import type { SentRecords } from '../../src/domain/operations';
import { brokenRule } from '../../src/domain/rules';
import { aClockIn, ZONE } from '../support/samples';

/** Checks a property on the same random examples at every run. */
export function holds<Values>(property: fc.IProperty<Values>) {
  fc.assert(property, { seed: 20270121, numRuns: 300 });
}

/** The day after these clockings have arrived, in this order. */
export function dayAfter(...clockings: Partial<SentRecords['attendance']>[]) {
  return clockings.reduce<Attendance | null>(withClocking, null)!;
}

export function withClocking(day: Attendance | null, fields: Partial<SentRecords['attendance']>) {
  const input = attendanceInputSchema.parse(aClockIn({ id: undefined, ...fields }));
  return applyAttendance(day, input, { newId: 'day', userId: 'rep', memberZone: ZONE });
}

/** The first rule that `input` breaks, or undefined if it passes. */
export function ruleBroken(schema: z.ZodType, input: unknown) {
  const issue = schema.safeParse(input, { reportInput: true }).error?.issues[0];
  return issue && brokenRule(issue).rule;
}
