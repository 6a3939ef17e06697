import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { SplitView } from '../../components/SplitView';
import { leadsPeople } from '../../domain/access';
import { useIdentity } from '../../hooks/contexts';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { ScreenProps } from '../navigation';
import { MemberDayPage } from './MemberDayPage';
import { TeamOverviewPage } from './TeamOverviewPage';

export function TeamScreen({ route, navigation }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation('team');
  const { user } = useIdentity();
  const isWide = useIsWideLayout();
  const selectedUserId = route.params?.userId;
  const selectMember = useCallback(
    (userId: string) => {
      if (isWide) navigation.setParams({ userId });
      else navigation.navigate('MemberDay', { userId });
    },
    [isWide, navigation],
  );

  if (!leadsPeople(user))
    return (
      <Page title={t('title')}>
        <EmptyNote icon={Lock} {...t('managersOnly', { returnObjects: true })} />
      </Page>
    );

  return (
    <SplitView
      list={<TeamOverviewPage selectedUserId={selectedUserId} onSelect={selectMember} />}
      detail={
        selectedUserId ? (
          <MemberDayPage
            userId={selectedUserId}
            requestedDate={route.params?.date}
            onDateChange={(date) => navigation.setParams({ date })}
          />
        ) : null
      }
      placeholder={{ icon: People, ...t('day.placeholder', { returnObjects: true }) }}
      onCloseDetail={() => navigation.setParams({ userId: undefined, date: undefined })}
    />
  );
}
