import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatStrip } from '../../components/StatStrip';
import type { TeamTotals } from '../../domain/teamOverview';
import { useFormats } from '../../hooks/contexts';

export function TeamTotalsStrip({ totals }: { totals: TeamTotals }): ReactNode {
  const { t } = useTranslation('team');
  const format = useFormats();
  const { visitCount, orderTotal, planProgress } = totals;
  const planText =
    planProgress === null
      ? t('totals.noPlan')
      : t('totals.percent', { value: Math.round(planProgress * 100) });
  return (
    <StatStrip
      stats={[
        { label: t('totals.visits'), value: format.number(visitCount) },
        { label: t('totals.ordered'), value: format.money(orderTotal) },
        { label: t('totals.plan'), value: planText },
      ]}
    />
  );
}
