import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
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
import type { CommitGrouped, LedgerWrite } from '../ledger/groupCommit';
import { writeTeam, type Mark } from '../ledger/ledger';
import {
  applyOperation,
  lockingFor,
  openBatch,
  preloadOperations,
  type CheckedOperation,
  type Delivery,
} from './batches';
import { OPERATION_KINDS } from './handlers';
import { markText, readMark } from './marks';
import type { Batch } from './operationContext';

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

function checkSteps({ operations }: Push): Step[] {
  return operations.map((one) => ({ id: one.id, after: one.after, checked: checkOperation(one) }));
}

interface Progress {
  /** The results of the push so far, in order. */
  result: OperationResult[];
  mark: Mark;
}

async function applyStep(
  batch: Batch,
  delivery: Delivery,
  { id, after, checked }: Step,
  failedIds: ReadonlySet<string>,
): Promise<OperationResult> {
  if (await batch.ledger.operations.one({ userId: delivery.userId, id }))
    return { id, status: 200 };
  if (after?.some((earlierId) => failedIds.has(earlierId))) return { id, status: HELD_STATUS };
  if (checked instanceof Problem) return { id, ...refusalOf(checked, delivery.language) };
  try {
    await applyOperation(batch, delivery, checked);
    return { id, status: 200 };
  } catch (error) {
    if (error instanceof Problem) return { id, ...refusalOf(error, delivery.language) };
    throw error;
  }
}

interface PushRequest {
  delivery: Delivery;
  push: Push;
  byteCount: number;
  log: FastifyBaseLogger;
}

/** Returns the write that applies `steps`. A `Problem` fails only its own step; any other error throws. */
function createWrite(
  { delivery, push }: PushRequest,
  steps: readonly Step[],
  earlier: readonly OperationResult[],
): LedgerWrite<OperationResult[]> {
  const { userId } = delivery;
  const operations = steps.flatMap(({ checked }) => (checked instanceof Problem ? [] : [checked]));
  const mark = push.mark ? readMark(push.mark) : null;
  return {
    preload: (ledger) =>
      Promise.all([
        ledger.marks.preload(mark ? [mark] : []),
        ledger.operations.preload(steps.map(({ id }) => ({ userId, id }))),
        preloadOperations(ledger, userId, operations),
      ]),

    async apply(ledger) {
      if (mark && !(await ledger.marks.one(mark))) throw new Problem('history_changed');
      const batch = await openBatch(ledger, delivery);
      const results = [...earlier];
      const failedIds = new Set(earlier.filter(({ status }) => status !== 200).map(({ id }) => id));
      for (const step of steps) {
        const result = await applyStep(batch, delivery, step, failedIds);
        results.push(result);
        if (result.status !== 200) failedIds.add(step.id);
      }
      await recalculateDistances(batch);
      return results;
    },
  };
}

const isFault = (error: unknown): boolean =>
  !(error instanceof Problem || error instanceof DatabaseUnavailable);

/** Applies a backlog in order, and gives each operation its own result. */
export async function pushBacklog(
  db: Database,
  commitGrouped: CommitGrouped,
  request: PushRequest,
): Promise<PushAnswer> {
  const { delivery, push, byteCount, log } = request;
  const { teamId, userId } = delivery;
  const { lock } = lockingFor(push.operations);

  function applyAlone(steps: Step[], earlier: OperationResult[]): Promise<Progress> {
    const { preload, apply } = createWrite(request, steps, earlier);
    return writeTeam(db, teamId, (ledger) => preload(ledger).then(() => apply(ledger)), { lock });
  }

  // A fault undoes the whole transaction. Halving finds the operation behind it and saves the others.
  async function applyAroundFaults(steps: Step[], earlier: OperationResult[]): Promise<Progress> {
    try {
      return await applyAlone(steps, earlier);
    } catch (error) {
      if (!isFault(error)) throw error;
      if (steps.length > 1) {
        const half = Math.ceil(steps.length / 2);
        const { result } = await applyAroundFaults(steps.slice(0, half), earlier);
        return applyAroundFaults(steps.slice(half), result);
      }
      logFault(log, error, `operation ${steps[0]?.id}`);
      const given = steps.map((step) => ({ ...step, checked: new Problem('server_error') }));
      return applyAlone(given, earlier);
    }
  }

  async function applyInGroup(): Promise<Progress> {
    try {
      const createGroupedWrite = () => createWrite(request, checkSteps(push), []);
      return await commitGrouped({ teamId, userId, byteCount, createWrite: createGroupedWrite });
    } catch (error) {
      if (!isFault(error)) throw error;
      // The fault may be that of another push in the group.
      return applyAroundFaults(checkSteps(push), []);
    }
  }

  const { result, mark } = await (lock ? applyInGroup() : applyAroundFaults(checkSteps(push), []));
  return { results: result, mark: markText(mark) };
}
