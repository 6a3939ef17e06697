import { isSamePhone, SAME_PLACE_M } from '../../../../src/domain/duplicates';
import { metresBetween } from '../../../../src/domain/geo';
import { hashIdentity, isSamePin, type Identity } from '../identity';
import {
  createIndex,
  isAvailable,
  MAX_GROUP_SIZE,
  resolveRow,
  type Candidate,
  type MatchableRow,
  type MatchState,
} from './matchState';

export interface IdentifiedRow extends MatchableRow {
  identity: Identity;
  phone?: string;
}

type NamedRecord = Omit<Candidate, 'laterIdentities'>;

/** How far a geocoded pin may be from the pin that a rep set at the same address. */
const GEOCODING_ERROR_M = 1_000;

/** Whether a row and a record of the same name are one, although their identities differ. */
function isProbableMatch(row: IdentifiedRow, record: NamedRecord, isNameUnique: boolean): boolean {
  const { appEntry } = record;
  const { detail, pin } = row.identity;
  const stored = appEntry?.identity ?? record.identity;
  const hasSameDetail = detail !== '' && detail === stored.detail;

  if (appEntry && pin && stored.pin)
    return metresBetween(pin, stored.pin) <= (hasSameDetail ? GEOCODING_ERROR_M : SAME_PLACE_M);
  if (appEntry?.phone && row.phone) return hasSameDetail || isSamePhone(appEntry.phone, row.phone);
  if (detail !== '' && stored.detail !== '' && !hasSameDetail) return false;
  if (pin && stored.pin) return isSamePin(pin, stored.pin);
  return hasSameDetail || isNameUnique;
}

const hashWithoutPin = (identity: Identity): string => hashIdentity({ ...identity, pin: null });

function countKeys<T>(items: Iterable<T>, getKey: (item: T) => string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const item of items) counts.set(getKey(item), (counts.get(getKey(item)) ?? 0) + 1);
  return counts;
}

/** Matches open rows to similar records of the same name. `iterateRows` yields the whole file. */
export function matchProbably(
  state: MatchState,
  iterateRows: () => Iterable<IdentifiedRow>,
  candidates: Iterable<Candidate>,
): void {
  let rowCountsByName: Map<string, number> | undefined;
  const records: NamedRecord[] = [];
  for (const { id, hasCode, identity, appEntry } of candidates) {
    rowCountsByName ??= countKeys(iterateRows(), (row) => row.identity.name);
    if (
      rowCountsByName.has(identity.name) ||
      (appEntry && rowCountsByName.has(appEntry.identity.name))
    )
      records.push({ id, hasCode, identity, appEntry });
  }
  if (records.length === 0) return;

  const findByName = createIndex(records, ({ identity }) => [identity.name]);
  const findByDetail = createIndex(records, ({ identity }) =>
    findByName(identity.name).length > MAX_GROUP_SIZE ? [hashWithoutPin(identity)] : [],
  );
  const findAppEntries = createIndex(records, ({ appEntry }) =>
    appEntry ? [appEntry.identity.name] : [],
  );

  const proposals: (MatchableRow & { matches: NamedRecord[] })[] = [];
  for (const row of iterateRows()) {
    const { rowNumber, hasCode, identity } = row;
    if (!state.openRowNumbers.has(rowNumber)) continue;
    const { name } = identity;
    const isNameUnique = rowCountsByName?.get(name) === 1 && findByName(name).length === 1;
    const groups = [findByName(name), findByDetail(hashWithoutPin(identity)), findAppEntries(name)];
    const matches = groups
      .filter(({ length }) => length <= MAX_GROUP_SIZE)
      .flat()
      .filter(
        (record) => isAvailable(state, row, record) && isProbableMatch(row, record, isNameUnique),
      );
    if (matches.length > 0) proposals.push({ rowNumber, hasCode, matches: [...new Set(matches)] });
  }

  // A record that several rows resemble is matched to none of them.
  const proposalCountsById = countKeys(
    proposals.flatMap(({ matches }) => matches),
    ({ id }) => id,
  );
  for (const proposal of proposals) {
    const isUncontested = proposal.matches.every(({ id }) => proposalCountsById.get(id) === 1);
    if (isUncontested) resolveRow(state, proposal, proposal.matches);
  }
}
