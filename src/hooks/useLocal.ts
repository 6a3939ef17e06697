import { useEffect, useEffectEvent, useState } from 'react';
import type { Reader } from '../services/store/database';
import { takingTurns } from '../services/sync/turns';
import { useBook } from './contexts';

/**
 * The answer of `read(sql, ...args)` from the local database, kept current as its tables change.
 * It is undefined until the first answer; after that the last answer stays while the next is read.
 * `read` must be the same function on every render, and `args` plain data.
 */
export function useLocal<Args extends unknown[], T>(
  read: (sql: Reader, ...args: Args) => Promise<T>,
  ...args: Args
): T | undefined {
  const { db } = useBook();
  const [answer, setAnswer] = useState<{ value: T } | { error: unknown }>();
  const readWithArgs = useEffectEvent((sql: Reader) => read(sql, ...args));
  const argsKey = JSON.stringify(args);

  useEffect(() => {
    let wanted = true;
    const tables = new Set<string>();
    const refresh = takingTurns(async () => {
      if (!wanted) return;
      const next = await db
        .read((sql) => readWithArgs(sql), tables)
        .then(
          (value) => ({ value }),
          (error: unknown) => ({ error }),
        );
      if (wanted) setAnswer(next);
    });
    void refresh();
    const stopListening = db.onWrite((written) => {
      if ([...written].some((table) => tables.has(table))) void refresh();
    });
    return () => {
      wanted = false;
      stopListening();
    };
  }, [db, read, argsKey]);

  if (answer && 'error' in answer) throw answer.error;
  return answer?.value;
}
