// Parses and validates a draft's text inputs, and converts the draft to a submitted visit.
import { getLaterInstant, type Instant } from './days';
import * as field from './fields';
import { lineTotal, NO_MONEY, sumMoney, type Money } from './money';
import { FieldProblem } from './problems';
import {
  isOutOfRange,
  STEPS_BY_OUTCOME,
  VISIT_STEPS,
  type DraftProductLine,
  type DraftExpense,
  type DraftOrderLine,
  type VisitDraft,
  type VisitStep,
  type VisitPayload,
} from './visitDraft';

const inputSchemas = {
  quantity: field.typedCount(field.orderQuantity),
  price: field.typedAmount(field.money),
  count: field.typedCount(field.count),
  expense: field.typedAmount(field.expenseAmount),
};

const isBlank = (text: string): boolean => text.trim() === '';

interface ParsedOrderLine {
  /** False for a blank or zero quantity, which excludes the line from the order. */
  isOrdered: boolean;
  qty?: number;
  unitPrice?: Money;
  total?: Money;
  qtyError?: string;
  priceError?: string;
}

/** Lines are immutable, so an edit re-parses only the changed line of up to 500. */
const parsedLineCache = new WeakMap<DraftOrderLine, ParsedOrderLine>();

export function parseOrderLine(line: DraftOrderLine): ParsedOrderLine {
  const cached = parsedLineCache.get(line);
  if (cached) return cached;
  const qty = inputSchemas.quantity.safeParse(line.qty);
  const price = inputSchemas.price.safeParse(line.unitPrice);
  const isOrdered =
    qty.success || !(isBlank(line.qty) || inputSchemas.count.safeParse(line.qty).data === 0);
  const parsed = {
    isOrdered,
    qty: qty.data,
    unitPrice: price.data,
    total: qty.success && price.success ? lineTotal(qty.data, price.data) : undefined,
    qtyError: isOrdered ? qty.error?.issues[0]?.message : undefined,
    priceError: price.error?.issues[0]?.message,
  };
  parsedLineCache.set(line, parsed);
  return parsed;
}

/** Returns the lines that have a valid quantity and price, with both parsed. */
export function parseOrderLines(lines: readonly DraftOrderLine[]): VisitPayload['orderLines'] {
  return lines.flatMap((line) => {
    const { qty, unitPrice } = parseOrderLine(line);
    return qty && unitPrice ? { ...line, qty, unitPrice } : [];
  });
}

/** Returns neither `qty` nor `error` for a blank input, which means "not counted". */
export function parseStockLine({ qty }: DraftProductLine): { qty?: number; error?: string } {
  if (isBlank(qty)) return {};
  const count = inputSchemas.count.safeParse(qty);
  return { qty: count.data, error: count.error?.issues[0]?.message };
}

/** Returns neither `amount` nor `error` for an empty line, which is omitted on submit. */
export function parseExpenseLine({ amount, note }: DraftExpense): {
  amount?: Money;
  error?: string;
} {
  if (isBlank(amount) && isBlank(note)) return {};
  const result = inputSchemas.expense.safeParse(amount);
  return { amount: result.data, error: result.error?.issues[0]?.message };
}

export function isInvalidOrderLine(line: DraftOrderLine): boolean {
  const { isOrdered, total } = parseOrderLine(line);
  return isOrdered && total === undefined;
}

export const isInvalidStockLine = (line: DraftProductLine): boolean =>
  parseStockLine(line).error !== undefined;

export interface LineTotals {
  count: number;
  total: Money;
}

/** An invalid line is included in `count` and excluded from `total`. */
export function sumOrderLines(lines: readonly DraftOrderLine[]): LineTotals {
  const orderedLines = lines.map(parseOrderLine).filter((line) => line.isOrdered);
  return {
    count: orderedLines.length,
    total: sumMoney(orderedLines.map(({ total }) => total ?? NO_MONEY)),
  };
}

export function sumExpenseLines(lines: readonly DraftExpense[]): LineTotals {
  const amounts = lines.flatMap((line) => parseExpenseLine(line).amount ?? []);
  return { count: amounts.length, total: sumMoney(amounts) };
}

const STEP_VALIDATORS: Record<VisitStep, (draft: VisitDraft) => boolean> = {
  checkIn: (draft) => !isOutOfRange(draft) || !isBlank(draft.outOfRangeReason),
  display: ({ displayPhotos, displayScore }) => displayPhotos.length > 0 && displayScore !== null,
  expenses: ({ expenseLines }) => expenseLines.every((line) => !parseExpenseLine(line).error),
  order: ({ orderLines }) => !orderLines.some(isInvalidOrderLine),
  inventory: ({ stockLines }) => !stockLines.some(isInvalidStockLine),
  summary: () => true,
};

export const isStepValid = (draft: VisitDraft, step: VisitStep): boolean =>
  STEP_VALIDATORS[step](draft);

export const findFirstInvalidStep = (draft: VisitDraft): VisitStep | undefined =>
  STEPS_BY_OUTCOME[draft.outcome].find((step) => !isStepValid(draft, step));

/** Returns the steps that contain input although `draft.outcome` skips them. */
export function findSkippedStepsWithInput(draft: VisitDraft): VisitStep[] {
  const hasInput: Partial<Record<VisitStep, boolean>> = {
    display: draft.displayPhotos.length > 0 || draft.displayScore !== null,
    expenses: draft.expenseLines.some(({ amount, note }) => !isBlank(amount + note)),
    order: draft.orderLines.some((line) => parseOrderLine(line).isOrdered),
    inventory: draft.stockLines.some(({ qty }) => !isBlank(qty)),
  };
  return VISIT_STEPS.filter(
    (step) => hasInput[step] && !STEPS_BY_OUTCOME[draft.outcome].includes(step),
  );
}

/** Clears the fields of the steps that `draft.outcome` skips. */
export function clearSkippedSteps(draft: VisitDraft): VisitDraft {
  const isSkipped = (step: VisitStep): boolean => !STEPS_BY_OUTCOME[draft.outcome].includes(step);
  return {
    ...draft,
    ...(isSkipped('display') && { displayPhotos: [], displayScore: null }),
    ...(isSkipped('expenses') && { expenseLines: [] }),
    ...(isSkipped('order') && { orderLines: [] }),
    ...(isSkipped('inventory') && { stockLines: [] }),
  };
}

/** Builds the payload for a check-out at `now`. Throws `FieldProblem` if a step is invalid. */
export function buildSubmittedVisit(draft: VisitDraft, now: Instant): VisitPayload {
  const invalidStep = findFirstInvalidStep(draft);
  if (invalidStep) throw new FieldProblem(invalidStep, { rule: 'invalid' });

  const {
    step: _step,
    isScreenOpen: _isScreenOpen,
    promptedQuantities: _promptedQuantities,
    ...visit
  } = clearSkippedSteps(draft);
  return {
    ...visit,
    status: 'submitted',
    outOfRangeReason: isOutOfRange(draft) ? visit.outOfRangeReason : '',
    // The clock may have been set back since the check-in.
    checkOutAt: visit.checkOutAt ?? getLaterInstant(now, visit.checkInAt),
    orderLines: parseOrderLines(visit.orderLines),
    expenseLines: visit.expenseLines.flatMap((line) => {
      const { amount } = parseExpenseLine(line);
      return amount ? { ...line, amount } : [];
    }),
    stockLines: visit.stockLines.flatMap((line) => {
      const { qty } = parseStockLine(line);
      return qty === undefined ? [] : { ...line, qty };
    }),
  };
}
