// Reads what was typed into a draft: its totals, what it still lacks, and the visit that it becomes.
import type { Instant } from './days';
import * as field from './fields';
import { lineTotal, NO_MONEY, sumMoney, type Money } from './money';
import { FieldProblem } from './problems';
import {
  isOutOfRange,
  STEPS_OF,
  type DraftCount,
  type DraftExpense,
  type DraftOrderLine,
  type VisitDraft,
  type VisitStep,
  type WrittenVisit,
} from './visitDraft';

const typed = {
  quantity: field.typedCount(field.orderQuantity),
  price: field.typedAmount(field.money),
  count: field.typedCount(field.count),
  expense: field.typedAmount(field.expenseAmount),
};

const isBlank = (text: string): boolean => text.trim() === '';

interface LineReading {
  /** A blank or zero quantity leaves the product out of the order. */
  ordered: boolean;
  qty?: number;
  unitPrice?: Money;
  total?: Money;
  qtyError?: string;
  priceError?: string;
}

/** A tap changes one line of up to 500, and the others are not read again. */
const readings = new WeakMap<DraftOrderLine, LineReading>();

export function readOrderLine(line: DraftOrderLine): LineReading {
  const known = readings.get(line);
  if (known) return known;
  const qty = typed.quantity.safeParse(line.qty);
  const price = typed.price.safeParse(line.unitPrice);
  const ordered = qty.success || !(isBlank(line.qty) || typed.count.safeParse(line.qty).data === 0);
  const reading = {
    ordered,
    qty: qty.data,
    unitPrice: price.data,
    total: qty.success && price.success ? lineTotal(qty.data, price.data) : undefined,
    qtyError: ordered ? qty.error?.issues[0]?.message : undefined,
    priceError: price.error?.issues[0]?.message,
  };
  readings.set(line, reading);
  return reading;
}

/** A blank count has neither a figure nor an error: the product was not counted. */
export function readShelfCount({ qty }: DraftCount): { qty?: number; error?: string } {
  if (isBlank(qty)) return {};
  const count = typed.count.safeParse(qty);
  return { qty: count.data, error: count.error?.issues[0]?.message };
}

/** A line with nothing typed in it has neither an amount nor an error, and is left out. */
export function readExpense({ amount, note }: DraftExpense): { amount?: Money; error?: string } {
  if (isBlank(amount) && isBlank(note)) return {};
  const spent = typed.expense.safeParse(amount);
  return { amount: spent.data, error: spent.error?.issues[0]?.message };
}

export function isFaultyLine(line: DraftOrderLine): boolean {
  const { ordered, total } = readOrderLine(line);
  return ordered && total === undefined;
}

export const isFaultyCount = (line: DraftCount): boolean =>
  readShelfCount(line).error !== undefined;

export interface Tally {
  count: number;
  total: Money;
}

/** A line that cannot be read yet counts as a line, and adds nothing to the total. */
export function tallyOrder(lines: readonly DraftOrderLine[]): Tally {
  const ordered = lines.map(readOrderLine).filter((line) => line.ordered);
  return { count: ordered.length, total: sumMoney(ordered.map(({ total }) => total ?? NO_MONEY)) };
}

export function tallyExpenses(lines: readonly DraftExpense[]): Tally {
  const amounts = lines.flatMap((line) => readExpense(line).amount ?? []);
  return { count: amounts.length, total: sumMoney(amounts) };
}

const IS_COMPLETE: Record<VisitStep, (draft: VisitDraft) => boolean> = {
  checkIn: (draft) => !isOutOfRange(draft) || !isBlank(draft.outOfRangeReason),
  display: ({ displayPhotos, displayScore }) => displayPhotos.length > 0 && displayScore !== null,
  expenses: ({ expenseLines }) => expenseLines.every((line) => !readExpense(line).error),
  order: ({ orderLines }) => !orderLines.some(isFaultyLine),
  inventory: ({ stockLines }) => !stockLines.some(isFaultyCount),
  summary: () => true,
};

export const isComplete = (draft: VisitDraft, step: VisitStep): boolean => IS_COMPLETE[step](draft);

export const firstIncompleteStep = (draft: VisitDraft): VisitStep | undefined =>
  STEPS_OF[draft.outcome].find((step) => !isComplete(draft, step));

/** The draft without what was typed into steps that its outcome skips. */
export function withoutSkippedSteps(draft: VisitDraft): VisitDraft {
  const skips = (step: VisitStep): boolean => !STEPS_OF[draft.outcome].includes(step);
  return {
    ...draft,
    ...(skips('display') && { displayPhotos: [], displayScore: null }),
    ...(skips('expenses') && { expenseLines: [] }),
    ...(skips('order') && { orderLines: [] }),
    ...(skips('inventory') && { stockLines: [] }),
  };
}

/** The visit that checking out at `now` submits. */
export function finishedVisit(draft: VisitDraft, now: Instant): WrittenVisit {
  const incomplete = firstIncompleteStep(draft);
  if (incomplete) throw new FieldProblem(incomplete, { rule: 'invalid' });

  const {
    step: _step,
    onScreen: _onScreen,
    queried: _queried,
    ...visit
  } = withoutSkippedSteps(draft);
  return {
    ...visit,
    status: 'submitted',
    outOfRangeReason: isOutOfRange(draft) ? visit.outOfRangeReason : '',
    // The clock may have been set back since the check-in.
    checkOutAt: visit.checkOutAt ?? (now > visit.checkInAt ? now : visit.checkInAt),
    orderLines: visit.orderLines.flatMap((line) => {
      const { qty, unitPrice } = readOrderLine(line);
      return qty && unitPrice ? { ...line, qty, unitPrice } : [];
    }),
    expenseLines: visit.expenseLines.flatMap((line) => {
      const { amount } = readExpense(line);
      return amount ? { ...line, amount } : [];
    }),
    stockLines: visit.stockLines.flatMap((line) => {
      const { qty } = readShelfCount(line);
      return qty === undefined ? [] : { ...line, qty };
    }),
  };
}
