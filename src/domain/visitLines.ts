// Immutable updates of a draft's order and stock lines. Unchanged lines keep their object identity.
import type { Product } from './catalogue';
import { LIMITS } from './limits';
import { parseOrderLine } from './visitValidation';
import type { DraftProductLine, DraftOrderLine, OrderDraft, VisitDraft } from './visitDraft';
import type { OrderLine } from './visits';

type PricedProduct = Pick<Product, 'id' | 'name' | 'unitPrice'>;

export function findLine<Line extends DraftProductLine>(
  lines: readonly Line[],
  productId: string,
): Line | undefined {
  return lines.find((line) => line.productId === productId);
}

/** Replaces the line with the same `productId`, or appends `line` if below `LIMITS.linesPerVisit`. */
function upsertLine<Line extends DraftProductLine>(lines: Line[], line: Line): Line[] {
  const existing = findLine(lines, line.productId);
  if (existing) return lines.map((candidate) => (candidate === existing ? line : candidate));
  return lines.length < LIMITS.linesPerVisit ? [...lines, line] : lines;
}

/** Merges `fields` into the product's line. A new line gets the current list price. */
export function updateOrderLine<Draft extends OrderDraft>(
  draft: Draft,
  { id, name, unitPrice }: PricedProduct,
  fields: Partial<Pick<DraftOrderLine, 'qty' | 'unitPrice'>>,
): Draft {
  const line = findLine(draft.orderLines, id) ?? {
    productId: id,
    productName: name,
    qty: '',
    listPrice: unitPrice,
    unitPrice,
  };
  return { ...draft, orderLines: upsertLine(draft.orderLines, { ...line, ...fields }) };
}

export function removeOrderLine<Draft extends OrderDraft>(draft: Draft, productId: string): Draft {
  return { ...draft, orderLines: draft.orderLines.filter((line) => line.productId !== productId) };
}

/** Adds `delta` to the product's quantity, and removes the line at zero. */
export function adjustQuantity<Draft extends OrderDraft>(
  draft: Draft,
  product: PricedProduct,
  delta: 1 | -1,
): Draft {
  const line = findLine(draft.orderLines, product.id);
  const qty = Math.min(LIMITS.quantity, ((line && parseOrderLine(line).qty) ?? 0) + delta);
  return qty > 0
    ? updateOrderLine(draft, product, { qty: String(qty) })
    : removeOrderLine(draft, product.id);
}

/** Adds `previousLines` of active products at current prices. Existing quantities are kept. */
export function repeatOrder(
  draft: VisitDraft,
  previousLines: readonly OrderLine[],
  products: ReadonlyMap<string, PricedProduct & Pick<Product, 'active'>>,
): VisitDraft {
  return previousLines.reduce((next, { productId, qty }) => {
    const product = products.get(productId);
    const existing = findLine(next.orderLines, productId);
    const shouldAdd = product?.active && !(existing && parseOrderLine(existing).isOrdered);
    return shouldAdd ? updateOrderLine(next, product, { qty: String(qty) }) : next;
  }, draft);
}

export function setStockCount(
  draft: VisitDraft,
  { id, name }: PricedProduct,
  qty: string,
): VisitDraft {
  const stockLines =
    qty === ''
      ? draft.stockLines.filter(({ productId }) => productId !== id)
      : upsertLine(draft.stockLines, { productId: id, productName: name, qty });
  return { ...draft, stockLines };
}
