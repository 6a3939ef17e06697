import type { Instant } from '../../../src/domain/days';
import { clockFlags } from '../../../src/domain/flags';
import type { CheckedRecords, Operation, OperationKind } from '../../../src/domain/operations';
import { Problem } from '../../../src/domain/problems';
import { zoneOf } from '../../../src/domain/teams';
import type { TeamCaller } from '../accounts/callers';
import type { Rows } from '../database/tables';
import type { Ledger } from '../ledger/ledger';
import { currentMember, Sight } from '../teams/access';
import { getWrittenCollection, HANDLERS } from './handlers';
import { notAfter, type Batch } from './work';

/** Who sent a push, and when by both clocks. */
export interface Delivery extends TeamCaller {
  now: Instant;
  deviceTime?: Instant;
}

export interface CheckedOperation<K extends OperationKind = OperationKind> extends Partial<
  Pick<Operation, 'id' | 'at' | 'ranBackMs' | 'replay'>
> {
  kind: K;
  record: CheckedRecords[K];
}

type Written = Pick<Rows['operations'], 'collection' | 'recordId'> | { kept: number };

/** Pings alone seldom change the feed, so they first try to do without the team's lock. */
export function lockingFor(operations: readonly CheckedOperation[]): { lock: boolean } {
  return { lock: operations.some(({ kind }) => kind !== 'pings') };
}

async function preload<K extends OperationKind>(
  kind: K,
  operations: readonly CheckedOperation[],
  batch: Batch,
): Promise<void> {
  const ofKind = operations.filter((one): one is CheckedOperation<K> => one.kind === kind);
  await HANDLERS[kind].preload?.(
    ofKind.map(({ record }) => record),
    batch,
  );
}

export async function openBatch(
  ledger: Ledger,
  delivery: Delivery,
  operations: readonly CheckedOperation[],
): Promise<Batch> {
  const sender = await currentMember(ledger, delivery.userId);
  const team = await ledger.teams.one({ id: ledger.teamId });
  if (!team) throw new Problem('no_team');
  const batch: Batch = {
    ledger,
    sender,
    zone: zoneOf(sender, team),
    sight: new Sight(ledger.tx, delivery),
    now: delivery.now,
    movedDays: new Set(),
  };
  for (const kind of new Set(operations.map((one) => one.kind)))
    await preload(kind, operations, batch);
  return batch;
}

/** Applies one operation and notes its id, or throws and changes nothing. */
export function applyOperation<K extends OperationKind>(
  batch: Batch,
  { now, deviceTime = now }: Delivery,
  { id, kind, record, at, ranBackMs, replay = false }: CheckedOperation<K>,
): Promise<Written> {
  const { ledger, sender } = batch;
  const clocks = { serverNow: Date.parse(now), deviceNow: Date.parse(deviceTime), ranBackMs };
  return ledger.attempt(async () => {
    const receipt = await HANDLERS[kind].apply(record, {
      ...batch,
      at: notAfter(now, at),
      replay,
      clockFlags: (recordedAt) => clockFlags({ ...clocks, recordedAt }),
    });
    // Pings are known by their own times, so their operations need not be remembered.
    if ('kept' in receipt) return receipt;
    const written = { collection: getWrittenCollection(kind), recordId: receipt.id };
    if (id) ledger.operations.put({ userId: sender.id, id, ...written, receivedAt: now });
    return written;
  });
}
