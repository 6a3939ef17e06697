import { Piscina } from 'piscina';
import { SECOND } from '../../../src/domain/clock';
import { Problem } from '../../../src/domain/problems';
import type { ParserTasks, TaskResponse } from './parser/worker';

export interface ParserPool extends ParserTasks {
  close(): Promise<void>;
}

/** Runs the parser's tasks in a worker thread, one at a time and with a bounded heap. */
export function createParserPool(workerUrl: string): ParserPool {
  const pool = new Piscina({
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10 * SECOND,
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 24 },
  });

  async function runTask<Result>(taskName: keyof ParserTasks, input: unknown): Promise<Result> {
    const response: TaskResponse = await pool
      .run({ taskName, input }, { filename: workerUrl })
      .catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
          ? new Problem('import_too_many_cells')
          : error;
      });
    if ('problem' in response) throw new Problem(response.problem.code, response.problem.values);
    return response.result as Result;
  }

  return {
    inspectFile: (input) => runTask('inspectFile', input),
    parseFile: (input) => runTask('parseFile', input),
    createProblemFile: (input) => runTask('createProblemFile', input),
    close: () => pool.destroy(),
  };
}
