import type { Day } from '../../../../src/domain/days';
import { orderReference, type OrderLine, type Outcome } from '../../../../src/domain/visits';
import type { Column } from '../exportTable';
import { formatEnumValue } from './cellText';

export interface MemberDayFields {
  date: Day;
  repName: string;
  repEmail: string;
}

export const MEMBER_DAY_COLUMNS: Column<MemberDayFields>[] = [
  { header: 'Date', type: 'date', getValue: (row) => row.date },
  { header: 'Rep', type: 'text', getValue: (row) => row.repName },
  { header: 'Rep email', type: 'text', getValue: (row) => row.repEmail },
];

export interface VisitFields extends MemberDayFields {
  visitId: string;
  outcome: Outcome | '';
  customerCode: string;
  customerName: string;
  customerAddress: string;
}

export const VISIT_COLUMNS: Column<VisitFields>[] = [
  {
    header: 'Reference',
    type: 'text',
    getValue: ({ visitId, date }) => orderReference({ id: visitId, date }),
  },
  ...MEMBER_DAY_COLUMNS,
  { header: 'Customer code', type: 'text', getValue: (row) => row.customerCode },
  { header: 'Customer name', type: 'text', getValue: (row) => row.customerName },
  { header: 'Customer address', type: 'text', getValue: (row) => row.customerAddress },
  { header: 'Outcome', type: 'text', getValue: (row) => formatEnumValue(row.outcome) },
];

/** `sku` and `unit` are null for a line whose product is not in the catalogue. */
export interface ProductFields {
  sku: string | null;
  productName: string | null;
  unit: string | null;
  qty: number | null;
}

export const PRODUCT_COLUMNS: Column<ProductFields>[] = [
  { header: 'SKU', type: 'text', getValue: (row) => row.sku },
  { header: 'Product', type: 'text', getValue: (row) => row.productName },
  { header: 'Unit', type: 'text', getValue: (row) => row.unit },
  { header: 'Quantity', type: 'number', getValue: (row) => row.qty },
];

export type OrderLineFields = ProductFields &
  Pick<OrderLine, 'listPrice' | 'unitPrice' | 'lineTotal'>;

export type OrderRow = VisitFields & OrderLineFields & { correctionReason: string | null };

export const ORDER_COLUMNS: Column<OrderRow>[] = [
  ...VISIT_COLUMNS,
  ...PRODUCT_COLUMNS,
  { header: 'List price', type: 'decimal', getValue: (row) => row.listPrice },
  { header: 'Sold price', type: 'decimal', getValue: (row) => row.unitPrice },
  { header: 'Line total', type: 'decimal', getValue: (row) => row.lineTotal },
  { header: 'Correction reason', type: 'text', getValue: (row) => row.correctionReason },
];
