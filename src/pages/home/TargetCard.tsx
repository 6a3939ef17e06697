import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ThemedText } from '../../components/ThemedText';
import { useFormats } from '../../hooks/contexts';
import type { MonthProgress } from '../../services/home/monthProgress';
import { TargetBars } from '../targets/TargetBars';

interface TargetCardProps {
  progress: MonthProgress;
  timeZone: string;
}

export function TargetCard({ progress, timeZone }: TargetCardProps): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormats();
  return (
    <Card headline style={styles.card}>
      <ThemedText role="heading" aria-level={2} type="strong">
        {t('targets.title', { month: format.day(progress.month, 'month') })}
      </ThemedText>
      <TargetBars {...progress} timeZone={timeZone} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 9 } });
