import { parseOrderLine, clearSkippedSteps } from './visitValidation';
import type { VisitDraft } from './visitDraft';
import type { OrderLine, Visit } from './visits';

/** Quantities from a shop's earlier visits. Maps are keyed by product id, most recent first. */
export interface ShopHistory {
  lastOrder: readonly OrderLine[];
  lastOrderQuantities: ReadonlyMap<string, number>;
  lastStockCounts: ReadonlyMap<string, number>;
}

function indexLatestQuantities(
  lines: readonly { productId: string; qty: number }[],
): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of lines)
    if (!quantities.has(productId)) quantities.set(productId, qty);
  return quantities;
}

export function buildShopHistory(
  visitsNewestFirst: readonly Pick<Visit, 'orderLines' | 'stockLines'>[],
): ShopHistory {
  return {
    lastOrder: visitsNewestFirst.find(({ orderLines }) => orderLines.length > 0)?.orderLines ?? [],
    lastOrderQuantities: indexLatestQuantities(
      visitsNewestFirst.flatMap(({ orderLines }) => orderLines),
    ),
    lastStockCounts: indexLatestQuantities(
      visitsNewestFirst.flatMap(({ stockLines }) => stockLines),
    ),
  };
}

/** A ratio of 10 or more suggests that an extra digit was typed. */
const UNUSUAL_QUANTITY_FACTOR = 10;

interface UnusualQuantity {
  productId: string;
  productName: string;
  qty: number;
  lastQty: number;
}

/** Returns the order lines that need confirmation, except those in `draft.promptedQuantities`. */
export function findUnusualQuantities(
  draft: VisitDraft,
  { lastOrderQuantities }: ShopHistory,
): UnusualQuantity[] {
  return clearSkippedSteps(draft).orderLines.flatMap((line) => {
    const { productId, productName } = line;
    const { qty = 0 } = parseOrderLine(line);
    const lastQty = lastOrderQuantities.get(productId);
    const isUnusual =
      lastQty &&
      qty >= lastQty * UNUSUAL_QUANTITY_FACTOR &&
      qty !== draft.promptedQuantities[productId];
    return isUnusual ? { productId, productName, qty, lastQty } : [];
  });
}
