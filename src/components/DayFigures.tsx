import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayCounts } from '../domain/counts';
import { useFormats } from '../hooks/contexts';
import { StatStrip } from './StatStrip';

/** A day's five counts. */
export function DayFigures({ counts, onCard }: { counts: DayCounts; onCard?: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  return (
    <StatStrip
      onCard={onCard}
      stats={[
        { label: t('counts.visits'), value: format.number(counts.visits) },
        { label: t('counts.orders'), value: format.number(counts.orders) },
        { label: t('counts.total'), value: format.money(counts.orderTotal) },
        { label: t('counts.distance'), value: format.kilometres(counts.distanceKm) },
        {
          label: t(counts.hoursUnconfirmed ? 'counts.hoursUnconfirmed' : 'counts.hours'),
          value: format.hours(counts.hours),
        },
      ]}
    />
  );
}
