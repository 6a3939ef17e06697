import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { PeriodSection } from '../../components/PeriodSection';
import { shiftMonth } from '../../domain/days';
import { useFormats } from '../../hooks/contexts';
import { dotted } from '../../i18n/formats';
import { sizes } from '../../theme/tokens';
import type { ScreenProps } from '../navigation';
import { StaleDataBanner, useUpdatedText } from '../team/queryStatus';
import { Dashboard } from './Dashboard';
import { InsightFallback } from './InsightFallback';
import { ScopePicker } from './ScopePicker';
import { useInsights } from './useInsights';
import { useScopeLabel } from './useScopeLabel';

export function InsightsScreen({ route, navigation }: ScreenProps<'Insights'>): ReactNode {
  const { t } = useTranslation(['common', 'targets']);
  const format = useFormats();
  const { filter, query } = useInsights(route.params);
  const status = dotted(useScopeLabel(filter), useUpdatedText(query));

  function changeMonth(offset: number): void {
    navigation.setParams({ month: shiftMonth(filter.month, offset) });
  }

  return (
    <Page
      title={t('sections.insights')}
      status={status}
      maxWidth={sizes.dashboard}
      actions={<ScopePicker scope={filter} onChange={(scope) => navigation.setParams(scope)} />}
      pinned={
        <PeriodSection
          title={format.day(filter.month, 'monthAndYear')}
          previous={{ label: t('targets:previousMonth'), onPress: () => changeMonth(-1) }}
          next={{ label: t('targets:nextMonth'), onPress: () => changeMonth(1) }}
        />
      }
    >
      <StaleDataBanner query={query} />
      {query.data ? (
        <Dashboard insights={query.data} filter={filter} />
      ) : (
        <InsightFallback query={query} />
      )}
    </Page>
  );
}
