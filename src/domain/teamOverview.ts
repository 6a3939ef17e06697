// The live state of a manager's subordinates.
import { z } from 'zod';
import type { AttendanceState } from './attendance';
import { MINUTE } from './clock';
import { dayCountsSchema } from './counts';
import type { Instant } from './days';
import { sumMoney, type Money } from './money';
import { foldText } from './text';
import { visitSchema } from './visits';

/** In display order. */
export const MEMBER_STATUSES = ['in_visit', 'in', 'no_signal', 'not_in', 'out'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** Six ping intervals of a stationary device. */
const STALE_POSITION_MS = 30 * MINUTE;

const lastPositionSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  at: z.string(),
  isStale: z.boolean().describe('It is more than 30 minutes old.'),
  address: z.string().nullable().describe('Null if there is none, or its lookup is pending.'),
});

const memberSummarySchema = z.object({
  userId: z.string(),
  name: z.string(),
  timeZone: z.string(),
  date: z.string().describe('The current date in `timeZone`.'),
  status: z.enum(MEMBER_STATUSES),
  openVisit: visitSchema.pick({ customerName: true, checkInAt: true }).nullable(),
  counts: dayCountsSchema,
  stopCount: z.number(),
  visitedStopCount: z.number(),
  monthVisitCount: z.number(),
  monthVisitTarget: z.number().describe('0 means no target.'),
  lastPosition: lastPositionSchema.nullable().describe('From the latest workday.'),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

export const teamOverviewSchema = z.object({ items: z.array(memberSummarySchema) });
export type TeamOverview = z.infer<typeof teamOverviewSchema>;

export function isPositionStale(recordedAt: Instant, now: Instant): boolean {
  return Date.parse(now) - Date.parse(recordedAt) > STALE_POSITION_MS;
}

export function getMemberStatus(
  state: AttendanceState,
  { openVisit, lastPosition }: Pick<MemberSummary, 'openVisit' | 'lastPosition'>,
): MemberStatus {
  if (state !== 'in') return state;
  // The OS may suspend pings on a stationary device, so an open visit takes precedence.
  if (openVisit) return 'in_visit';
  return lastPosition && !lastPosition.isStale ? 'in' : 'no_signal';
}

export interface TeamTotals {
  clockedInCount: number;
  visitCount: number;
  orderTotal: Money;
  /** The visited fraction of all stops, from 0 to 1. Null if nobody has a plan. */
  planProgress: number | null;
}

export function calculateTeamTotals(members: readonly MemberSummary[]): TeamTotals {
  const sumValues = (getValue: (member: MemberSummary) => number): number =>
    members.reduce((sum, member) => sum + getValue(member), 0);
  const stopCount = sumValues((member) => member.stopCount);
  return {
    clockedInCount: members.filter(({ status }) => status !== 'not_in' && status !== 'out').length,
    visitCount: sumValues(({ counts }) => counts.visits),
    orderTotal: sumMoney(members.map(({ counts }) => counts.orderTotal)),
    planProgress:
      stopCount > 0 ? sumValues(({ visitedStopCount }) => visitedStopCount) / stopCount : null,
  };
}

export interface MemberFilter {
  /** Every word must occur in the name, ignoring case and accents. */
  searchText: string;
  /** Null matches every status. */
  status: MemberStatus | null;
}

export function filterMembers(
  members: readonly MemberSummary[],
  { searchText, status }: MemberFilter,
): MemberSummary[] {
  const searchTerms = foldText(searchText).split(' ').filter(Boolean);
  return members.filter(
    (member) =>
      (status === null || member.status === status) &&
      searchTerms.every((term) => foldText(member.name).includes(term)),
  );
}
