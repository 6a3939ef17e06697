import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MainButton } from '../../components/buttons';
import { GradeTile } from '../../components/GradeTile';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import type { Labels } from '../../services/customers/labels';
import type { Lookalike } from '../../services/customers/lookalikes';

interface LookalikeSheetProps {
  lookalikes: readonly Lookalike[];
  labels: Labels | undefined;
  onOpen(customerId: string): void;
  onGoOn(): void;
  onClose(): void;
}

/** Warns of likely duplicates: the rep opens one, or saves all the same. */
export function LookalikeSheet({
  lookalikes,
  labels,
  onOpen,
  onGoOn,
  onClose,
}: LookalikeSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const format = useFormats();
  return (
    <Sheet title={t('duplicate.title')} onClose={onClose}>
      <ThemedText color="secondary">{t('duplicate.body')}</ThemedText>
      <View>
        {lookalikes.map(({ customer, ...likeness }) => (
          <Row
            key={customer.id}
            leading={<GradeTile grade={labels?.grades.get(customer.gradeId)} />}
            title={customer.name}
            body={joinWithDots(
              customer.archived && t('archived'),
              customer.address,
              customer.phone,
            )}
            onPress={() => onOpen(customer.id)}
          >
            <ThemedText type="status" color="warning">
              {likeness.by === 'phone'
                ? t('duplicate.phone')
                : t('duplicate.name', { distance: format.distance(likeness.distanceM) })}
            </ThemedText>
          </Row>
        ))}
      </View>
      <MainButton icon={TickCircle} label={t('duplicate.goOn')} onPress={onGoOn} />
    </Sheet>
  );
}
