import { addDays, daysBetween, type Day } from '../../src/domain/days';

/** Both `firstDay` and `lastDay` are inclusive. */
export function listDays(firstDay: Day, lastDay: Day): Day[] {
  const dayCount = daysBetween(firstDay, lastDay) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}
