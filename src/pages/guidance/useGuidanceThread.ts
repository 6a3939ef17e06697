import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { daysBetween, type Day, type Instant } from '../../domain/days';
import type { ThreadKey } from '../../domain/guidance';
import { LOCAL_HISTORY_DAYS } from '../../domain/limits';
import { useBook, useIdentity } from '../../hooks/contexts';
import { useInFront } from '../../hooks/useInFront';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { useRefetchAfterSync } from '../../hooks/useRefetchAfterSync';
import { useGetThreadQuery } from '../../redux/guidanceQueries';
import { isNotFoundError } from '../../redux/serverReads';
import { useStoreState } from '../../redux/storeHooks';
import { markCommentsRead, type CommentTarget } from '../../services/guidance/actions';
import { readThread, type ThreadComment } from '../../services/guidance/reads';

export interface ThreadSource extends ThreadKey {
  /** Omitted if the record is not available, as for a discarded visit. */
  record?: { userId: string; date: Day };
}

interface ThreadState {
  target: CommentTarget;
  comments: ThreadComment[];
  unreadIds: readonly string[];
  /** Whether the thread is read from the server and cannot be refreshed. */
  isStale: boolean;
  /** The request time of the server's latest response. */
  updatedAt: Instant | undefined;
  refetch(): void;
}

/**
 * Loads a thread, and marks its comments as read while its screen is visible. Returns null while
 * loading, and if the user can neither read nor start the thread.
 */
export function useGuidanceThread({ record, ...key }: ThreadSource): ThreadState | null {
  const book = useBook();
  const { user } = useIdentity();
  const today = useToday();
  const isFocused = useIsFocused();
  const isInForeground = useInFront();
  const isOffline = useStoreState(({ sync }) => sync.status.obstacle === 'offline');

  const isLocal =
    record?.userId === user.id && daysBetween(record.date, today) < LOCAL_HISTORY_DAYS;
  const { currentData: snapshot, error, refetch } = useGetThreadQuery(key, { skip: isLocal });
  useRefetchAfterSync(refetch, !isLocal && isFocused);
  const thread = useLocal(readThread, user.id, key, snapshot ?? null);

  const ownerId = record?.userId ?? snapshot?.items[0]?.userId;
  const hasAccess = ownerId !== undefined && !isNotFoundError(error);
  const isVisible = hasAccess && isFocused && isInForeground;
  // A string, so that the effect runs once per set of ids and not once per query result.
  const unreadIdList = thread?.unreadIds.join();
  useEffect(() => {
    if (isVisible && unreadIdList)
      markCommentsRead(book, unreadIdList.split(',')).catch(console.warn);
  }, [book, isVisible, unreadIdList]);

  if (!thread || !hasAccess) return null;
  if (ownerId === user.id && thread.comments.length === 0) return null;
  return {
    target: { ...key, ownerId },
    comments: thread.comments,
    unreadIds: thread.unreadIds,
    isStale: !isLocal && (error !== undefined || isOffline),
    updatedAt: snapshot?.requestedAt,
    refetch,
  };
}
