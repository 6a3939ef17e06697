// The reference model: what the users entered, recorded apart from the app and the server. From the
// network it takes only which writes were refused, and the order in which the others were accepted.
import assert from 'node:assert/strict';
import { HELD_STATUS, type Push, type PushAnswer } from '../../src/domain/operations';

export interface ExpectedLine {
  productId: string;
  qty: number;
  priceCents: number;
}

export interface ExpectedVisit {
  id: string;
  userId: string;
  phoneName: string;
  customerId: string;
  date: string;
  state: 'open' | 'submitted' | 'discarded';
  orderLines: ExpectedLine[];
  expenseCents: number[];
  stockCounts: number[];
  photoIds: string[];
}

/** A write that is recognized by its unique `text`. */
interface TextWrite {
  /** Identifies the field or list that it writes; see `targets`. */
  target: string;
  text: string;
  phoneName: string;
}

interface DayKey {
  userId: string;
  date: string;
}

export const getDayKey = ({ userId, date }: DayKey) => `${userId}/${date}`;
export const getStopKey = (stop: DayKey & { customerId: string }) =>
  `${getDayKey(stop)}/${stop.customerId}`;

export const targets = {
  customerField: (id: string, field: string) => `customers/${id}/${field}`,
  report: (day: DayKey) => `reports/${getDayKey(day)}`,
  comments: (visitId: string) => `comments/${visitId}`,
  orderCorrections: (visitId: string) => `orderCorrections/${visitId}`,
  attendanceCorrections: (day: DayKey) => `attendanceCorrections/${getDayKey(day)}`,
};

export const EDITED_CUSTOMER_FIELDS = ['name', 'contact', 'notes'] as const;

export const formatCents = (cents: number) =>
  `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;

export const sumLineCents = (lines: readonly ExpectedLine[]) =>
  lines.reduce((sum, { qty, priceCents }) => sum + qty * priceCents, 0);

export class ReferenceModel {
  readonly visits = new Map<string, ExpectedVisit>();
  /** The width in pixels of each photo taken, by id. No two are equal. */
  readonly photoWidths = new Map<string, number>();
  readonly selfieIds: string[] = [];
  readonly clockIns: (DayKey & { inAt: string })[] = [];
  readonly clockOutDayKeys = new Set<string>();
  readonly customerIds = new Set<string>();
  readonly deletedCustomerIds = new Set<string>();
  /** The customer id of each added stop, by stop key. */
  readonly stops = new Map<string, string>();
  /** The stops that were removed or refused at least once. */
  readonly optionalStopKeys = new Set<string>();
  /** The lines of each order correction, by its reason. */
  readonly correctedLines = new Map<string, ExpectedLine[]>();
  /** The manager id of each rep. */
  readonly managerIds = new Map<string, string>();
  readonly textWrites: TextWrite[] = [];
  /** The ids of the submitted visits that the server has accepted. */
  readonly acceptedVisitIds = new Set<string>();
  private readonly acceptedWrites = new Set<TextWrite>();
  private readonly refusedTargets = new Set<string>();
  private textCount = 0;

  createText(prefix: string) {
    return `${prefix} ${++this.textCount}`;
  }

  getWrites(target: string) {
    return this.textWrites.filter((write) => write.target === target);
  }

  /** Returns the texts of `target` in the order in which the server first accepted them. */
  getAcceptedTexts(target: string) {
    return [...this.acceptedWrites].flatMap((write) => (write.target === target ? write.text : []));
  }

  hasRefusal(target: string) {
    return this.refusedTargets.has(target);
  }

  getSubmittedVisits() {
    return [...this.visits.values()].filter(({ state }) => state === 'submitted');
  }

  /** Returns the lines of the last accepted correction of `visit`, or else the submitted lines. */
  getFinalLines(visit: ExpectedVisit) {
    const reason = this.getAcceptedTexts(targets.orderCorrections(visit.id)).at(-1);
    return reason ? this.correctedLines.get(reason)! : visit.orderLines;
  }

  /** Records the result of each operation, and throws on a refusal that the model does not explain. */
  recordPush(senderId: string, { operations }: Push, { results }: PushAnswer) {
    for (const { id, kind, record } of operations) {
      const { status, error } = results.find((result) => result.id === id)!;
      // A visit has a copy of its customer's name, which is not a write of that name.
      const values = kind === 'visits' ? [] : Object.values(record);
      const writes = this.textWrites.filter(({ text }) => values.includes(text));
      if (status === 200) {
        for (const write of writes) this.acceptedWrites.add(write);
        if (kind === 'visits' && record.status === 'submitted')
          this.acceptedVisitIds.add(record.id);
      } else if (status !== HELD_STATUS) {
        assert(
          this.isRefusalExpected(senderId, record, error?.code),
          `Unexpected refusal of ${kind}: ${JSON.stringify({ error, record })}`,
        );
        for (const { target } of writes) this.refusedTargets.add(target);
        if (kind === 'plans') this.optionalStopKeys.add(getStopKey(record));
      }
    }
  }

  hasCheckIn(customerId: string) {
    return [...this.visits.values()].some((visit) => visit.customerId === customerId);
  }

  private isRefusalExpected(senderId: string, record, errorCode?: string) {
    if (errorCode === 'customer_has_visits') return this.hasCheckIn(record.id);
    if (errorCode === 'report_locked')
      return this.getWrites(targets.report({ userId: senderId, date: record.date })).length > 1;

    const visit = this.visits.get(record.visitId ?? record.refId);
    const ownerId = record.userId ?? visit?.userId ?? senderId;
    const hasAccess = ownerId === senderId || this.managerIds.get(ownerId) === senderId;
    return errorCode === 'not_found' && !hasAccess;
  }
}
