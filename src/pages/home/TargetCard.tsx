import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Words } from '../../components/Words';
import type { Money } from '../../domain/money';
import { getMonthPace, targetShare } from '../../domain/targets';
import { useFormats } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { dotted } from '../../i18n/formats';
import type { MonthProgress } from '../../services/home/monthProgress';

const METRICS = ['visits', 'orderAmount', 'newCustomers'] as const;

export function TargetCard({
  progress: { month, actual, target },
}: {
  progress: MonthProgress;
}): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormats();
  const pace = getMonthPace(month, useToday());
  const formatValue = (value: number | Money): string =>
    typeof value === 'number' ? format.number(value) : format.roundMoney(value);
  return (
    <Card headline style={styles.card}>
      <Words role="heading" aria-level={2} type="strong">
        {t('targets.title', { month: format.day(month, 'month') })}
      </Words>
      {METRICS.map((metric) => {
        const ratio = targetShare(actual[metric], target?.[metric]);
        return (
          <ProgressBar
            key={metric}
            label={t(`targets.${metric}`)}
            progress={ratio ?? 0}
            pace={ratio === null ? undefined : pace}
            valueText={
              target && ratio !== null
                ? t('targets.of', {
                    actual: formatValue(actual[metric]),
                    target: formatValue(target[metric]),
                  })
                : dotted(
                    Number(actual[metric]) > 0 && formatValue(actual[metric]),
                    t('targets.none'),
                  )
            }
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 9 } });
