// What a rep writes about their own day.
import { randomUUID } from 'node:crypto';
import {
  applyAttendance,
  attendanceDay,
  closedIfForgotten,
  withinHours,
  type Attendance,
} from '../../../src/domain/attendance';
import { countDay } from '../../../src/domain/counts';
import { applyCustomer, lastVisitAfter } from '../../../src/domain/customers';
import type { Instant } from '../../../src/domain/days';
import type { CheckedRecords } from '../../../src/domain/operations';
import { Problem } from '../../../src/domain/problems';
import { applyReport } from '../../../src/domain/reports';
import { trailOf, travelAlong } from '../../../src/domain/trail';
import { visitDay, withHoursFlag, buildVisitRecord } from '../../../src/domain/visitRecord';
import type { Visit, VisitInput } from '../../../src/domain/visits';
import type { Ledger } from './ledger';
import { claimPhotos, mustBeOwn, type Write } from './write';

export function travelOf(ledger: Ledger, day: Attendance) {
  const kept = [...(ledger.pings.get(day.id)?.values() ?? [])];
  return travelAlong(trailOf(day, kept, visitsOn(ledger, day)));
}

export function closeForgottenDays(ledger: Ledger, now: Instant) {
  for (const open of ledger.all('attendance', { state: 'in' })) {
    const day = closedIfForgotten(open, now);
    if (day !== open) putDay(ledger, day);
  }
}

function visitsOn(ledger: Ledger, { userId, date }: Pick<Attendance, 'userId' | 'date'>) {
  return ledger.all('visits', { userId, date });
}

function putDay(ledger: Ledger, day: Attendance) {
  return ledger.put('attendance', { ...day, ...travelOf(ledger, day) });
}

export function attendance(write: Write, input: CheckedRecords['attendance']) {
  const { ledger, user, zone, now } = write;
  mustBeOwn(write, input.userId);
  const stored = ledger.find('attendance', { userId: user.id, date: attendanceDay(input, zone) });
  const clocked = applyAttendance(stored, input, {
    newId: randomUUID(),
    userId: user.id,
    memberZone: zone,
    clockFlags: write.clockFlags(input.outAt ?? input.inAt),
  });
  const day = putDay(ledger, closedIfForgotten(clocked, now));
  claimPhotos(write, [input.inPhoto, input.outPhoto]);
  for (const visit of visitsOn(ledger, day)) {
    const flags = withHoursFlag(visit.checkInAt, day, visit.flags);
    if (flags.length !== visit.flags.length) ledger.put('visits', { ...visit, flags });
  }
}

export function pings({ ledger, user }: Write, input: CheckedRecords['pings']) {
  for (const day of ledger.all('attendance', { userId: user.id })) {
    const isWorkTime = withinHours(day);
    const fresh = input.pings.filter(({ at }) => isWorkTime(at));
    if (fresh.length === 0) continue;
    const kept = ledger.pings.get(day.id) ?? new Map();
    for (const ping of fresh) kept.set(ping.at, ping);
    ledger.pings.set(day.id, kept);
    if (day.state === 'out') putDay(ledger, day);
  }
}

/** A deleted customer comes back archived. One that never arrived is made from what the visit carries. */
function customerOf({ ledger, user, now }: Write, input: VisitInput) {
  const { customerId: id, customerName: name, customerLat: lat, customerLng: lng } = input;
  const stored = ledger.get('customers', id);
  if (stored) return stored;
  const removed = ledger.get('customers', id, { removed: true });
  if (removed) return { ...removed, archived: true };
  if (!name) throw new Problem('not_found', { field: 'customerId' });
  const editor = { teamId: user.teamId, userId: user.id, now };
  return { ...applyCustomer(null, { id, name, lat, lng }, editor), createdBy: null };
}

const asWritten = ({ summary, orderTotal, customerId, checkInAt }: Visit) =>
  JSON.stringify([summary, orderTotal, customerId, checkInAt]);

export function visits(write: Write, input: CheckedRecords['visits']) {
  const { ledger, user, zone, now } = write;
  const stored = ledger.get('visits', input.id);
  mustBeOwn(write, stored?.userId, 'id');
  if (input.deleted) {
    if (stored?.status === 'submitted') throw new Problem('visit_locked');
    if (stored) ledger.put('visits', stored, { removed: true });
    return;
  }

  mustBeOwn(write, input.userId);
  const own = { userId: user.id, date: visitDay(input, zone) };
  const day = ledger.find('attendance', own);
  if (!day) throw new Problem('not_clocked_in', { date: own.date });
  const customer = customerOf(write, input);
  const stop = ledger.find('plans', { ...own, customerId: customer.id });
  const visit = buildVisitRecord(input, {
    day,
    customer,
    products: new Map(ledger.all('products').map((product) => [product.id, product])),
    planItemId: stop?.id ?? null,
    now,
    earlierFlags: stored?.flags,
    clockFlags: write.clockFlags(input.checkOutAt ?? input.checkInAt),
  });
  if (stored?.status === 'submitted') {
    if (visit.status !== 'submitted' || asWritten(visit) === asWritten(stored)) return;
    throw new Problem('visit_locked');
  }

  ledger.put('visits', visit);
  claimPhotos(write, [visit.checkInPhoto, ...visit.displayPhotos]);
  const open = ledger.all('visits', { userId: user.id, status: 'in_progress' });
  for (const older of open.sort((a, b) => a.checkInAt.localeCompare(b.checkInAt)).slice(0, -1))
    ledger.put('visits', { ...older, status: 'draft' });
  if (day.state === 'out') putDay(ledger, day);

  if (visit.status === 'submitted') {
    const lastVisitAt = lastVisitAfter(customer.lastVisitAt, visit.checkInAt, now);
    ledger.put('customers', { ...customer, lastVisitAt });
    if (stop) ledger.put('plans', { ...stop, status: 'visited', skipReason: '' });
  } else if (!ledger.get('customers', customer.id)) ledger.put('customers', customer);
}

export function reports(write: Write, input: CheckedRecords['reports']) {
  const { ledger, user, now } = write;
  mustBeOwn(write, input.userId);
  const own = { userId: user.id, date: input.date };
  const day = ledger.find('attendance', own);
  const countedAt = input.countedAt ?? now;
  const report = applyReport(ledger.find('reports', own), input, {
    newId: randomUUID(),
    userId: user.id,
    counts: countDay(day && { ...day, ...travelOf(ledger, day) }, visitsOn(ledger, own), countedAt),
    countedAt,
    clockFlags: write.clockFlags(input.countedAt),
  });
  ledger.put('reports', report);
}
