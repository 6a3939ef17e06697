import { applyProduct } from '../../../src/domain/catalogue';
import { Problem } from '../../../src/domain/problems';
import { uniqueKey } from '../../../src/domain/text';
import type { Handler } from '../sync/operationContext';
import { currentEdit } from '../sync/replays';
import { requireRoom } from '../teams/limits';
import { requireAdmin } from '../teams/roles';

export const productHandler: Handler<'products'> = {
  summary: 'Add or change a product (admins)',

  async preload(inputs, { ledger }) {
    await ledger.products.preload(inputs.map(({ id }) => ({ id })));
    await ledger.products.preload(
      inputs.flatMap(({ sku }) => (sku ? [{ skuKey: uniqueKey(sku) }] : [])),
    );
  },

  async apply(input, context) {
    const { ledger, sender } = context;
    requireAdmin(sender);
    const stored = await ledger.products.one({ id: input.id });
    const { edit, editTimes } = currentEdit(input, stored?.editTimes, context);
    const product = applyProduct(stored, edit, ledger.teamId);
    if (!stored) requireRoom(ledger, 'products');

    const skuKey = uniqueKey(product.sku);
    if (skuKey !== null && skuKey !== stored?.skuKey && (await ledger.products.one({ skuKey })))
      throw new Problem('taken', { field: 'sku', value: product.sku });
    ledger.products.put({ ...product, skuKey, editTimes });
    return product;
  },
};
