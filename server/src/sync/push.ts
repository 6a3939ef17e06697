import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import type { Collection } from '../../../src/domain/feed';
import { isRemoval } from '../../../src/domain/fields';
import {
  HELD_STATUS,
  INPUT_SCHEMAS,
  type Operation,
  type OperationResult,
  type Push,
  type PushAnswer,
} from '../../../src/domain/operations';
import { Problem } from '../../../src/domain/problems';
import { recalculateDistances } from '../attendance/travel';
import { DatabaseUnavailable } from '../database/connect';
import type { Database } from '../database/tables';
import { logFault, refusalOf } from '../http/refusals';
import { check } from '../http/validation';
import { writeTeam, type Mark } from '../ledger/ledger';
import { changesOf } from '../ledger/records';
import type { Sheets } from '../ledger/sheet';
import {
  applyOperation,
  lockingFor,
  openBatch,
  type CheckedOperation,
  type Delivery,
} from './batches';
import { OPERATION_KINDS } from './handlers';
import { markText, requireKnownMark } from './marks';
import type { Batch } from './work';

const kindSchema = z.enum(OPERATION_KINDS);

interface Step extends Pick<Operation, 'id' | 'after'> {
  checked: CheckedOperation | Problem;
}

function checkOperation(operation: Operation): Step['checked'] {
  const kind = check(kindSchema, operation.kind, 'kind');
  if ('error' in kind) return kind.error;
  const schema = INPUT_SCHEMAS[kind.value];
  const record = check<CheckedOperation['record']>(schema, operation.record, 'record');
  if ('error' in record) return record.error;
  return { ...operation, kind: kind.value, record: record.value };
}

interface Progress {
  /** The results of the push so far, in order. */
  result: OperationResult[];
  mark: Mark;
}

/** Applies the steps in one transaction. A refusal costs only its own step; a fault throws. */
function applySteps(
  db: Database,
  delivery: Delivery,
  steps: readonly Step[],
  earlier: readonly OperationResult[],
): Promise<Progress> {
  const { teamId, userId } = delivery;
  const operations = steps.flatMap(({ checked }) => (checked instanceof Problem ? [] : [checked]));

  async function judge(
    batch: Batch,
    { id, after, checked }: Step,
    failed: ReadonlySet<string>,
  ): Promise<OperationResult> {
    if (await batch.ledger.operations.one({ userId, id })) return { id, status: 200 };
    if (after?.some((one) => failed.has(one))) return { id, status: HELD_STATUS };
    if (checked instanceof Problem) return { id, ...refusalOf(checked) };
    try {
      await applyOperation(batch, delivery, checked);
      return { id, status: 200 };
    } catch (error) {
      if (error instanceof Problem) return { id, ...refusalOf(error) };
      throw error;
    }
  }

  return writeTeam(
    db,
    teamId,
    async (ledger) => {
      const batch = await openBatch(ledger, delivery, operations);
      await ledger.operations.preload(steps.map(({ id }) => ({ userId, id })));
      const results = [...earlier];
      const failed = new Set(earlier.filter(({ status }) => status !== 200).map(({ id }) => id));
      for (const step of steps) {
        const result = await judge(batch, step, failed);
        results.push(result);
        if (result.status !== 200) failed.add(step.id);
      }
      await recalculateDistances(batch);
      return results;
    },
    lockingFor(operations),
  );
}

/** Applies a backlog in order, and gives each operation its own result. */
export async function pushBacklog(
  db: Database,
  delivery: Delivery,
  push: Push,
  log: FastifyBaseLogger,
): Promise<PushAnswer> {
  if (push.mark) await requireKnownMark(db, delivery.teamId, push.mark);

  // A fault undoes the whole transaction. Halving finds the operation behind it and saves the others.
  async function applyAroundFaults(steps: Step[], earlier: OperationResult[]): Promise<Progress> {
    try {
      return await applySteps(db, delivery, steps, earlier);
    } catch (error) {
      if (error instanceof Problem || error instanceof DatabaseUnavailable) throw error;
      if (steps.length > 1) {
        const half = Math.ceil(steps.length / 2);
        const { result } = await applyAroundFaults(steps.slice(0, half), earlier);
        return applyAroundFaults(steps.slice(half), result);
      }
      logFault(log, error, `operation ${steps[0]?.id}`);
      const given = steps.map((step) => ({ ...step, checked: new Problem('server_error') }));
      return applySteps(db, delivery, given, earlier);
    }
  }

  const { result, mark } = await applyAroundFaults(
    push.operations.map((one) => ({ id: one.id, after: one.after, checked: checkOperation(one) })),
    [],
  );
  return { results: result, mark: markText(mark) };
}

/** Returns the stored record, a tombstone if no row has `id`, or null if the sender may not see it. */
async function loadVisibleRecord<C extends Collection>(
  { ledger, sender, sight }: Batch,
  collection: C,
  id: string,
): Promise<object | null> {
  const tables: Sheets = ledger;
  const row = await tables[collection].one({ id } as object);
  const ownerId = row && 'userId' in row ? row.userId : sender.id;
  if (ownerId !== sender.id && !(await sight.memberIds()).has(ownerId)) return null;
  const [record] = await changesOf(ledger, collection, row ? [row] : []);
  return record ?? { id, deleted: true };
}

/** Applies `operation` unless its id is already stored, and returns the record's current state. */
export async function pushRecord(
  db: Database,
  delivery: Delivery,
  operation: CheckedOperation,
): Promise<object> {
  const { teamId, userId } = delivery;
  const { result } = await writeTeam(
    db,
    teamId,
    async (ledger) => {
      const batch = await openBatch(ledger, delivery, [operation]);
      const duplicate = operation.id && (await ledger.operations.one({ userId, id: operation.id }));
      const written = duplicate || (await applyOperation(batch, delivery, operation));
      await recalculateDistances(batch);
      if ('kept' in written) return written;
      if (written.collection === 'flags') return {};

      const record = await loadVisibleRecord(batch, written.collection, written.recordId);
      if (record) return record;
      // Deleting an inaccessible id gets the same response as deleting an unknown id.
      if (isRemoval(operation.record)) return { id: written.recordId, deleted: true };
      // A duplicate may come from a manager who has since lost access to the record.
      throw new Problem('not_found', { field: 'id' });
    },
    lockingFor([operation]),
  );
  return result;
}
