// Decides which stored record each row of a file is. A record matches at most one row.
import { isSamePhone, SAME_PLACE_M } from '../../../../src/domain/duplicates';
import { metresBetween } from '../../../../src/domain/geo';
import { formatIdentityKey, isSamePin, type Identity } from '../identity';

/** A row that has no code, or a code that no record has. */
export interface MatchableRow {
  rowNumber: number;
  codeKey: string | null;
  identity: Identity;
  phone?: string;
}

/** A stored record that a row could match. */
export interface Candidate {
  id: string;
  codeKey: string | null;
  /** As first imported; for a record that no import has matched, as it is now. */
  identity: Identity;
  /** Its identities since then, which an export may contain. */
  laterIdentities: Identity[];
  /** Set for a customer that was added in the app, whose pin and address no list has exactly. */
  appEntry?: { identity: Identity; phone: string };
}

export interface RowMatches {
  /** The id of the matched record, by row number. */
  recordIds: Map<number, string>;
  ambiguousRowNumbers: Set<number>;
}

/** Bounds the comparisons for one row. A larger group of similar records identifies none of them. */
const MAX_GROUP_SIZE = 200;
/** How far a geocoded pin may be from the pin that a rep set at the same address. */
const GEOCODING_ERROR_M = 1_000;

/** Returns a function that finds the items with a key. */
function createIndex<T>(items: Iterable<T>, listKeys: (item: T) => string[]): (key: string) => T[] {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    for (const key of new Set(listKeys(item))) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return (key) => groups.get(key) ?? [];
}

/** Whether a row and a candidate of the same name are one record, although their identities differ. */
function isProbableMatch(row: MatchableRow, candidate: Candidate, isNameUnique: boolean): boolean {
  const { appEntry } = candidate;
  const { detail, pin } = row.identity;
  const stored = appEntry?.identity ?? candidate.identity;
  const hasSameDetail = detail !== '' && detail === stored.detail;

  if (appEntry && pin && stored.pin)
    return metresBetween(pin, stored.pin) <= (hasSameDetail ? GEOCODING_ERROR_M : SAME_PLACE_M);
  if (appEntry?.phone && row.phone) return hasSameDetail || isSamePhone(appEntry.phone, row.phone);
  if (detail !== '' && stored.detail !== '' && !hasSameDetail) return false;
  if (pin && stored.pin) return isSamePin(pin, stored.pin);
  return hasSameDetail || isNameUnique;
}

/** The rows and candidates that are still unmatched, and the matches so far. */
interface MatchState {
  rows: Set<MatchableRow>;
  candidates: Set<Candidate>;
  matches: RowMatches;
}

/** A row with a new code cannot be a record that has another code. */
function isAvailable(state: MatchState, row: MatchableRow, candidate: Candidate): boolean {
  return state.candidates.has(candidate) && (row.codeKey === null || candidate.codeKey === null);
}

/** Records the match if there is exactly one candidate. Several are ambiguous for a row with no code. */
function resolveRow(state: MatchState, row: MatchableRow, candidates: readonly Candidate[]): void {
  const [candidate] = candidates;
  if (!candidate) return;
  if (candidates.length === 1) {
    state.matches.recordIds.set(row.rowNumber, candidate.id);
    state.candidates.delete(candidate);
  } else if (row.codeKey === null) {
    state.matches.ambiguousRowNumbers.add(row.rowNumber);
  }
  state.rows.delete(row);
}

function matchExactly(
  state: MatchState,
  listIdentities: (candidate: Candidate) => Identity[],
): void {
  const findByKey = createIndex(state.candidates, (candidate) =>
    listIdentities(candidate).map(formatIdentityKey),
  );
  // Rows and records without a code have only their identity, so they pair up first.
  const rows = [...state.rows];
  const orderedRows = [...rows.filter((row) => !row.codeKey), ...rows.filter((row) => row.codeKey)];
  for (const row of orderedRows) {
    const candidates = findByKey(formatIdentityKey(row.identity))
      .slice(0, MAX_GROUP_SIZE)
      .filter((candidate) => isAvailable(state, row, candidate));
    const codelessCandidates = candidates.filter(({ codeKey }) => codeKey === null);
    resolveRow(state, row, codelessCandidates.length > 0 ? codelessCandidates : candidates);
  }
}

function matchProbably(state: MatchState, rowCountsByName: ReadonlyMap<string, number>): void {
  const formatDetailKey = (identity: Identity): string =>
    formatIdentityKey({ ...identity, pin: null });
  const findByName = createIndex(state.candidates, ({ identity }) => [identity.name]);
  const findByDetail = createIndex(state.candidates, ({ identity }) => [formatDetailKey(identity)]);
  const findAppEntries = createIndex(state.candidates, ({ appEntry }) =>
    appEntry ? [appEntry.identity.name] : [],
  );

  const proposals: { row: MatchableRow; candidates: Candidate[] }[] = [];
  for (const row of state.rows) {
    const { name } = row.identity;
    const isNameUnique = rowCountsByName.get(name) === 1 && findByName(name).length === 1;
    const groups = [
      findByName(name),
      findByDetail(formatDetailKey(row.identity)),
      findAppEntries(name),
    ];
    const candidates = [...new Set(groups.filter(({ length }) => length <= MAX_GROUP_SIZE).flat())]
      .filter((candidate) => isAvailable(state, row, candidate))
      .filter((candidate) => isProbableMatch(row, candidate, isNameUnique));
    if (candidates.length > 0) proposals.push({ row, candidates });
  }

  // A record that several rows resemble is matched to none of them.
  const findProposals = createIndex(proposals, ({ candidates }) => candidates.map(({ id }) => id));
  for (const { row, candidates } of proposals) {
    const isContested = candidates.some(({ id }) => findProposals(id).length > 1);
    if (!isContested) resolveRow(state, row, candidates);
  }
}

/** Matches by exact identity, then by probable identity. `rowCountsByName` covers the whole file. */
export function matchRows(
  rows: readonly MatchableRow[],
  candidates: readonly Candidate[],
  rowCountsByName: ReadonlyMap<string, number>,
): RowMatches {
  const matches: RowMatches = { recordIds: new Map(), ambiguousRowNumbers: new Set() };
  if (candidates.length === 0) return matches;

  const state: MatchState = { rows: new Set(rows), candidates: new Set(candidates), matches };
  matchExactly(state, ({ identity }) => [identity]);
  matchExactly(state, ({ laterIdentities }) => laterIdentities);
  matchProbably(state, rowCountsByName);
  return matches;
}
