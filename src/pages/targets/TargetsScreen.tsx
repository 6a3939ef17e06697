import People from 'iconsax-react-nativejs/dist/esm/People';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { ManagerGuard } from '../../components/ManagerGuard';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { monthOf } from '../../domain/days';
import * as field from '../../domain/fields';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { readManagedMembers } from '../../services/targets/reads';
import type { ScreenProps } from '../navigation';
import { TargetListPage } from './TargetListPage';

export function TargetsScreen({ route, navigation }: ScreenProps<'Targets'>): ReactNode {
  const { t } = useTranslation(['targets', 'common']);
  const { user } = useIdentity();
  const currentMonth = monthOf(useToday());
  const members = useLocal(readManagedMembers, user);
  if (members?.length) {
    return (
      <TargetListPage
        members={members}
        month={field.month.safeParse(route.params?.month).data ?? currentMonth}
        initialEditedUserId={route.params?.userId}
        onMonthChange={(month) => navigation.setParams({ month })}
      />
    );
  }

  const title = t('common:sections.targets');
  return (
    <ManagerGuard title={title}>
      <Page title={title} status="">
        {members ? (
          <EmptyNote icon={People} {...t('empty', { returnObjects: true })} />
        ) : (
          <Spinner />
        )}
      </Page>
    </ManagerGuard>
  );
}
