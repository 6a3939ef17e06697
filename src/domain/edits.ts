/** The fields of `after` that differ from `before`. An edit sends only these, so two people's edits both hold. */
export function changedFields<T extends object>(
  before: { [K in keyof T]?: unknown },
  after: T,
): Partial<T> {
  const changed = Object.entries(after).filter(
    ([key, value]) => value !== undefined && value !== before[key as keyof T],
  );
  return Object.fromEntries(changed) as Partial<T>;
}
