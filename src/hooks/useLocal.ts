import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import type { Query } from '../services/store/queryCache';
import { coalesceRuns } from '../services/sync/coalesceRuns';
import { useBook } from './contexts';
import { useLatestRef } from './useLatestRef';

/**
 * Returns the result of `query(sql, ...args)` on the local database, and runs it again after each
 * write to a table that it read. In a screen that is not focused, that run waits for the focus.
 * The value is undefined until the first result, unless that is cached, and keeps the previous result
 * during a run. It must not be mutated.
 * `query` must be the same function on every render, and `args` must be JSON values.
 */
export function useLocal<Args extends unknown[], T>(
  query: Query<Args, T>,
  ...args: Args
): T | undefined {
  const { db, queryCache } = useBook();
  const navigation = use(NavigationContext);
  const [result, setResult] = useState<{ value: T } | { error: unknown } | undefined>(() =>
    queryCache.peek(query, args),
  );
  const argsRef = useLatestRef(args);
  const argsKey = JSON.stringify(args);

  const [previousArgsKey, setPreviousArgsKey] = useState(argsKey);
  if (argsKey !== previousArgsKey) {
    setPreviousArgsKey(argsKey);
    setResult(queryCache.peek(query, args) ?? result);
  }

  useEffect(() => {
    let isActive = true;
    let isStale = false;
    const readTables = new Set<string>();
    const refreshResult = coalesceRuns(async () => {
      if (!isActive) return;
      isStale = false;
      const nextResult = await queryCache
        .read(query, () => argsRef.current, readTables)
        .catch((error: unknown) => ({ error }));
      if (isActive) setResult(nextResult);
    });
    void refreshResult();

    const removeWriteListener = db.onWrite((writtenTables) => {
      if (![...writtenTables].some((table) => readTables.has(table))) return;
      if (navigation?.isFocused() === false) isStale = true;
      else void refreshResult();
    });
    const removeFocusListener = navigation?.addListener('focus', () => {
      if (isStale) void refreshResult();
    });
    return () => {
      isActive = false;
      removeWriteListener();
      removeFocusListener?.();
    };
  }, [db, queryCache, navigation, query, argsRef, argsKey]);

  if (result && 'error' in result) throw result.error;
  return result?.value;
}
