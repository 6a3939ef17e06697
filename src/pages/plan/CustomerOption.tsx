import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateChip } from '../../components/chips';
import { GradeTile } from '../../components/GradeTile';
import { Row } from '../../components/Row';
import { UncheckedCircle } from '../../components/UncheckedCircle';
import type { Grade } from '../../domain/catalogue';
import type { Customer } from '../../domain/customers';
import type { Day } from '../../domain/days';
import { joinWithDots } from '../../i18n/formats';
import { colors } from '../../theme/tokens';
import { LastVisitCaption } from '../customers/LastVisitCaption';

interface CustomerOptionProps {
  customer: Customer;
  grade: Grade | undefined;
  /** Shown before the address. */
  detail: string | null | undefined;
  today: Day;
  dueDate: Day;
  isPlanned: boolean;
  isSelected: boolean;
  onToggle(customerId: string): void;
}

/** A customer as a checkbox row. It is disabled if the customer is already in the plan. */
export function CustomerOption({
  customer,
  grade,
  detail,
  today,
  dueDate,
  isPlanned,
  isSelected,
  onToggle,
}: CustomerOptionProps): ReactNode {
  const { t } = useTranslation('plan');
  const checkbox = isSelected ? (
    <TickCircle variant="Bold" size={28} color={colors.accent} />
  ) : (
    <UncheckedCircle />
  );
  return (
    <Row
      role="checkbox"
      aria-checked={isPlanned || isSelected}
      disabled={isPlanned}
      lines={1}
      leading={<GradeTile grade={grade} />}
      title={customer.name}
      body={joinWithDots(detail, customer.address)}
      trailing={isPlanned ? <StateChip tone="neutral" label={t('add.inPlan')} /> : checkbox}
      chevron={false}
      onPress={() => onToggle(customer.id)}
    >
      <View style={styles.caption}>
        <LastVisitCaption customer={customer} grade={grade} today={today} dueDate={dueDate} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'flex-start' },
});
