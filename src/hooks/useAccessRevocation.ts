import { useEffect } from 'react';
import { useStore } from 'react-redux';
import type { StoreState } from '../redux/createAppStore';
import { purgeRevokedData } from '../redux/purgeRevokedData';
import { useStoreState } from '../redux/storeHooks';
import { readAccessScope } from '../services/accessScope';
import { useBook } from './contexts';
import { useLocal } from './useLocal';

/** Runs `purgeRevokedData` at startup, after each sync, and as soon as a pull changes the scope. */
export function useAccessRevocation(): void {
  const book = useBook();
  const store = useStore<StoreState>();
  const syncedAt = useStoreState(({ sync }) => sync.status.syncedAt);
  const scopeKey = useLocal(readAccessScope, book.userId)?.join();
  useEffect(() => {
    // The scope is empty until the first pull has delivered the user's own member record.
    if (scopeKey) purgeRevokedData(book, store).catch(console.warn);
  }, [scopeKey, syncedAt, book, store]);
}
