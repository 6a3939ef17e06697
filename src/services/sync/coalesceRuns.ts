/**
 * Wraps a job so that it never overlaps itself. A call settles after a run that began no earlier
 * than the call, and all calls made during one run share the next.
 */
export function coalesceRuns(job: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  const begin = (): Promise<void> => {
    next = null;
    return job();
  };
  return () => (next ??= last = last.then(begin, begin));
}
