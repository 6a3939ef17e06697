import pLimit from 'p-limit';
import Tinypool from 'tinypool';
import { SECOND } from '../../../src/domain/clock';
import { Problem } from '../../../src/domain/problems';
import type { ParserTasks, TaskResponse } from './parser/worker';

export interface ParserPool extends ParserTasks {
  close(): Promise<void>;
}

const MAX_HEAP_MB = 384;
/** A worker with a larger heap exits after its task, which frees its memory before rows are written. */
const RECYCLE_HEAP_BYTES = 96 * 2 ** 20;
/** Tinypool's error for a process that aborted, as it does at `MAX_HEAP_MB`. It has no code. */
const WORKER_EXIT_MESSAGE = 'Worker exited unexpectedly';

/**
 * Runs the parser's tasks one at a time in a child process. A worker thread would not do: one large
 * allocation past its heap limit aborts the whole server.
 */
export function createParserPool(
  workerUrl: string,
  onIdleError: (error: unknown) => void,
): ParserPool {
  const pool = new Tinypool({
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`, '--max-semi-space-size=8'],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 30 * SECOND,
    maxMemoryLimitBeforeRecycle: RECYCLE_HEAP_BYTES,
  });
  pool.on('error', onIdleError);
  // After a worker aborts, the pool starts another only for a new task, not for a queued one.
  const limitConcurrency = pLimit(1);

  async function runTask<Result>(taskName: keyof ParserTasks, input: unknown): Promise<Result> {
    const response: TaskResponse = await limitConcurrency(() =>
      pool.run({ taskName, input }, { filename: workerUrl }),
    ).catch((error: Error) => {
      throw error.message === WORKER_EXIT_MESSAGE ? new Problem('import_too_many_cells') : error;
    });
    if ('problem' in response) throw new Problem(response.problem.code, response.problem.values);
    return response.result as Result;
  }

  return {
    inspectFile: (input) => runTask('inspectFile', input),
    parseFile: (input) => runTask('parseFile', input),
    planImport: (input) => runTask('planImport', input),
    createProblemFile: (input) => runTask('createProblemFile', input),
    close: () => pool.destroy(),
  };
}
