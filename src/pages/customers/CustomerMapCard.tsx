import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedRows, RowGroup } from '../../components/Card';
import { MapCard } from '../../components/map/MapCard';
import type { Grade } from '../../domain/catalogue';
import type { Customer } from '../../domain/customers';
import { pinOf } from '../../domain/geo';
import { createCustomerMarker, getGradeAppearance } from './createCustomerMarker';

interface CustomerMapCardProps {
  customer: Customer;
  grade: Grade | undefined;
  children: ReactNode;
}

/** A card of rows, under a small map if `customer` has a pin. */
export function CustomerMapCard({ customer, grade, children }: CustomerMapCardProps): ReactNode {
  const { t } = useTranslation('customers');
  const pin = pinOf(customer);
  if (!pin) return <RowGroup>{children}</RowGroup>;
  const marker = createCustomerMarker(customer, pin, grade && getGradeAppearance(grade, t));
  return (
    <MapCard height={130} markers={[marker]}>
      <DividedRows>{children}</DividedRows>
    </MapCard>
  );
}
