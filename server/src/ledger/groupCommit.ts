// Writes that wait for the same team's lock share a transaction, and so its statements and its commit.
import { Problem } from '../../../src/domain/problems';
import type { TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';
import { runTeamTransaction, openLedger, type Ledger, type Mark } from './ledger';
import { runSaveStatement, takeSaveStatement, type SaveStatement } from './save';

/** Bounds a transaction's memory and its time under the lock. A larger request runs alone. */
const MAX_GROUP_BYTES = 512 * 1024;
/** A group is saved in chunks, one statement for about this many bytes of requests. */
export const CHUNK_BYTES = 64 * 1024;

export interface LedgerWrite<T> {
  /** Runs concurrently with the other preloads of the group. It must not throw a `Problem`. */
  preload(ledger: Ledger): Promise<unknown>;
  /** Runs in arrival order. The ledger's tables have the changes of the group's earlier writes. */
  apply(ledger: Ledger): Promise<T>;
}

interface WriteRequest<T> extends TeamCaller {
  /** The size of the request's body. */
  byteCount: number;
  /** Called once the group has a connection, so that a long queue holds no validated copies. */
  createWrite(): LedgerWrite<T>;
}

/**
 * Resolves once the write is committed. A `Problem` from `apply` rolls back and rejects only its own
 * write; any other error does so for the whole group.
 */
export type CommitGrouped = <T>(request: WriteRequest<T>) => Promise<{ result: T; mark: Mark }>;

type SizedWrite = LedgerWrite<unknown> & { byteCount: number };

function createSizedWrite(request: WriteRequest<unknown>): SizedWrite {
  return { ...request.createWrite(), byteCount: request.byteCount };
}

function sumBytes(items: readonly { byteCount: number }[]): number {
  return items.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

class WriteGroup {
  /** `outcomes` has each write's result or `Problem`, in the order of `add`. */
  readonly committed: Promise<{ outcomes: unknown[]; mark: Mark }>;
  private readonly requests: WriteRequest<unknown>[] = [];
  private writes: SizedWrite[] | undefined;

  /** `onClose` is called when the group has the lock or has failed. `add` must not be called after it. */
  constructor(db: Database, teamId: string, onClose: () => void) {
    this.committed = runTeamTransaction(db, teamId, async (tx) => {
      this.writes = this.requests.map(createSizedWrite);
      const ledger = await openLedger(tx, teamId);
      onClose();
      const outcomes = await runWrites(ledger, this.writes);
      return { outcomes, mark: ledger.head };
    }).finally(onClose);
  }

  canAdd({ userId, byteCount }: WriteRequest<unknown>): boolean {
    const totalBytes = sumBytes(this.requests) + byteCount;
    // A write may query its member's records through `ledger.tx`, which sees no unsaved change.
    return totalBytes <= MAX_GROUP_BYTES && this.requests.every((other) => other.userId !== userId);
  }

  /** Returns the index of the request's outcome. */
  add(request: WriteRequest<unknown>): number {
    this.writes?.push(createSizedWrite(request));
    return this.requests.push(request) - 1;
  }
}

/** Splits `writes` into consecutive chunks. Each but the last has at least `CHUNK_BYTES`. */
function* splitIntoChunks(writes: readonly SizedWrite[]): Generator<SizedWrite[]> {
  let chunk: SizedWrite[] = [];
  for (const write of writes) {
    chunk.push(write);
    if (sumBytes(chunk) < CHUNK_BYTES) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length > 0) yield chunk;
}

/** Applies and saves `writes`. Returns each one's result or `Problem`. */
async function runWrites(ledger: Ledger, writes: readonly SizedWrite[]): Promise<unknown[]> {
  const outcomes: unknown[] = [];

  async function applyChunk(chunk: readonly SizedWrite[]): Promise<SaveStatement> {
    for (const write of chunk) {
      try {
        outcomes.push(await ledger.attempt(() => write.apply(ledger)));
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        outcomes.push(error);
      }
    }
    return takeSaveStatement(ledger);
  }

  await Promise.all(writes.map((write) => write.preload(ledger)));
  // PostgreSQL saves one chunk while Node.js applies the next. The connection runs its statements in
  // order, so a read by the next chunk sees the saved rows.
  let statement: SaveStatement = null;
  for (const chunk of splitIntoChunks(writes))
    [, statement] = await Promise.all([runSaveStatement(ledger, statement), applyChunk(chunk)]);
  await runSaveStatement(ledger, statement);
  return outcomes;
}

export function createGroupCommitter(db: Database): CommitGrouped {
  /** Each team's newest group, until it is closed. */
  const openGroups = new Map<string, WriteGroup>();

  function openGroup(teamId: string): WriteGroup {
    const group = new WriteGroup(db, teamId, () => {
      if (openGroups.get(teamId) === group) openGroups.delete(teamId);
    });
    openGroups.set(teamId, group);
    return group;
  }

  return async <T>(request: WriteRequest<T>) => {
    let group = openGroups.get(request.teamId);
    if (!group?.canAdd(request)) group = openGroup(request.teamId);
    const index = group.add(request);
    const { outcomes, mark } = await group.committed;
    if (outcomes[index] instanceof Problem) throw outcomes[index];
    return { result: outcomes[index] as T, mark };
  };
}
