import type { Collection } from '../../../src/domain/feed';
import type { OperationKind } from '../../../src/domain/operations';
import { attendanceHandler } from '../attendance/clocking';
import { pingsHandler } from '../attendance/pings';
import { attendanceCorrectionHandler } from '../corrections/attendanceCorrectionHandler';
import { orderCorrectionHandler } from '../corrections/orderCorrectionHandler';
import { customerHandler } from '../customers/editing';
import { batchReceiptHandler } from '../exports/batches/receiptHandler';
import { flagReviewHandler } from '../flags/reviewHandler';
import { guidanceHandler } from '../guidance/commenting';
import { planHandler } from '../plans/planning';
import { productHandler } from '../products/editing';
import { reportHandler } from '../reports/reporting';
import { targetHandler } from '../targets/setting';
import { visitHandler } from '../visits/registering';
import type { Handler } from './operationContext';

/** Serves both the single-record routes and a push. */
export const HANDLERS: { [K in OperationKind]: Handler<K> } = {
  customers: customerHandler,
  products: productHandler,
  attendance: attendanceHandler,
  visits: visitHandler,
  reports: reportHandler,
  plans: planHandler,
  orderCorrections: orderCorrectionHandler,
  attendanceCorrections: attendanceCorrectionHandler,
  orderBatchReceipts: batchReceiptHandler,
  targets: targetHandler,
  flags: flagReviewHandler,
  guidance: guidanceHandler,
  pings: pingsHandler,
};

export const OPERATION_KINDS = Object.keys(HANDLERS) as OperationKind[];

/** Returns the collection of the record that an operation of `kind` writes. Pings and receipts have none. */
export function getWrittenCollection(kind: OperationKind): Collection | 'flags' {
  if (kind === 'orderCorrections') return 'visits';
  return kind === 'attendanceCorrections' ? 'attendance' : (kind as Collection | 'flags');
}
