// Changes to a draft's order and shelf counts. Lines that are not touched keep their identity.
import type { Product } from './catalogue';
import { LIMITS } from './limits';
import { readOrderLine } from './visitChecks';
import type { DraftCount, DraftOrderLine, VisitDraft } from './visitDraft';
import type { OrderLine } from './visits';

type Sold = Pick<Product, 'id' | 'name' | 'unitPrice'>;

export function lineFor<Line extends DraftCount>(
  lines: readonly Line[],
  productId: string,
): Line | undefined {
  return lines.find((line) => line.productId === productId);
}

/** Replaces the product's line where it stands, or adds it if there is room. */
function put<Line extends DraftCount>(lines: Line[], line: Line): Line[] {
  const held = lineFor(lines, line.productId);
  if (held) return lines.map((one) => (one === held ? line : one));
  return lines.length < LIMITS.linesPerVisit ? [...lines, line] : lines;
}

/** A new line starts at today's list price. */
export function withOrderLine(
  draft: VisitDraft,
  { id, name, unitPrice }: Sold,
  typed: Partial<Pick<DraftOrderLine, 'qty' | 'unitPrice'>>,
): VisitDraft {
  const line = lineFor(draft.orderLines, id) ?? {
    productId: id,
    productName: name,
    qty: '',
    listPrice: unitPrice,
    unitPrice,
  };
  return { ...draft, orderLines: put(draft.orderLines, { ...line, ...typed }) };
}

export function withoutOrderLine(draft: VisitDraft, productId: string): VisitDraft {
  return { ...draft, orderLines: draft.orderLines.filter((line) => line.productId !== productId) };
}

/** One more or one fewer. The last one takes the line with it. */
export function withQuantityStepped(draft: VisitDraft, product: Sold, by: 1 | -1): VisitDraft {
  const line = lineFor(draft.orderLines, product.id);
  const qty = Math.min(LIMITS.quantity, ((line && readOrderLine(line).qty) ?? 0) + by);
  return qty > 0
    ? withOrderLine(draft, product, { qty: String(qty) })
    : withoutOrderLine(draft, product.id);
}

/** Adds an earlier order's lines, of those products that are still sold. What is in the order already stays as typed. */
export function withOrderRepeated(
  draft: VisitDraft,
  earlier: readonly OrderLine[],
  products: ReadonlyMap<string, Sold & Pick<Product, 'active'>>,
): VisitDraft {
  return earlier.reduce((next, { productId, qty }) => {
    const product = products.get(productId);
    const held = lineFor(next.orderLines, productId);
    const wanted = product?.active && !(held && readOrderLine(held).ordered);
    return wanted ? withOrderLine(next, product, { qty: String(qty) }) : next;
  }, draft);
}

export function withShelfCount(draft: VisitDraft, { id, name }: Sold, qty: string): VisitDraft {
  const stockLines =
    qty === ''
      ? draft.stockLines.filter(({ productId }) => productId !== id)
      : put(draft.stockLines, { productId: id, productName: name, qty });
  return { ...draft, stockLines };
}
