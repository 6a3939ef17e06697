import { countDay, type DayCounts } from '../domain/counts';
import type { Day } from '../domain/days';
import { readWorkday, type Workday } from '../services/workday';
import { useBook } from './contexts';
import { useLocal } from './useLocal';
import { useNow } from './useNow';

/** The user's own day with its five counts. Every screen that shows them reads them here. */
export function useWorkday(date: Day): (Workday & { counts: DayCounts }) | undefined {
  const now = useNow();
  const workday = useLocal(readWorkday, useBook().userId, date, now);
  return workday && { ...workday, counts: countDay(workday.attendance, workday.visits, now) };
}
