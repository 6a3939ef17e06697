import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { joinWithDots } from '../../i18n/formats';
import { sizes } from '../../theme/tokens';
import type { ScreenProps } from '../navigation';
import { MonthStepper } from '../targets/MonthStepper';
import { StaleDataBanner, useUpdatedText } from '../team/queryStatus';
import { Dashboard } from './Dashboard';
import { InsightFallback } from './InsightFallback';
import { ScopePicker } from './ScopePicker';
import { useInsights } from './useInsights';
import { useScopeLabel } from './useScopeLabel';

export function InsightsScreen({ route, navigation }: ScreenProps<'Insights'>): ReactNode {
  const { t } = useTranslation();
  const { filter, query } = useInsights(route.params);
  const status = joinWithDots(useScopeLabel(filter), useUpdatedText(query));

  return (
    <Page
      title={t('sections.insights')}
      status={status}
      maxWidth={sizes.dashboard}
      actions={<ScopePicker scope={filter} onChange={(scope) => navigation.setParams(scope)} />}
      pinned={
        <MonthStepper month={filter.month} onChange={(month) => navigation.setParams({ month })} />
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
