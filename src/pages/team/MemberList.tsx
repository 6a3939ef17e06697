import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote } from '../../components/EmptyNote';
import { PageList } from '../../components/Page';
import { Section } from '../../components/Section';
import { filterMembers, type MemberFilter, type MemberSummary } from '../../domain/teamOverview';
import { space } from '../../theme/tokens';
import { MemberCard } from './MemberCard';
import { StatusFilter } from './StatusFilter';

export const EMPTY_FILTER: MemberFilter = { searchText: '', status: null };

interface MemberListProps {
  members: readonly MemberSummary[];
  filter: MemberFilter;
  selectedUserId: string | undefined;
  /** Rendered above the list, except during a search, so that the results clear the keyboard. */
  summary: ReactNode;
  onFilterChange(filter: MemberFilter): void;
  onSelect(userId: string): void;
}

export function MemberList({
  members,
  filter,
  selectedUserId,
  summary,
  onFilterChange,
  onSelect,
}: MemberListProps): ReactNode {
  const { t } = useTranslation('team');
  return (
    <PageList
      data={filterMembers(members, filter)}
      keyExtractor={({ userId }) => userId}
      initialNumToRender={6}
      ListHeaderComponent={
        <View style={styles.header}>
          {filter.searchText === '' && summary}
          <Section title={t('people')}>
            <StatusFilter
              members={members}
              value={filter.status}
              onChange={(status) => onFilterChange({ ...filter, status })}
            />
          </Section>
        </View>
      }
      ListEmptyComponent={
        <EmptyNote
          icon={SearchNormal1}
          tone="neutral"
          title={t('noMatch.title')}
          body={t('noMatch.body')}
          action={{ label: t('noMatch.action'), onPress: () => onFilterChange(EMPTY_FILTER) }}
        />
      }
      renderItem={({ item }) => (
        <View style={styles.item}>
          <MemberCard
            member={item}
            isSelected={item.userId === selectedUserId}
            onSelect={onSelect}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.cards, marginBottom: space.cards },
  item: { marginBottom: space.cards },
});
