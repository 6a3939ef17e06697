import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../../components/map/mapContent';
import type { Point } from '../../domain/geo';
import { useLocal } from '../../hooks/useLocal';
import { readLabels } from '../../services/customers/labels';
import { findNearbyCustomers } from '../../services/customers/nearby';
import { createCustomerMarker, getGradeAppearance } from '../customers/createCustomerMarker';

/** Returns a marker per customer within `radiusM`, nearest first, or undefined while loading. */
export function useNearbyMarkers(position: Point, radiusM: number): MapMarker[] | undefined {
  const { t } = useTranslation('customers');
  const grades = useLocal(readLabels)?.grades;
  const customers = useLocal(findNearbyCustomers, position, radiusM);

  return useMemo(() => {
    if (!customers || !grades) return undefined;
    // Translating once per grade, not per customer, matters with thousands of markers.
    const appearances = new Map(
      [...grades].map(([id, grade]) => [id, getGradeAppearance(grade, t)]),
    );
    return customers.map((customer) =>
      createCustomerMarker(customer, customer, appearances.get(customer.gradeId)),
    );
  }, [customers, grades, t]);
}
