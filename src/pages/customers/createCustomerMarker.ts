import type { TFunction } from 'i18next';
import type { MapMarker } from '../../components/map/mapContent';
import type { Grade } from '../../domain/catalogue';
import type { Customer } from '../../domain/customers';
import type { Point } from '../../domain/geo';
import { colors } from '../../theme/tokens';

interface GradeAppearance {
  label: string;
  color: string;
  /** Follows the customer's name in the marker's accessible name. */
  nameSuffix: string;
}

const UNGRADED_APPEARANCE: GradeAppearance = { label: '•', color: colors.accent, nameSuffix: '' };

export function getGradeAppearance(
  { code, color }: Grade,
  t: TFunction<'customers'>,
): GradeAppearance {
  return { label: code, color, nameSuffix: `, ${t('detail.grade', { code })}` };
}

export function createCustomerMarker(
  { id, name }: Pick<Customer, 'id' | 'name'>,
  point: Point,
  { label, color, nameSuffix }: GradeAppearance = UNGRADED_APPEARANCE,
): MapMarker {
  return { id, point, label, color, accessibleName: name + nameSuffix };
}
