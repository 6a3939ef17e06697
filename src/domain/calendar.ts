import { addDays, daysBetween, monthSpan, weekdayOf, type Day, type Month } from './days';

/** Returns the dates of every Monday-to-Sunday week that overlaps `month`. */
export function getCalendarWeeks(month: Month): Day[][] {
  const { from, to } = monthSpan(month);
  const firstMonday = addDays(from, -weekdayOf(from));
  return Array.from({ length: Math.floor(daysBetween(firstMonday, to) / 7) + 1 }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) => addDays(firstMonday, weekIndex * 7 + dayIndex)),
  );
}
