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

/** A group's heading, or a product of the preceding heading's group. */
export type ProductEntry = ProductGroup | SearchableProduct;

export const isProductEntry = (entry: ProductEntry | undefined): entry is SearchableProduct =>
  typeof entry === 'object';

export const getEntryKey = (entry: ProductEntry): string =>
  isProductEntry(entry) ? entry.id : entry;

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
  const selectedProducts = new Map(
    selectedLines.map((line) => [
      line.productId,
      catalogue.get(line.productId) ?? createProductFromLine(line),
    ]),
  );
  const previousIds = new Set(previousProductIds);
  const isOffered = ({ id, active }: SearchableProduct): boolean =>
    active && !selectedProducts.has(id);
  const previousProducts = [...previousIds]
    .flatMap((id) => catalogue.get(id) ?? [])
    .filter(isOffered);
  const otherProducts = [...catalogue.values()].filter(
    (product) => isOffered(product) && !previousIds.has(product.id),
  );

  function buildGroup(group: ProductGroup, products: SearchableProduct[]): ProductEntry[] {
    let matches = products;
    for (const term of searchTerms) matches = matches.filter(({ search }) => search.includes(term));
    return matches.length > 0 ? [group, ...matches] : [];
  }

  return buildGroup('selected', [...selectedProducts.values()]).concat(
    buildGroup('previous', previousProducts),
    buildGroup('other', otherProducts),
  );
}
