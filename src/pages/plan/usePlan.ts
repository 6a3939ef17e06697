import { skipToken } from '@reduxjs/toolkit/query/react';
import { getWeekRange } from '../../domain/calendar';
import { dayOf, daysBetween, type Day, type Instant } from '../../domain/days';
import * as field from '../../domain/fields';
import { LOCAL_HISTORY_DAYS } from '../../domain/limits';
import type { PlanKey } from '../../domain/plans';
import { zoneOf, type Member } from '../../domain/teams';
import { useIdentity } from '../../hooks/contexts';
import { useIsFocusedWhile } from '../../hooks/useIsFocusedWhile';
import { useLocal } from '../../hooks/useLocal';
import { useNow } from '../../hooks/useNow';
import { useRefetchAfterSync } from '../../hooks/useRefetchAfterSync';
import {
  isNotFoundError,
  usePlanSnapshotQuery,
  useVisitsInfiniteQuery,
} from '../../redux/serverReads';
import { useStoreState } from '../../redux/storeHooks';
import { readPlan, readSubordinates, type DayPlan } from '../../services/plans/reads';

export interface PlanState extends PlanKey {
  /** The plan owner's time zone. */
  timeZone: string;
  /** The current date in `timeZone`. */
  today: Day;
  subordinates: Member[];
  /** Undefined while loading. */
  dayPlan: DayPlan | undefined;
  isNotFound: boolean;
  /** Whether the server's part is missing, so that `dayPlan` has only the user's unsent edits. */
  isPartial: boolean;
  /** Null if the plan is read from the local database. */
  remoteStatus: { updatedAt: Instant | undefined; hasError: boolean } | null;
}

/**
 * Loads the plan that the route `params` name; the defaults are the user and today. Another
 * member's plan, and the user's own beyond the local history, come from the server.
 */
export function usePlan(params: Partial<PlanKey> = {}): PlanState {
  const { user, team } = useIdentity();
  const subordinates = useLocal(readSubordinates, user) ?? [];
  const userId = params.userId ?? user.id;
  const owner = subordinates.find(({ id }) => id === userId) ?? user;
  const timeZone = zoneOf(owner, team);
  const today = dayOf(useNow(), timeZone);
  const date = field.day.safeParse(params.date).data ?? today;
  const week = getWeekRange(date);
  const isRemote = userId !== user.id || daysBetween(week.from, today) >= LOCAL_HISTORY_DAYS;

  const planQuery = usePlanSnapshotQuery(isRemote ? { userId, ...week } : skipToken);
  const visitQuery = useVisitsInfiniteQuery(
    isRemote ? { userId, from: date, to: date } : skipToken,
  );
  const isRefetchEnabled = useIsFocusedWhile(isRemote);
  useRefetchAfterSync(planQuery.refetch, isRefetchEnabled);
  useRefetchAfterSync(visitQuery.refetch, isRefetchEnabled);
  const isOffline = useStoreState(({ sync }) => sync.status.obstacle === 'offline');

  const { currentData: snapshot, error } = planQuery;
  const visits = visitQuery.currentData?.pages.flatMap(({ items }) => items) ?? [];
  const remoteSource = isRemote ? { editorId: user.id, snapshot, visits } : null;
  const dayPlan = useLocal(readPlan, { userId, date }, remoteSource);

  const isPartial = isRemote && !snapshot;
  const hasError = error !== undefined || isOffline;
  return {
    userId,
    date,
    timeZone,
    today,
    subordinates,
    dayPlan: isPartial && !hasError ? undefined : dayPlan,
    isNotFound: isRemote && isNotFoundError(error),
    isPartial,
    remoteStatus: isRemote ? { updatedAt: snapshot?.requestedAt, hasError } : null,
  };
}
