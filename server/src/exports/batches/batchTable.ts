import { sql } from 'kysely';
import type { BatchEntry, OrderBatch } from '../../../../src/domain/orderBatches';
import type { Database } from '../../database/tables';
import { getCellValues, type Column, type ExportTable } from '../exportTable';
import { formatEnumValue } from '../tables/cellText';
import { ORDER_COLUMNS, type OrderLineFields, type OrderRow } from '../tables/sharedColumns';
import { ORDER_SNAPSHOT, type OrderSnapshot } from './orderSnapshot';

const ENTRIES_PER_PAGE = 50;

type BatchRow = OrderRow & Pick<BatchEntry, 'change'>;

interface EntryRow extends Pick<BatchEntry, 'seq' | 'visitId' | 'date' | 'change'> {
  snapshot: OrderSnapshot | null;
}

const BATCH_COLUMNS: Column<BatchRow>[] = [
  { header: 'Change', type: 'text', getValue: (row) => formatEnumValue(row.change) },
  ...ORDER_COLUMNS,
];

const EMPTY_LINE: OrderLineFields = {
  sku: null,
  productName: null,
  unit: null,
  qty: null,
  listPrice: '',
  unitPrice: '',
  lineTotal: '',
};

/** The placeholder for a revision that was lost in a restore and has not been replayed. */
const MISSING_ORDER: OrderSnapshot = {
  repName: '',
  repEmail: '',
  customerCode: '',
  customerName: '',
  customerAddress: '',
  outcome: '',
  correctionReason: null,
  lines: [
    {
      ...EMPTY_LINE,
      productName: 'This order has not come back since the server was restored from a backup.',
    },
  ],
};

/** Returns a row per order line, or one row without a line for a cancellation. */
function buildBatchRows({ snapshot, ...entry }: EntryRow): BatchRow[] {
  const { lines, ...order } = snapshot ?? MISSING_ORDER;
  // `Object.assign` is several times faster than three spreads in Node 20.
  return (lines ?? [EMPTY_LINE]).map((line) => Object.assign({}, entry, order, line));
}

export function createBatchTable(db: Database, teamId: string, batch: OrderBatch): ExportTable {
  return {
    columns: BATCH_COLUMNS,
    countRows: async () => batch.rowCount,
    async *readPages() {
      let lastSeq: number | undefined = 0;
      while (lastSeq !== undefined) {
        // An entry that a receipt recreated has no stored snapshot.
        const { rows }: { rows: EntryRow[] } = await sql<EntryRow>`
          select seq, visit_id, date, change, coalesce(snapshot, ${ORDER_SNAPSHOT}) as snapshot
          from order_batch_entries as entries
          where team_id = ${teamId} and batch_id = ${batch.id} and seq > ${lastSeq}
          order by seq limit ${ENTRIES_PER_PAGE}`.execute(db);
        yield getCellValues(rows.flatMap(buildBatchRows), BATCH_COLUMNS);
        lastSeq = rows[ENTRIES_PER_PAGE - 1]?.seq;
      }
    },
  };
}
