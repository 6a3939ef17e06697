// Decides which stored record each row of a file is. A record matches at most one row.
import { setImmediate } from 'node:timers/promises';
import { isSamePhone, SAME_PLACE_M } from '../../../src/domain/duplicates';
import { metresBetween } from '../../../src/domain/geo';
import { formatIdentityKey, isSamePin, type Identity } from './identity';
import type { ParsedRow } from './parser/parseFile';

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

export type RowMatch = { type: 'code' } | { type: 'identity'; id: string } | { type: 'ambiguous' };

/** Bounds the comparisons for one row. A larger group of similar records identifies none of them. */
const MAX_GROUP_SIZE = 200;
/** How far a geocoded pin may be from the pin that a rep set at the same address. */
const GEOCODING_ERROR_M = 1_000;
const ITEMS_PER_TICK = 500;

/** Iterates without blocking the event loop for more than `ITEMS_PER_TICK` items. */
async function forEachYielding<T>(items: Iterable<T>, visit: (item: T) => void): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % ITEMS_PER_TICK === 0) await setImmediate();
  }
}

async function createIndex<T>(
  items: Iterable<T>,
  listKeys: (item: T) => string[],
): Promise<(key: string) => T[]> {
  const groups = new Map<string, T[]>();
  await forEachYielding(items, (item) => {
    for (const key of new Set(listKeys(item))) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  });
  return (key) => groups.get(key) ?? [];
}

/** Whether a row and a candidate of the same name are one record, although their identities differ. */
function isProbableMatch(row: ParsedRow, candidate: Candidate, isNameUnique: boolean): boolean {
  const { appEntry } = candidate;
  const { detail, pin } = row.identity;
  const stored = appEntry?.identity ?? candidate.identity;
  const hasSameDetail = detail !== '' && detail === stored.detail;

  if (appEntry && pin && stored.pin)
    return metresBetween(pin, stored.pin) <= (hasSameDetail ? GEOCODING_ERROR_M : SAME_PLACE_M);
  if (appEntry?.phone && row.values.phone)
    return hasSameDetail || isSamePhone(appEntry.phone, row.values.phone);
  if (detail !== '' && stored.detail !== '' && !hasSameDetail) return false;
  if (pin && stored.pin) return isSamePin(pin, stored.pin);
  return hasSameDetail || isNameUnique;
}

/** The rows and candidates that are still unmatched, and the matches so far by row number. */
interface MatchState {
  rows: Set<ParsedRow>;
  candidates: Set<Candidate>;
  matches: Map<number, RowMatch>;
}

/** A row with a new code cannot be a record that has another code. */
function isAvailable(state: MatchState, row: ParsedRow, candidate: Candidate): boolean {
  return state.candidates.has(candidate) && (row.codeKey === null || candidate.codeKey === null);
}

/** Records the match if there is exactly one candidate. Several are ambiguous for a row with no code. */
function resolveRow(state: MatchState, row: ParsedRow, candidates: readonly Candidate[]): void {
  const [candidate] = candidates;
  if (!candidate) return;
  if (candidates.length === 1) {
    state.matches.set(row.rowNumber, { type: 'identity', id: candidate.id });
    state.candidates.delete(candidate);
  } else if (row.codeKey === null) {
    state.matches.set(row.rowNumber, { type: 'ambiguous' });
  }
  state.rows.delete(row);
}

async function matchExactly(
  state: MatchState,
  listIdentities: (candidate: Candidate) => Identity[],
): Promise<void> {
  const findByKey = await createIndex(state.candidates, (candidate) =>
    listIdentities(candidate).map(formatIdentityKey),
  );
  // Rows and records without a code have only their identity, so they pair up first.
  const rows = [...state.rows];
  const orderedRows = [...rows.filter((row) => !row.codeKey), ...rows.filter((row) => row.codeKey)];
  await forEachYielding(orderedRows, (row) => {
    const candidates = findByKey(formatIdentityKey(row.identity))
      .slice(0, MAX_GROUP_SIZE)
      .filter((candidate) => isAvailable(state, row, candidate));
    const codelessCandidates = candidates.filter(({ codeKey }) => codeKey === null);
    resolveRow(state, row, codelessCandidates.length > 0 ? codelessCandidates : candidates);
  });
}

async function matchProbably(
  state: MatchState,
  isNameUnique: (name: string) => boolean,
): Promise<void> {
  const formatDetailKey = (identity: Identity): string =>
    formatIdentityKey({ ...identity, pin: null });
  const findByName = await createIndex(state.candidates, ({ identity }) => [identity.name]);
  const findByDetail = await createIndex(state.candidates, ({ identity }) => [
    formatDetailKey(identity),
  ]);
  const findAppEntries = await createIndex(state.candidates, ({ appEntry }) =>
    appEntry ? [appEntry.identity.name] : [],
  );

  const proposals: { row: ParsedRow; candidates: Candidate[] }[] = [];
  await forEachYielding(state.rows, (row) => {
    const { name } = row.identity;
    const groups = [
      findByName(name),
      findByDetail(formatDetailKey(row.identity)),
      findAppEntries(name),
    ];
    const candidates = [...new Set(groups.filter(({ length }) => length <= MAX_GROUP_SIZE).flat())]
      .filter((candidate) => isAvailable(state, row, candidate))
      .filter((candidate) => isProbableMatch(row, candidate, isNameUnique(name)));
    if (candidates.length > 0) proposals.push({ row, candidates });
  });

  // A record that several rows resemble is matched to none of them.
  const findProposals = await createIndex(proposals, ({ candidates }) =>
    candidates.map(({ id }) => id),
  );
  await forEachYielding(proposals, ({ row, candidates }) => {
    const isContested = candidates.some(({ id }) => findProposals(id).length > 1);
    if (!isContested) resolveRow(state, row, candidates);
  });
}

/** A stored record. Folding its text is deferred, because most records match by code or not at all. */
export interface StoredRecord {
  codeKey: string | null;
  createCandidate(): Candidate;
}

/** Returns the matches by row number: by code, then by exact identity, then by probable identity. */
export async function matchRows(
  rows: readonly ParsedRow[],
  storedPages: AsyncIterable<StoredRecord[]>,
): Promise<Map<number, RowMatch>> {
  const state: MatchState = { rows: new Set(rows), candidates: new Set(), matches: new Map() };
  const findRowsByCode = await createIndex(rows, ({ codeKey }) => (codeKey ? [codeKey] : []));
  const findRowsByName = await createIndex(rows, ({ identity }) => [identity.name]);
  const hasCodelessRows = rows.some(({ codeKey }) => codeKey === null);

  for await (const page of storedPages) {
    for (const { codeKey, createCandidate } of page) {
      const [row] = codeKey === null ? [] : findRowsByCode(codeKey);
      if (row) {
        state.matches.set(row.rowNumber, { type: 'code' });
        state.rows.delete(row);
      } else if (codeKey === null || hasCodelessRows) {
        const candidate = createCandidate();
        const identities = [candidate.identity, ...candidate.laterIdentities];
        if (identities.some(({ name }) => findRowsByName(name).length > 0))
          state.candidates.add(candidate);
      }
    }
  }
  if (state.candidates.size === 0) return state.matches;

  const findCandidatesByName = await createIndex(state.candidates, ({ identity }) => [
    identity.name,
  ]);
  await matchExactly(state, ({ identity }) => [identity]);
  await matchExactly(state, ({ laterIdentities }) => laterIdentities);
  await matchProbably(
    state,
    (name) => findRowsByName(name).length === 1 && findCandidatesByName(name).length === 1,
  );
  return state.matches;
}
