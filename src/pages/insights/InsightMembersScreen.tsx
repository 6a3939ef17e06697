import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowSlice } from '../../components/Card';
import { Page, PageList } from '../../components/Page';
import { sortMembers } from '../../domain/insightFigures';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { sizes } from '../../theme/tokens';
import type { ScreenProps } from '../navigation';
import { StaleDataBanner, useUpdatedText } from '../team/queryStatus';
import { InsightFallback } from './InsightFallback';
import { DEFAULT_MEMBER_SORT, MemberTableHeader, MemberTableRow } from './memberTable';
import { useInsights } from './useInsights';
import { useScopeLabel } from './useScopeLabel';

/** The complete member table, virtualised. */
export function InsightMembersScreen({ route }: ScreenProps<'InsightMembers'>): ReactNode {
  const { t } = useTranslation('insights');
  const format = useFormats();
  const { filter, query } = useInsights(route.params);
  const [sort, setSort] = useState(DEFAULT_MEMBER_SORT);
  const members = useMemo(() => sortMembers(query.data?.members ?? [], sort), [query.data, sort]);
  const status = joinWithDots(
    useScopeLabel(filter),
    format.day(filter.month, 'monthAndYear'),
    useUpdatedText(query),
  );

  return (
    <Page
      list
      title={t('people.title')}
      status={status}
      maxWidth={sizes.dashboard}
      pinned={
        <>
          <StaleDataBanner query={query} />
          {query.data && <MemberTableHeader sort={sort} onChange={setSort} />}
        </>
      }
    >
      <PageList
        data={members}
        keyExtractor={({ userId }) => userId}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <RowSlice first={index === 0} last={index === members.length - 1}>
            <MemberTableRow member={item} month={filter.month} />
          </RowSlice>
        )}
        ListEmptyComponent={<InsightFallback query={query} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ list: { maxWidth: sizes.dashboard } });
