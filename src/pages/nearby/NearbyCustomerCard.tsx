import type { ReactNode } from 'react';
import type { Point } from '../../domain/geo';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { readLabels } from '../../services/customers/labels';
import { readCustomersByIds } from '../../services/customers/nearby';
import { CustomerRow } from '../customers/CustomerRow';

interface NearbyCustomerCardProps {
  customerId: string;
  position: Point;
  onPress(customerId: string): void;
}

export function NearbyCustomerCard({
  customerId,
  ...rowProps
}: NearbyCustomerCardProps): ReactNode {
  const today = useToday();
  const labels = useLocal(readLabels);
  const customer = useLocal(readCustomersByIds, [customerId])?.[0];
  return (
    customer && <CustomerRow customer={customer} labels={labels} today={today} {...rowProps} />
  );
}
