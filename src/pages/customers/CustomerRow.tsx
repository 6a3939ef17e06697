import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateChip } from '../../components/chips';
import { GradeTile } from '../../components/GradeTile';
import { Row } from '../../components/Row';
import { SyncChip } from '../../components/SyncChip';
import { ThemedText } from '../../components/ThemedText';
import type { Customer } from '../../domain/customers';
import type { Day } from '../../domain/days';
import { pinOf, type Point } from '../../domain/geo';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import type { Labels } from '../../services/customers/labels';
import { subjectOf } from '../../services/outbox/entries';
import { distanceTo } from './distanceTo';
import { LastVisitCaption } from './LastVisitCaption';

interface CustomerRowProps {
  customer: Customer;
  labels: Labels | undefined;
  position: Point | null;
  today: Day;
  /** Whether the customer's detail is displayed beside the list. */
  isOpen?: boolean;
  onPressIn?(customerId: string): void;
  onPress(customerId: string): void;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  labels,
  position,
  today,
  isOpen,
  onPressIn,
  onPress,
}: CustomerRowProps): ReactNode {
  const { t } = useTranslation('customers');
  const format = useFormats();
  const { id } = customer;
  const distance = distanceTo(customer, position, format);
  const grade = labels?.grades.get(customer.gradeId);

  return (
    <Row
      card
      isSelected={isOpen}
      lines={1}
      title={customer.name}
      body={joinWithDots(labels?.categories.get(customer.categoryId)?.name, customer.address)}
      leading={<GradeTile grade={grade} />}
      trailing={
        distance !== null && (
          <ThemedText type="section" figures>
            {distance}
          </ThemedText>
        )
      }
      onPressIn={() => onPressIn?.(id)}
      onPress={() => onPress(id)}
    >
      <View style={styles.states}>
        <LastVisitCaption customer={customer} grade={grade} today={today} />
        {!pinOf(customer) && <StateChip tone="warning" label={t('needsPin')} />}
        <SyncChip subject={subjectOf('customers', id)} />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  states: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 3 },
});
