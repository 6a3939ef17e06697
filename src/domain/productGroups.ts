// The product list of the order and inventory steps.
import type { Product } from './catalogue';
import { NO_MONEY, type Money } from './money';
import { foldText } from './text';
import type { DraftCount } from './visitDraft';

/** `search` is its name and SKU, folded. */
export type ListedProduct = Omit<Product, 'teamId'> & { search: string };

/** Every product by id, in the order of their names. */
export type Catalogue = ReadonlyMap<string, ListedProduct>;

/** What the visit holds, what the shop is known to carry, and everything else on sale. */
export type ProductGroup = 'held' | 'familiar' | 'rest';

/** A product, and whether it opens or closes its group's card. */
export interface ProductRow {
  product: ListedProduct;
  first: boolean;
  last: boolean;
}

export type ProductEntry = { key: ProductGroup } | { key: string; row: ProductRow };

/** A line stays in reach even if its product has left this phone. */
function standIn(line: DraftCount & { listPrice?: Money }): ListedProduct {
  const { productId: id, productName: name, listPrice: unitPrice = NO_MONEY } = line;
  return { id, name, sku: '', unit: '', unitPrice, active: false, search: foldText(name) };
}

/** Each product once, under its group's heading, narrowed to those that have every one of `words`. */
export function groupProducts(
  catalogue: Catalogue,
  held: readonly DraftCount[],
  familiarIds: readonly string[],
  words: readonly string[],
): ProductEntry[] {
  const placed = new Set<string>();
  const group = (
    key: ProductGroup,
    candidates: Iterable<ListedProduct | undefined>,
  ): ProductEntry[] => {
    const products: ListedProduct[] = [];
    for (const product of candidates) {
      if (!product || placed.has(product.id) || !(product.active || key === 'held')) continue;
      placed.add(product.id);
      if (words.every((word) => product.search.includes(word))) products.push(product);
    }
    const rows = products.map((product, index) => ({
      key: product.id,
      row: { product, first: index === 0, last: index === products.length - 1 },
    }));
    return rows.length > 0 ? [{ key }, ...rows] : [];
  };

  return [
    ...group(
      'held',
      held.map((line) => catalogue.get(line.productId) ?? standIn(line)),
    ),
    ...group(
      'familiar',
      familiarIds.map((id) => catalogue.get(id)),
    ),
    ...group('rest', catalogue.values()),
  ];
}
