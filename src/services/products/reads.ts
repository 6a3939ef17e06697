import type { Product } from '../../domain/catalogue';
import { readFailedOperation, type OutboxEntry } from '../outbox/entries';
import type { Reader } from '../store/database';
import { findRecords, getRecord, matchingWords } from '../store/records';

export interface ProductPage {
  /** Up to `limit` products that match `search`, sorted by name. */
  products: Product[];
  /** Counts over all products, regardless of `search`. */
  totalCount: number;
  inactiveCount: number;
}

export async function readProductPage(
  sql: Reader,
  search: string,
  limit: number,
): Promise<ProductPage> {
  const { condition, params } = matchingWords(search);
  const products = await findRecords(
    sql,
    'products',
    `WHERE ${condition} ORDER BY sort_name LIMIT ?`,
    [...params, limit],
  );
  const [counts] = await sql.all<Omit<ProductPage, 'products'>>(
    'SELECT count(*) AS totalCount, count(nullif(active, 1)) AS inactiveCount FROM products',
  );
  return { products, totalCount: 0, inactiveCount: 0, ...counts };
}

export interface ProductState {
  product: Product | null;
  /** The outbox operation for this product that the server rejected, if any. */
  failedOperation: OutboxEntry | null;
}

export async function readProduct(sql: Reader, id: string): Promise<ProductState> {
  const failedOperation = await readFailedOperation(sql, 'products', id);
  return { product: await getRecord(sql, 'products', id), failedOperation };
}
