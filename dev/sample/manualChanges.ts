import type { Day } from '../../src/domain/days';
import type { Snapshot } from './apiClient';

/** Whether `snapshot` has activity on `day` that matches none of `generatedRecords`. */
export function hasManualChanges(
  snapshot: Snapshot,
  day: Day,
  generatedRecords: readonly object[],
): boolean {
  const isOnDay = ({ date }: { date: Day }): boolean => date === day;
  const isGenerated = (fields: object): boolean =>
    generatedRecords.some((record) =>
      Object.entries(fields).every(([name, value]) => Reflect.get(record, name) === value),
    );

  const { attendance, visits, reports, plans } = snapshot;
  const storedFields = [
    ...attendance
      .filter(isOnDay)
      .map(({ id, outAt, autoClosed }) => (outAt && !autoClosed ? { id, outAt } : { id })),
    ...visits
      .filter(isOnDay)
      .map(({ id, checkOutAt }) => (checkOutAt ? { id, checkOutAt } : { id })),
    ...reports.filter(isOnDay).map(({ id }) => ({ id })),
    ...plans
      .filter(isOnDay)
      .map(({ id, seq, skipReason }) => (skipReason ? { id, seq, skipReason } : { id, seq })),
  ];
  return !storedFields.every(isGenerated);
}
