import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminGuard } from '../../components/AdminGuard';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { useLocal } from '../../hooks/useLocal';
import { readMembers } from '../../services/members';
import type { ScreenProps } from '../navigation';
import { MemberFormPage } from './MemberFormPage';

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>): ReactNode {
  const { t } = useTranslation('members');
  const members = useLocal(readMembers);
  const member = members?.find(({ id }) => id === route.params.memberId);
  return (
    <AdminGuard namespace="settings">
      {members && member ? (
        <MemberFormPage key={member.id} member={member} members={members} />
      ) : (
        <Page title={t('form.title')}>
          {members ? (
            <EmptyNote icon={Profile2User} title={t('missing.title')} body={t('missing.body')} />
          ) : (
            <Spinner />
          )}
        </Page>
      )}
    </AdminGuard>
  );
}
