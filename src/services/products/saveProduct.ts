import { z } from 'zod';
import { applyProduct, productFields, type Product } from '../../domain/catalogue';
import { changedFields } from '../../domain/edits';
import { Problem } from '../../domain/problems';
import { uniqueKey } from '../../domain/text';
import type { Book } from '../book';
import type { Reader } from '../store/database';
import { findRecords, matchingWords } from '../store/records';
import { readProduct } from './reads';

const detailsSchema = z.object(productFields);
export type ProductDetails = z.infer<typeof detailsSchema>;

/** Thrown when `conflictingProduct` in the local database has the same SKU, ignoring case. */
export class DuplicateSkuError extends Problem {
  constructor(readonly conflictingProduct: Product) {
    super('taken', { field: 'sku', value: conflictingProduct.sku });
  }
}

async function assertUniqueSku(sql: Reader, id: string, sku: string): Promise<void> {
  const { condition, params } = matchingWords(sku);
  const candidates = await findRecords(sql, 'products', `WHERE key <> ? AND ${condition}`, [
    id,
    ...params,
  ]);
  const conflictingProduct = candidates.find((other) => uniqueKey(other.sku) === uniqueKey(sku));
  if (conflictingProduct) throw new DuplicateSkuError(conflictingProduct);
}

/**
 * Creates product `id`, or enqueues the fields of `input` that differ from `initialProduct`.
 * A product with a failed operation is enqueued again even if no field differs.
 */
export async function saveProduct(
  book: Book,
  id: string,
  input: ProductDetails,
  initialProduct: Product | null = null,
): Promise<void> {
  const editedFields = changedFields<ProductDetails>(
    initialProduct ?? {},
    detailsSchema.parse(input),
  );
  await book.act(async ({ tx, send, user, team }) => {
    if (user.role !== 'admin') throw new Problem('admins_only');
    const { product: stored, failedOperation } = await readProduct(tx, id);
    const changes = changedFields(stored ?? {}, editedFields);
    if (Object.keys(changes).length === 0 && !failedOperation) return;

    const record = { id, ...changes };
    const product = applyProduct(stored, record, team.id);
    if (product.sku && (changes.sku || failedOperation)) await assertUniqueSku(tx, id, product.sku);
    await send({
      kind: 'products',
      key: id,
      record,
      prerequisite: !stored,
      overlays: [
        { collection: 'products', key: id, ...(stored ? { patch: changes } : { put: product }) },
      ],
    });
  });
}
