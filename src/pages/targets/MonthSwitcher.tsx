import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { RoundButton } from '../../components/RoundButton';
import { Words } from '../../components/Words';
import { shiftMonth, type Month } from '../../domain/days';
import { useFormats } from '../../hooks/contexts';

export function MonthSwitcher({
  month,
  onChange,
}: {
  month: Month;
  onChange(month: Month): void;
}): ReactNode {
  const { t } = useTranslation('targets');
  const format = useFormats();
  return (
    <Card style={styles.card}>
      <RoundButton
        icon={ArrowLeft2}
        label={t('previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Words type="button" color="heading" centered aria-live="polite" style={styles.month}>
        {format.day(month, 'monthAndYear')}
      </Words>
      <RoundButton
        icon={ArrowRight2}
        label={t('nextMonth')}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  month: { flex: 1 },
});
