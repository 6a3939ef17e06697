import { useTranslation } from 'react-i18next';
import type { Point } from '../../domain/geo';
import { useFormats } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { dotted } from '../../i18n/formats';
import { readNearbyCustomerName } from '../../services/attendance/reads';
import { formatLocation } from './attendanceLabels';

const NO_BREAK_SPACE = '\u00A0';

/** Formats `position` as the nearest customer or as coordinates, followed by `accuracyM`. */
export function useLocationLabel(
  position: Point | null,
  accuracyM: number | null = null,
): string | null {
  const { t } = useTranslation('attendance');
  const format = useFormats();
  const customerName = useLocal(readNearbyCustomerName, position) ?? null;
  return (
    position &&
    dotted(
      formatLocation(position, customerName, t),
      accuracyM !== null &&
        t('accuracy', { distance: format.distance(accuracyM).replace(' ', NO_BREAK_SPACE) }),
    )
  );
}
