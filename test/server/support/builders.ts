import { randomUUID } from 'node:crypto';
import { aLine, aProduct, aVisit } from '../../support/samples';

export const buildOperation = (kind: string, record: unknown, fields = {}) => ({
  id: randomUUID(),
  kind,
  record,
  ...fields,
});

export const buildVisit = (customer: { id: string }, fields = {}) =>
  aVisit({ customerId: customer.id, ...fields });

/** 3 × 12.50 and 2 × 4.00, which total 45.50. */
export const buildOrderLines = () => [
  aLine(3, aProduct()),
  aLine(2, aProduct({ unitPrice: '4.00' })),
];

export const buildArray = <T>(length: number, buildItem: (index: number) => T) =>
  Array.from({ length }, (_, index) => buildItem(index));
