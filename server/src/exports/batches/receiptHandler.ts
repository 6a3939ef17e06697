import type { Handler } from '../../sync/operationContext';
import { requireAdmin } from '../../teams/roles';

export const batchReceiptHandler: Handler<'orderBatchReceipts'> = {
  summary: 'Confirm the download of an order batch, and recreate it if a restore lost it',

  async apply({ batch, entries }, { ledger, sender }) {
    requireAdmin(sender);
    const batchId = batch.id;
    const storedBatch = await ledger.orderBatches.one({ id: batchId });
    ledger.orderBatches.put({ ...(storedBatch ?? batch), isDownloaded: true });

    const storedEntries = await ledger.orderBatchEntries.findAny(
      entries.map(({ visitId }) => ({ batchId, visitId })),
    );
    const storedVisitIds = new Set(storedEntries.map(({ visitId }) => visitId));
    const missingEntries = entries.filter(({ visitId }) => !storedVisitIds.has(visitId));
    for (const entry of missingEntries) ledger.orderBatchEntries.put({ ...entry, batchId });
    return { kept: missingEntries.length };
  },
};
