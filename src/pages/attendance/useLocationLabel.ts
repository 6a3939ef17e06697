import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useTileSource } from '../../components/map/useTileSource';
import type { Point } from '../../domain/geo';
import { useFormats } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { joinWithDots } from '../../i18n/formats';
import { useReverseGeocodeQuery } from '../../redux/mapQueries';
import { readNearbyCustomerName } from '../../services/attendance/reads';
import { formatLocation } from './attendanceLabels';

const NO_BREAK_SPACE = '\u00A0';

/** Returns the address of `position`, or null unless the server is reachable and has street data. */
function useStreetAddress(position: Point | null): string | null {
  const hasStreets = useTileSource() !== null;
  const query = hasStreets && position ? { lat: position.lat, lng: position.lng } : skipToken;
  return useReverseGeocodeQuery(query).currentData?.address ?? null;
}

/** Formats `position` as its street, the nearest customer or coordinates, then `accuracyM`. */
export function useLocationLabel(
  position: Point | null,
  accuracyM: number | null = null,
): string | null {
  const { t } = useTranslation('attendance');
  const format = useFormats();
  const customerName = useLocal(readNearbyCustomerName, position) ?? null;
  const address = useStreetAddress(position);
  return (
    position &&
    joinWithDots(
      address ?? formatLocation(position, customerName, t),
      accuracyM !== null &&
        t('accuracy', { distance: format.distance(accuracyM).replace(' ', NO_BREAK_SPACE) }),
    )
  );
}
