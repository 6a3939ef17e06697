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
import { QueryFallback } from '../../components/QueryFallback';
import { ThemedText } from '../../components/ThemedText';
import { monthOf, type Month } from '../../domain/days';
import { groupCopyableTargets, hasAnyFigure } from '../../domain/targets';
import type { Member } from '../../domain/teams';
import { useFormats } from '../../hooks/contexts';
import { useNow, useToday } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import type { TargetRow } from '../../services/targets/reads';
import { space } from '../../theme/tokens';
import { CopyTargetsSheet } from './CopyTargetsSheet';
import { MemberTargetCard } from './MemberTargetCard';
import { MonthStepper } from './MonthStepper';
import { TargetFormSheet } from './TargetFormSheet';
import { useTargets } from './useTargets';

interface TargetListPageProps {
  members: readonly Member[];
  month: Month;
  /** The member whose form is open at first. */
  initialEditedUserId: string | undefined;
  onMonthChange(month: Month): void;
}

export function TargetListPage({
  members,
  month,
  initialEditedUserId,
  onMonthChange,
}: TargetListPageProps): ReactNode {
  const { t } = useTranslation(['targets', 'team', 'common']);
  const format = useFormats();
  const now = useNow();
  const isCurrentMonth = monthOf(useToday()) === month;
  const { rows, search, setSearch, updatedAt, errorMessage, isStale, refetch } = useTargets(
    members,
    month,
  );
  const [editedUserId, setEditedUserId] = useState(initialEditedUserId);
  const [bulkAction, setBulkAction] = useState<'copy' | 'apply' | null>(null);
  // Held in state, so that the open form keeps its input while `rows` is reloaded.
  const [editedRow, setEditedRow] = useState<TargetRow>();
  const requestedRow = rows?.find(({ userId }) => userId === editedUserId);
  if (editedRow?.userId !== editedUserId && editedRow !== requestedRow) setEditedRow(requestedRow);
  const activeRows = rows?.filter(({ active }) => active) ?? [];
  const memberCount = activeRows.length;
  const targetCount = activeRows.filter(({ target }) => hasAnyFigure(target)).length;
  const { unset, conflicting } = groupCopyableTargets(activeRows);
  const canCopy = unset.length + conflicting.length > 0;
  const BulkSheet = bulkAction === 'copy' ? CopyTargetsSheet : TargetFormSheet;

  function renderEmptyState(): ReactNode {
    // Every member is deactivated and has no figures in `month`.
    if (rows && search === '')
      return <EmptyNote icon={People} {...t('empty', { returnObjects: true })} />;
    if (rows)
      return (
        <EmptyNote
          icon={SearchNormal1}
          {...t('noMatch', { returnObjects: true })}
          action={{ label: t('team:noMatch.action'), onPress: () => setSearch('') }}
        />
      );
    return (
      <QueryFallback errorTitle={t('unavailable')} errorMessage={errorMessage} onRetry={refetch} />
    );
  }

  return (
    <Page
      list
      title={t('common:sections.targets')}
      status={joinWithDots(
        memberCount > 0 && t('status', { targetCount, memberCount }),
        updatedAt && t('updated', { when: format.ago(updatedAt, now) }),
      )}
      pinned={
        <>
          <MonthStepper month={month} onChange={onMonthChange} />
          <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
        </>
      }
      dock={
        memberCount > 0 && (
          <>
            {canCopy && (
              <View style={styles.copyButton}>
                <SideButton label={t('copy.action')} onPress={() => setBulkAction('copy')} />
              </View>
            )}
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
          <MemberTargetCard row={item} month={month} onEdit={setEditedUserId} />
        )}
        ListHeaderComponent={isStale ? <Banner tone="warning" message={t('outdated')} /> : null}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponent={
          isCurrentMonth && targetCount > 0 ? (
            <ThemedText type="detail" color="secondary" centered>
              {t('paceLegend')}
            </ThemedText>
          ) : null
        }
        ListEmptyComponent={<View style={styles.emptyState}>{renderEmptyState()}</View>}
      />
      {editedRow && (
        <TargetFormSheet
          month={month}
          rows={[editedRow]}
          onClose={() => setEditedUserId(undefined)}
        />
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
