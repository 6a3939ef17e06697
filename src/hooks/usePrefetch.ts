import type { Query } from '../services/store/queryCache';
import { useBook } from './contexts';

type Prefetch = <Args extends unknown[]>(query: Query<Args, unknown>, ...args: Args) => void;

/** Returns a function that caches a query's result, so that `useLocal` has it in its first render. */
export function usePrefetch(): Prefetch {
  const { queryCache } = useBook();
  // `useLocal` repeats a failed query and reports its error.
  return (query, ...args) => void queryCache.read(query, () => args).catch(() => undefined);
}
