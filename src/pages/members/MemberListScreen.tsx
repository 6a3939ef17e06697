import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminGuard } from '../../components/AdminGuard';
import { RowSlice } from '../../components/Card';
import { ChipStrip, ChoiceChip, StateChip } from '../../components/chips';
import { EmptyNote } from '../../components/EmptyNote';
import { SearchField } from '../../components/fields/SearchField';
import { Initials } from '../../components/Initials';
import { Page, PageList } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinWithDots } from '../../i18n/formats';
import { readMembers } from '../../services/members';
import type { ScreenProps } from '../navigation';
import { useFormatPosition } from './useFormatPosition';
import { useInviteAction } from './useInviteAction';
import { MEMBER_FILTERS, useMemberSearch } from './useMemberSearch';

export function MemberListScreen({ navigation }: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation('members');
  const { user, team } = useIdentity();
  const sync = useSyncSummary();
  const members = useLocal(readMembers);
  const search = useMemberSearch(members);
  const formatPosition = useFormatPosition(members);
  const matches = search.getMatches(search.filter);
  const inviteAction = useInviteAction();

  return (
    <AdminGuard namespace="settings">
      <Page
        list
        title={t('list.title')}
        status={joinWithDots(team.name, sync.text)}
        actions={<RoundButton look="accent" {...inviteAction} />}
        pinned={
          <>
            <SearchField
              placeholder={t('list.search')}
              value={search.searchText}
              onChangeText={search.setSearchText}
            />
            <ChipStrip>
              {MEMBER_FILTERS.map((filter) => (
                <ChoiceChip
                  key={filter}
                  role="radio"
                  label={t(`list.filters.${filter}`, { count: search.getMatches(filter).length })}
                  selected={filter === search.filter}
                  onPress={() => search.setFilter(filter)}
                />
              ))}
            </ChipStrip>
          </>
        }
      >
        <PageList
          scrollResetKey={`${search.filter}:${search.searchText}`}
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item: member, index }) => (
            <RowSlice first={index === 0} last={index === matches.length - 1}>
              <Row
                lines={2}
                leading={<Initials name={member.name} />}
                title={member.name}
                body={formatPosition(member)}
                trailing={
                  member.id === user.id && <StateChip tone="accent" label={t('list.you')} />
                }
                onPress={() => navigation.navigate('MemberForm', { memberId: member.id })}
              />
            </RowSlice>
          )}
          ListEmptyComponent={
            members ? (
              <EmptyNote
                icon={SearchNormal1}
                title={t('list.empty.title')}
                body={t('list.empty.body')}
                action={inviteAction}
              />
            ) : (
              <Spinner />
            )
          }
        />
      </Page>
    </AdminGuard>
  );
}
