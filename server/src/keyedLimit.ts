import pLimit, { type LimitFunction } from 'p-limit';

type KeyedLimit = <T>(key: string, task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs at most `concurrency` tasks per key at a time, in arrival order. */
export function createKeyedLimit(concurrency: number): KeyedLimit {
  const queues = new Map<string, { limit: LimitFunction; taskCount: number }>();
  return async (key, task) => {
    const queue = queues.get(key) ?? { limit: pLimit(concurrency), taskCount: 0 };
    queues.set(key, queue);
    queue.taskCount++;
    try {
      return await queue.limit(task);
    } finally {
      if (--queue.taskCount === 0) queues.delete(key);
    }
  };
}
