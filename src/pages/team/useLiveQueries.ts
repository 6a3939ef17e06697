import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { MemberDayKey } from '../../api/activityCalls';
import { SECOND } from '../../domain/clock';
import { toInstant, type Instant } from '../../domain/days';
import type { MemberDay } from '../../domain/memberDay';
import type { TeamOverview } from '../../domain/teamOverview';
import { useBook } from '../../hooks/contexts';
import { useInFront } from '../../hooks/useInFront';
import { useGetMemberDayQuery, useGetTeamOverviewQuery } from '../../redux/activityQueries';

const POLLING_INTERVAL_MS = 5 * SECOND;

/** A server read that is polled while its screen is in view. */
export interface LiveQuery<Data> {
  /** The latest successful response. It is retained when a later request fails. */
  data: Data | undefined;
  updatedAt: Instant | undefined;
  /** Set from a failed request until the next successful one. */
  errorMessage: string | undefined;
  refetch(): void;
}

interface QueryResult<Data> {
  currentData?: Data;
  fulfilledTimeStamp?: number;
  error?: { message?: string };
  refetch(): unknown;
}

/** Returns 0, which disables polling, if the screen is covered or the app is in the background. */
function usePollingInterval(): number {
  const isFocused = useIsFocused();
  const isForeground = useInFront();
  return isFocused && isForeground ? POLLING_INTERVAL_MS : 0;
}

/** Converts `result`, and refetches it as soon as polling resumes. */
function useLiveQuery<Data>(result: QueryResult<Data>, pollingInterval: number): LiveQuery<Data> {
  const { currentData, fulfilledTimeStamp, error } = result;
  const refetch = (): void => void result.refetch();
  const handlePollingStart = useEffectEvent(refetch);
  useEffect(() => {
    if (pollingInterval > 0) handlePollingStart();
  }, [pollingInterval]);

  return {
    data: currentData,
    updatedAt: fulfilledTimeStamp === undefined ? undefined : toInstant(fulfilledTimeStamp),
    errorMessage: error?.message,
    refetch,
  };
}

// Polling detects a changed reporting line before the periodic pull does. Both hooks then start a
// pull, which triggers `useAccessRevocation`.

export function useTeamOverview(): LiveQuery<TeamOverview> {
  const { sync } = useBook();
  const pollingInterval = usePollingInterval();
  const result = useGetTeamOverviewQuery(undefined, { pollingInterval });
  const memberIdsKey = result.currentData?.items.map(({ userId }) => userId).join();
  useEffect(() => {
    if (memberIdsKey !== undefined) void sync.run();
  }, [memberIdsKey, sync]);
  return useLiveQuery<TeamOverview>(result, pollingInterval);
}

/** `data` is null if the user has no access to the member. */
export function useMemberDay(key: MemberDayKey): LiveQuery<MemberDay | null> {
  const { sync } = useBook();
  const pollingInterval = usePollingInterval();
  const result = useGetMemberDayQuery(key, { pollingInterval });
  const isNotFound = result.currentData === null;
  useEffect(() => {
    if (isNotFound) void sync.run();
  }, [isNotFound, sync]);
  return useLiveQuery<MemberDay | null>(result, pollingInterval);
}
