// The product list of the order and inventory steps.
import type { Product } from './catalogue';
import { NO_MONEY, type Money } from './money';
import { foldText } from './text';
import type { DraftProductLine } from './visitDraft';

/** `search` is the product's name and SKU, normalised by `foldText`. */
export type SearchableProduct = Omit<Product, 'teamId'> & { search: string };

/** All products keyed by id, sorted by name. */
export type Catalogue = ReadonlyMap<string, SearchableProduct>;

/** `selected`: has a line in the draft. `previous`: in the shop's history. `other`: the remainder. */
export type ProductGroup = 'selected' | 'previous' | 'other';

/** `first` and `last` give the row's position within its group. */
export interface ProductRow {
  product: SearchableProduct;
  first: boolean;
  last: boolean;
}

export type ProductEntry = { key: ProductGroup } | { key: string; row: ProductRow };

/** Keeps `line` editable when its product is missing from the local catalogue. */
function createProductFromLine(line: DraftProductLine & { listPrice?: Money }): SearchableProduct {
  const { productId: id, productName: name, listPrice: unitPrice = NO_MONEY } = line;
  return { id, name, sku: '', unit: '', unitPrice, active: false, search: foldText(name) };
}

/** Returns group headings and product rows, without duplicates, filtered by all `searchTerms`. */
export function groupProducts(
  catalogue: Catalogue,
  selectedLines: readonly DraftProductLine[],
  previousProductIds: readonly string[],
  searchTerms: readonly string[],
): ProductEntry[] {
  const groupedIds = new Set<string>();
  const buildGroup = (
    key: ProductGroup,
    candidates: Iterable<SearchableProduct | undefined>,
  ): ProductEntry[] => {
    const products: SearchableProduct[] = [];
    for (const product of candidates) {
      if (!product || groupedIds.has(product.id) || !(product.active || key === 'selected'))
        continue;
      groupedIds.add(product.id);
      if (searchTerms.every((word) => product.search.includes(word))) products.push(product);
    }
    const rows = products.map((product, index) => ({
      key: product.id,
      row: { product, first: index === 0, last: index === products.length - 1 },
    }));
    return rows.length > 0 ? [{ key }, ...rows] : [];
  };

  return [
    ...buildGroup(
      'selected',
      selectedLines.map((line) => catalogue.get(line.productId) ?? createProductFromLine(line)),
    ),
    ...buildGroup(
      'previous',
      previousProductIds.map((id) => catalogue.get(id)),
    ),
    ...buildGroup('other', catalogue.values()),
  ];
}
