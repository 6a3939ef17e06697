import { readOrderLine, withoutSkippedSteps } from './visitChecks';
import type { VisitDraft } from './visitDraft';
import type { OrderLine, Visit } from './visits';

/** What earlier visits say about one shop, by product id, the most recent first. */
export interface ShopHistory {
  lastOrder: readonly OrderLine[];
  lastOrdered: ReadonlyMap<string, number>;
  lastCounted: ReadonlyMap<string, number>;
}

function firstOfEach(lines: readonly { productId: string; qty: number }[]): Map<string, number> {
  const found = new Map<string, number>();
  for (const { productId, qty } of lines) if (!found.has(productId)) found.set(productId, qty);
  return found;
}

export function shopHistory(
  newestFirst: readonly Pick<Visit, 'orderLines' | 'stockLines'>[],
): ShopHistory {
  return {
    lastOrder: newestFirst.find(({ orderLines }) => orderLines.length > 0)?.orderLines ?? [],
    lastOrdered: firstOfEach(newestFirst.flatMap(({ orderLines }) => orderLines)),
    lastCounted: firstOfEach(newestFirst.flatMap(({ stockLines }) => stockLines)),
  };
}

/** One digit too many. */
const UNUSUAL_FACTOR = 10;

interface UnusualQuantity {
  productId: string;
  productName: string;
  qty: number;
  lastQty: number;
}

/** The lines to ask about before checking out. Each quantity is asked about once. */
export function unusualQuantities(
  draft: VisitDraft,
  { lastOrdered }: ShopHistory,
): UnusualQuantity[] {
  return withoutSkippedSteps(draft).orderLines.flatMap((line) => {
    const { productId, productName } = line;
    const { qty = 0 } = readOrderLine(line);
    const lastQty = lastOrdered.get(productId);
    const unusual = lastQty && qty >= lastQty * UNUSUAL_FACTOR && qty !== draft.queried[productId];
    return unusual ? { productId, productName, qty, lastQty } : [];
  });
}
