import { randomUUID } from 'node:crypto';
import { aClockIn } from '../../support/samples';
import { buildVisit } from '../support/builders';

const formatQuery = (params) => new URLSearchParams({ month: '2027-01', ...params });

export const fetchInsights = (viewer, params = {}) =>
  viewer.get(`/insights?${formatQuery(params)}`);

export const fetchRecords = (viewer, kind, params = {}) =>
  viewer.get(`/insights/records?${formatQuery({ kind, ...params })}`);

/** Clocks `member` in at `checkInAt`, then submits a visit at that time. */
export async function submitVisit(member, customer, checkInAt, fields = {}) {
  await member.post('/attendance', aClockIn({ inAt: checkInAt }));
  return member.post('/visits', buildVisit(customer, { checkInAt, ...fields }));
}

/** An empty `orderLines` cancels the order. */
export const correctOrder = (manager, visit, orderLines) =>
  manager.post('/orderCorrections', {
    id: randomUUID(),
    visitId: visit.id,
    reason: 'Out of stock',
    orderLines,
  });
