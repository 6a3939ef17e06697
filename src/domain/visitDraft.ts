// The editable state of a visit. Numbers are stored as raw input text, so that partial input
// survives a restart; `visitValidation.ts` parses them.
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

/** `shop_closed` and `phone_order` skip the steps that need access to the shop. */
export const STEPS_BY_OUTCOME: Record<Outcome, readonly VisitStep[]> = {
  visited: VISIT_STEPS,
  shop_closed: ['checkIn', 'summary'],
  phone_order: ['checkIn', 'order', 'summary'],
};

export interface DraftProductLine {
  productId: string;
  productName: string;
  qty: string;
}

export interface DraftOrderLine extends DraftProductLine {
  listPrice: Money;
  unitPrice: string;
}

export interface DraftExpense {
  id: string;
  type: ExpenseType;
  amount: string;
  note: string;
}

type OverriddenField =
  'status' | 'deleted' | 'userId' | 'orderLines' | 'expenseLines' | 'stockLines';

export interface VisitDraft extends Required<Omit<VisitInput, OverriddenField>> {
  /** Set only while a visit that the server refused is being corrected. */
  checkOutAt: Instant | null;
  orderLines: DraftOrderLine[];
  expenseLines: DraftExpense[];
  stockLines: DraftProductLine[];
  step: VisitStep;
  /** True at startup if the process ended while the visit screen was mounted. */
  isScreenOpen: boolean;
  /** Unusual quantities for which the confirmation was already shown, keyed by product id. */
  promptedQuantities: Record<string, number>;
}

/** The part of a draft that the order editor changes. */
export type OrderDraft = Pick<VisitDraft, 'orderLines'>;

export type DraftUpdater = (draft: VisitDraft) => VisitDraft;

/** The visit record sent to the server, including the names and the pin known at check-in. */
export interface VisitPayload extends Required<Omit<VisitInput, OverriddenField>> {
  status: VisitInput['status'];
  orderLines: (Omit<DraftOrderLine, 'qty'> & { qty: number })[];
  expenseLines: DraftExpense[];
  stockLines: (Omit<DraftProductLine, 'qty'> & { qty: number })[];
}

export function createDraft({ status: _status, ...visit }: VisitPayload): VisitDraft {
  return {
    ...visit,
    orderLines: visit.orderLines.map((line) => ({ ...line, qty: String(line.qty) })),
    stockLines: visit.stockLines.map((line) => ({ ...line, qty: String(line.qty) })),
    step: 'checkIn',
    isScreenOpen: false,
    promptedQuantities: {},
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

/** Returns the step after `draft.step` among the steps of `draft.outcome`. */
export function getNextStep({ outcome, step }: VisitDraft): VisitStep {
  const steps = STEPS_BY_OUTCOME[outcome];
  return steps[steps.indexOf(step) + 1] ?? 'summary';
}

/** Sets `outcome`. For `phone_order`, a blank out-of-range reason defaults to `phoneOrderReason`. */
export function setOutcome(
  draft: VisitDraft,
  outcome: Outcome,
  phoneOrderReason: string,
): VisitDraft {
  const enteredReason = draft.outOfRangeReason === phoneOrderReason ? '' : draft.outOfRangeReason;
  const outOfRangeReason =
    outcome === 'phone_order' && enteredReason.trim() === '' ? phoneOrderReason : enteredReason;
  return { ...draft, outcome, outOfRangeReason };
}

export function addDisplayPhotos(draft: VisitDraft, ids: readonly string[]): VisitDraft {
  return {
    ...draft,
    displayPhotos: [...draft.displayPhotos, ...ids].slice(0, LIMITS.displayPhotos),
  };
}
