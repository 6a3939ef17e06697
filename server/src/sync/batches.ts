import { getEarlierInstant, type Instant } from '../../../src/domain/days';
import { clockFlags } from '../../../src/domain/flags';
import type { Language } from '../../../src/domain/languages';
import type { CheckedRecords, Operation, OperationKind } from '../../../src/domain/operations';
import { Problem } from '../../../src/domain/problems';
import type { TeamCaller } from '../accounts/callers';
import type { Rows } from '../database/tables';
import type { Ledger } from '../ledger/ledger';
import { AccessScope } from '../teams/access';
import { loadMemberZone } from '../teams/details';
import { loadActiveMember } from '../teams/roles';
import { getWrittenCollection, HANDLERS } from './handlers';
import type { Batch, PreloadScope } from './operationContext';

/** Who sent a push, in which language, and when by both clocks. */
export interface Delivery extends TeamCaller {
  now: Instant;
  deviceTime?: Instant;
  language: Language;
}

export interface CheckedOperation<K extends OperationKind = OperationKind> extends Partial<
  Pick<Operation, 'id' | 'at' | 'ranBackMs' | 'replay'>
> {
  kind: K;
  record: CheckedRecords[K];
}

type Written = Pick<Rows['operations'], 'collection' | 'recordId'> | { kept: number };

/** Pings alone seldom change the feed, so they first try to do without the team's lock. */
export function lockingFor(operations: readonly { kind: string }[]): { lock: boolean } {
  return { lock: operations.some(({ kind }) => kind !== 'pings') };
}

async function preloadKind<K extends OperationKind>(
  kind: K,
  operations: readonly CheckedOperation[],
  scope: PreloadScope,
): Promise<void> {
  const ofKind = operations.filter((one): one is CheckedOperation<K> => one.kind === kind);
  await HANDLERS[kind].preload?.(
    ofKind.map(({ record }) => record),
    scope,
  );
}

/** Reads what `operations` of the member `userId` will need, in as few statements as possible. */
export async function preloadOperations(
  ledger: Ledger,
  userId: string,
  operations: readonly CheckedOperation[],
): Promise<void> {
  const scope = { ledger, sender: { id: userId } };
  const kinds = new Set(operations.map(({ kind }) => kind));
  await Promise.all([
    loadMemberZone(ledger, userId),
    ...[...kinds].map((kind) => preloadKind(kind, operations, scope)),
  ]);
}

export async function openBatch(ledger: Ledger, delivery: Delivery): Promise<Batch> {
  const sender = await loadActiveMember(ledger, delivery.userId);
  const zone = await loadMemberZone(ledger, sender.id);
  if (zone === null) throw new Problem('no_team');
  const accessScope = new AccessScope(ledger.tx, delivery);
  const { now, language } = delivery;
  return { ledger, sender, zone, accessScope, now, language, movedDays: new Set() };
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
      at: getEarlierInstant(at ?? now, now),
      replay,
      clockFlags: (recordedAt) => clockFlags({ recordedAt, ...clocks }),
      ...batch,
    });
    // Pings are known by their own times, so their operations need not be remembered.
    if ('kept' in receipt) return receipt;
    const written = { collection: getWrittenCollection(kind), recordId: receipt.id };
    if (id) ledger.operations.put({ userId: sender.id, id, ...written, receivedAt: now });
    return written;
  });
}
