type Queue = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs pieces of work one after another, whether or not the last one failed. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => (last = last.then(work, work));
}
