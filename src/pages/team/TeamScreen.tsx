import People from 'iconsax-react-nativejs/dist/esm/People';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerGuard } from '../../components/ManagerGuard';
import { SplitView } from '../../components/SplitView';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { ScreenProps } from '../navigation';
import { MemberDayPage } from './MemberDayPage';
import { TeamOverviewPage } from './TeamOverviewPage';

export function TeamScreen({ route, navigation }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation('team');
  const isWide = useIsWideLayout();
  const selectedUserId = route.params?.userId;
  const selectMember = useCallback(
    (userId: string) => {
      if (isWide) navigation.setParams({ userId });
      else navigation.navigate('MemberDay', { userId });
    },
    [isWide, navigation],
  );

  return (
    <ManagerGuard title={t('title')}>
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
    </ManagerGuard>
  );
}
