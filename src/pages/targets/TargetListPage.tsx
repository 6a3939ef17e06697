import People from 'iconsax-react-nativejs/dist/esm/People';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { MainButton, SideButton } from '../../components/buttons';
import { EmptyNote } from '../../components/EmptyNote';
import { SearchField } from '../../components/fields/SearchField';
import { Page, PageList } from '../../components/Page';
import { PeriodSection } from '../../components/PeriodSection';
import { QueryFallback } from '../../components/QueryFallback';
import { Words } from '../../components/Words';
import { monthOf, shiftMonth, type Month } from '../../domain/days';
import { hasAnyFigure } from '../../domain/targets';
import type { Member } from '../../domain/teams';
import { useFormats } from '../../hooks/contexts';
import { useNow, useToday } from '../../hooks/useNow';
import { dotted } from '../../i18n/formats';
import type { TargetRow } from '../../services/targets/reads';
import { space } from '../../theme/tokens';
import { CopyTargetsSheet } from './CopyTargetsSheet';
import { MemberTargetCard } from './MemberTargetCard';
import { TargetFormSheet } from './TargetFormSheet';
import { useTargets } from './useTargets';

interface TargetListPageProps {
  members: readonly Member[];
  month: Month;
  onMonthChange(month: Month): void;
}

export function TargetListPage({ members, month, onMonthChange }: TargetListPageProps): ReactNode {
  const { t } = useTranslation(['targets', 'common']);
  const format = useFormats();
  const now = useNow();
  const isCurrentMonth = monthOf(useToday()) === month;
  const { rows, search, setSearch, updatedAt, errorMessage, isStale, refetch } = useTargets(
    members,
    month,
  );
  const [editedRow, setEditedRow] = useState<TargetRow | null>(null);
  const [bulkAction, setBulkAction] = useState<'copy' | 'apply' | null>(null);
  const activeRows = rows?.filter(({ active }) => active) ?? [];
  const memberCount = activeRows.length;
  const targetCount = activeRows.filter(({ target }) => hasAnyFigure(target)).length;
  const BulkSheet = bulkAction === 'copy' ? CopyTargetsSheet : TargetFormSheet;

  function renderEmptyState(): ReactNode {
    if (rows) return <EmptyNote icon={SearchNormal1} {...t('noMatch', { returnObjects: true })} />;
    return (
      <QueryFallback errorTitle={t('unavailable')} errorMessage={errorMessage} onRetry={refetch} />
    );
  }

  return (
    <Page
      list
      title={t('common:sections.targets')}
      status={dotted(
        memberCount > 0 && t('status', { targetCount, memberCount }),
        updatedAt && t('updated', { when: format.ago(updatedAt, now) }),
      )}
      pinned={
        <>
          <PeriodSection
            title={format.day(month, 'monthAndYear')}
            previous={{
              label: t('previousMonth'),
              onPress: () => onMonthChange(shiftMonth(month, -1)),
            }}
            next={{ label: t('nextMonth'), onPress: () => onMonthChange(shiftMonth(month, 1)) }}
          />
          <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
        </>
      }
      dock={
        memberCount > 0 && (
          <>
            <View style={styles.copyButton}>
              <SideButton label={t('copy.action')} onPress={() => setBulkAction('copy')} />
            </View>
            <MainButton
              fill
              label={
                search.trim()
                  ? t('apply.actionFiltered', { count: memberCount })
                  : t('apply.action')
              }
              icon={People}
              onPress={() => setBulkAction('apply')}
            />
          </>
        )
      }
    >
      <PageList
        data={rows}
        keyExtractor={({ userId }) => userId}
        initialNumToRender={4}
        renderItem={({ item }) => (
          <MemberTargetCard row={item} month={month} onEdit={setEditedRow} />
        )}
        ListHeaderComponent={isStale ? <Banner tone="warning" message={t('outdated')} /> : null}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponent={
          isCurrentMonth && targetCount > 0 ? (
            <Words type="detail" color="secondary" centered>
              {t('paceLegend')}
            </Words>
          ) : null
        }
        ListEmptyComponent={<View style={styles.emptyState}>{renderEmptyState()}</View>}
      />
      {editedRow && (
        <TargetFormSheet month={month} rows={[editedRow]} onClose={() => setEditedRow(null)} />
      )}
      {bulkAction && (
        <BulkSheet month={month} rows={activeRows} onClose={() => setBulkAction(null)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  copyButton: { maxWidth: '45%' },
  listHeader: { marginBottom: space.cards },
  emptyState: { flexGrow: 1 },
});
