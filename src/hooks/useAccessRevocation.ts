import { useEffect } from 'react';
import { purgeRevokedData } from '../redux/purgeRevokedData';
import { useStoreDispatch } from '../redux/storeHooks';
import { readAccessScope } from '../services/accessScope';
import { useBook } from './contexts';
import { useLocal } from './useLocal';

/** Runs `purgeRevokedData` at startup, and whenever a pull changes the user's access scope. */
export function useAccessRevocation(): void {
  const book = useBook();
  const dispatch = useStoreDispatch();
  const scopeKey = useLocal(readAccessScope, book.userId)?.join();
  useEffect(() => {
    if (scopeKey !== undefined) purgeRevokedData(book, dispatch).catch(console.warn);
  }, [scopeKey, book, dispatch]);
}
