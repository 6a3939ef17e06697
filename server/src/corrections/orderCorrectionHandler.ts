import { assertCorrectionLimit } from '../../../src/domain/corrections';
import { applyOrderCorrection, hasSubmittedOrder } from '../../../src/domain/orderCorrections';
import { Problem } from '../../../src/domain/problems';
import { withLines } from '../ledger/records';
import { byIds } from '../ledger/teamTables';
import { requireManagedRecord, type Handler } from '../sync/operationContext';
import { storeVisit } from '../visits/rows';
import { isRedundantCorrection } from './isRedundantCorrection';

export const orderCorrectionHandler: Handler<'orderCorrections'> = {
  summary: 'Correct or cancel the order of someone below you',

  async apply(input, context) {
    const { ledger, sender, at } = context;
    const row = await requireManagedRecord(
      await ledger.visits.one({ id: input.visitId, deleted: false }),
      'visitId',
      context,
    );
    const [visit] = await withLines(ledger, [row]);
    if (!visit || !hasSubmittedOrder(visit)) throw new Problem('not_an_order');
    if (isRedundantCorrection(visit.orderCorrections, input.id, context)) return visit;
    assertCorrectionLimit(visit.orderCorrections);

    const productIds = input.orderLines.map(({ productId }) => productId);
    const products = await ledger.products.findAny(byIds(productIds));
    const correctedVisit = applyOrderCorrection(
      visit,
      input,
      { authorId: sender.id, correctedAt: at },
      new Map(products.map((product) => [product.id, product])),
    );
    await storeVisit(ledger, { ...row, ...correctedVisit }, row);
    return correctedVisit;
  },
};
