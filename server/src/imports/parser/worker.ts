// The entry point of the child process that parses import files and matches their rows.
import { Problem } from '../../../../src/domain/problems';
import { createProblemFile } from './createProblemFile';
import { inspectFile } from './inspectFile';
import { parseFile } from './parseFile';
import { planImport } from './planImport';

const TASKS = { inspectFile, parseFile, planImport, createProblemFile };
export type ParserTasks = typeof TASKS;

/** A `Problem` is returned as data, because a thrown error loses its class between processes. */
export type TaskResponse = { result: unknown } | { problem: Pick<Problem, 'code' | 'values'> };

export default async function runTask(request: {
  taskName: keyof ParserTasks;
  input: never;
}): Promise<TaskResponse> {
  try {
    return { result: await TASKS[request.taskName](request.input) };
  } catch (error) {
    if (error instanceof Problem) return { problem: { code: error.code, values: error.values } };
    throw error;
  }
}
