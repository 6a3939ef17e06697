// A visit while it is being written. Figures are kept as they were typed, so that half a number
// survives a restart; `visitChecks.ts` reads them.
import { dayOf, type Day, type Instant } from './days';
import { metresBetween, type Point } from './geo';
import { LIMITS } from './limits';
import type { Money } from './money';
import { CHECK_IN_RANGE_M, type ExpenseType, type Outcome, type VisitInput } from './visits';

export const VISIT_STEPS = [
  'checkIn',
  'display',
  'expenses',
  'order',
  'inventory',
  'summary',
] as const;
export type VisitStep = (typeof VISIT_STEPS)[number];

/** A closed shop and a phone order have no shelf to see. */
export const STEPS_OF: Record<Outcome, readonly VisitStep[]> = {
  visited: VISIT_STEPS,
  shop_closed: ['checkIn', 'summary'],
  phone_order: ['checkIn', 'order', 'summary'],
};

export interface DraftCount {
  productId: string;
  productName: string;
  qty: string;
}

export interface DraftOrderLine extends DraftCount {
  listPrice: Money;
  unitPrice: string;
}

export interface DraftExpense {
  id: string;
  type: ExpenseType;
  amount: string;
  note: string;
}

type Retyped = 'status' | 'deleted' | 'userId' | 'orderLines' | 'expenseLines' | 'stockLines';

export interface VisitDraft extends Required<Omit<VisitInput, Retyped>> {
  /** Set only while a visit that the server refused is being corrected. */
  checkOutAt: Instant | null;
  orderLines: DraftOrderLine[];
  expenseLines: DraftExpense[];
  stockLines: DraftCount[];
  step: VisitStep;
  /** Still true after a restart if the app was closed in the middle of the visit. */
  onScreen: boolean;
  /** The unusual quantities that the rep has been asked about, by product id. */
  queried: Record<string, number>;
}

export type DraftChange = (draft: VisitDraft) => VisitDraft;

/** A visit as this app writes it, which always carries the names and the pin that the rep saw. */
export interface WrittenVisit extends Required<Omit<VisitInput, Retyped>> {
  status: VisitInput['status'];
  orderLines: (Omit<DraftOrderLine, 'qty'> & { qty: number })[];
  expenseLines: DraftExpense[];
  stockLines: (Omit<DraftCount, 'qty'> & { qty: number })[];
}

export function draftOf({ status: _status, ...visit }: WrittenVisit): VisitDraft {
  return {
    ...visit,
    orderLines: visit.orderLines.map((line) => ({ ...line, qty: String(line.qty) })),
    stockLines: visit.stockLines.map((line) => ({ ...line, qty: String(line.qty) })),
    step: 'checkIn',
    onScreen: false,
    queried: {},
  };
}

export const isCorrection = ({ checkOutAt }: VisitDraft): boolean => checkOutAt !== null;

export const checkInDay = (visit: Pick<VisitDraft, 'checkInAt' | 'timeZone'>): Day =>
  dayOf(visit.checkInAt, visit.timeZone);

export function checkInDistanceM(draft: VisitDraft): number {
  const pin: Point = { lat: draft.customerLat, lng: draft.customerLng };
  return Math.round(metresBetween({ lat: draft.checkInLat, lng: draft.checkInLng }, pin));
}

export const isOutOfRange = (draft: VisitDraft): boolean =>
  checkInDistanceM(draft) > CHECK_IN_RANGE_M;

/** The step after the current one, among those that the outcome has. */
export function nextStep({ outcome, step }: VisitDraft): VisitStep {
  const steps = STEPS_OF[outcome];
  return steps[steps.indexOf(step) + 1] ?? 'summary';
}

/** A phone order is its own reason for being away from the shop: `byPhone` is that reason in words. */
export function withOutcome(draft: VisitDraft, outcome: Outcome, byPhone: string): VisitDraft {
  const typed = draft.outOfRangeReason === byPhone ? '' : draft.outOfRangeReason;
  const outOfRangeReason = outcome === 'phone_order' && typed.trim() === '' ? byPhone : typed;
  return { ...draft, outcome, outOfRangeReason };
}

export function withDisplayPhotos(draft: VisitDraft, ids: readonly string[]): VisitDraft {
  return {
    ...draft,
    displayPhotos: [...draft.displayPhotos, ...ids].slice(0, LIMITS.displayPhotos),
  };
}
