import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import { dayOf } from '../../domain/days';
import { getMonthPace, TARGET_METRICS, targetShare } from '../../domain/targets';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import type { MonthProgress } from '../../services/home/monthProgress';
import { formatFigure } from './formatFigure';

interface TargetBarsProps extends MonthProgress {
  /** The member's time zone, in which today's pace is marked. */
  timeZone: string;
}

/** One progress bar for each of the month's three figures. */
export function TargetBars({ month, actual, target, timeZone }: TargetBarsProps): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormats();
  const pace = getMonthPace(month, dayOf(useNow(), timeZone));
  return TARGET_METRICS.map((metric) => {
    const ratio = targetShare(actual[metric], target?.[metric]);
    const actualText = formatFigure(actual[metric], format);
    return (
      <ProgressBar
        key={metric}
        label={t(`targets.${metric}`)}
        progress={ratio ?? 0}
        pace={ratio === null ? undefined : pace}
        valueText={
          target && ratio !== null
            ? t('targets.of', { actual: actualText, target: formatFigure(target[metric], format) })
            : joinWithDots(Number(actual[metric]) > 0 && actualText, t('targets.none'))
        }
      />
    );
  });
}
