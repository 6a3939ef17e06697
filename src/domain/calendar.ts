import { addDays, daysBetween, monthSpan, weekdayOf, type Day, type Month } from './days';

/** Returns the dates of every Monday-to-Sunday week that overlaps `month`. */
export function getCalendarWeeks(month: Month): Day[][] {
  const { from, to } = monthSpan(month);
  const firstMonday = getWeekRange(from).from;
  return Array.from({ length: Math.floor(daysBetween(firstMonday, to) / 7) + 1 }, (_, weekIndex) =>
    getWeekDates(addDays(firstMonday, weekIndex * 7)),
  );
}

/** Returns the Monday and the Sunday of the week that contains `date`. */
export function getWeekRange(date: Day): { from: Day; to: Day } {
  const from = addDays(date, -weekdayOf(date));
  return { from, to: addDays(from, 6) };
}

/** Returns the seven dates, Monday first, of the week that contains `date`. */
export function getWeekDates(date: Day): Day[] {
  const { from } = getWeekRange(date);
  return Array.from({ length: 7 }, (_, dayIndex) => addDays(from, dayIndex));
}
