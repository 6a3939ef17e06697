import type { OutboxEntry, Subject } from './entries';

/**
 * For each operation, the earlier ones that must reach the server first: the one before it on the
 * same record, and the prerequisite of each record that it needs.
 */
export function dependenciesOf(entries: readonly OutboxEntry[]): Map<OutboxEntry, OutboxEntry[]> {
  const latest = new Map<Subject, OutboxEntry>();
  const prerequisites = new Map<Subject, OutboxEntry>();
  const dependencies = new Map<OutboxEntry, OutboxEntry[]>();
  for (const entry of entries) {
    const earlier = [
      latest.get(entry.subject),
      ...entry.needs.map((need) => prerequisites.get(need)),
    ];
    dependencies.set(
      entry,
      earlier.filter((one) => one !== undefined),
    );
    latest.set(entry.subject, entry);
    if (entry.prerequisite) prerequisites.set(entry.subject, entry);
  }
  return dependencies;
}

/** The operations that wait, directly or through others, for one that `isStuck`. */
export function heldBack(
  entries: readonly OutboxEntry[],
  isStuck: (entry: OutboxEntry) => boolean,
): Set<OutboxEntry> {
  const held = new Set<OutboxEntry>();
  for (const [entry, earlier] of dependenciesOf(entries)) {
    if (earlier.some((one) => isStuck(one) || held.has(one))) held.add(entry);
  }
  return held;
}
