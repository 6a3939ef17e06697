// Writes that wait for the same team's lock share a transaction, and so its statements and its commit.
import { Problem } from '../../../src/domain/problems';
import type { TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';
import { inTeamsTurn, openLedger, saveLedger, type Ledger, type Mark } from './ledger';

/** Bounds a transaction's memory and its time under the lock. A larger request runs alone. */
const MAX_GROUP_BYTES = 256 * 1024;

export interface LedgerWrite<T> {
  /** Runs concurrently with the other preloads of the group. It must not throw a `Problem`. */
  preload(ledger: Ledger): Promise<unknown>;
  /** Runs in arrival order. The ledger's sheets have the changes of the group's earlier writes. */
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

class WriteGroup {
  /** `outcomes` has each write's result or `Problem`, in the order of `add`. */
  readonly committed: Promise<{ outcomes: unknown[]; mark: Mark }>;
  private readonly requests: WriteRequest<unknown>[] = [];
  private writes: LedgerWrite<unknown>[] | undefined;

  /** `onClose` is called when the group has the lock or has failed. `add` must not be called after it. */
  constructor(db: Database, teamId: string, onClose: () => void) {
    this.committed = inTeamsTurn(db, teamId, async (tx) => {
      this.writes = this.requests.map((request) => request.createWrite());
      const ledger = await openLedger(tx, teamId);
      onClose();
      return { outcomes: await applyWrites(ledger, this.writes), mark: await saveLedger(ledger) };
    }).finally(onClose);
  }

  canAdd({ userId, byteCount }: WriteRequest<unknown>): boolean {
    const totalBytes = this.requests.reduce((sum, other) => sum + other.byteCount, byteCount);
    // A write may query its member's records through `ledger.tx`, which sees no unsaved change.
    return totalBytes <= MAX_GROUP_BYTES && this.requests.every((other) => other.userId !== userId);
  }

  /** Returns the index of the request's outcome. */
  add(request: WriteRequest<unknown>): number {
    this.writes?.push(request.createWrite());
    return this.requests.push(request) - 1;
  }
}

async function applyWrites(ledger: Ledger, writes: LedgerWrite<unknown>[]): Promise<unknown[]> {
  await Promise.all(writes.map((write) => write.preload(ledger)));
  const outcomes: unknown[] = [];
  for (const write of writes) {
    try {
      outcomes.push(await ledger.attempt(() => write.apply(ledger)));
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      outcomes.push(error);
    }
  }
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
