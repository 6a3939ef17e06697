import type { Grade } from './catalogue';
import type { Customer } from './customers';
import { addDays, instantAt, type Day, type Instant } from './days';

/** A calendar day in a member's time zone. */
export interface ZonedDay {
  day: Day;
  zone: string;
}

/** Returns the earliest visit time that is fewer than `intervalDays` calendar days before `day`. */
export function getDueCutoff(intervalDays: number, { day, zone }: ZonedDay): Instant {
  return instantAt(addDays(day, 1 - intervalDays), '00:00', zone);
}

/** An active customer is due when its grade has an interval and it has no visit since the cutoff. */
export function isCustomerDue(
  { archived, lastVisitAt }: Pick<Customer, 'archived' | 'lastVisitAt'>,
  grade: Pick<Grade, 'visitIntervalDays'> | undefined,
  zonedDay: ZonedDay,
): boolean {
  if (archived || !grade?.visitIntervalDays) return false;
  return lastVisitAt === null || lastVisitAt < getDueCutoff(grade.visitIntervalDays, zonedDay);
}
