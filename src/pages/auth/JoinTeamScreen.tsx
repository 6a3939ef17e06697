import People from 'iconsax-react-nativejs/dist/esm/People';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useInFront } from '../../hooks/useInFront';
import { signOut, updateMembership } from '../../redux/sessionThunks';
import { useStoreDispatch, useStoreState } from '../../redux/storeHooks';
import { fetchMembership } from '../../services/membership';
import type { GuestProps } from './navigation';
import { LinkPrompt, GuestPage } from './GuestPage';
import { InviteForm, useInviteForm } from './InviteForm';

/** Refetches the membership on foreground, to detect a team joined on another device. */
function useMembershipRefresh(): void {
  const dispatch = useStoreDispatch();
  const isForeground = useInFront();
  useEffect(() => {
    if (!isForeground) return;
    // Errors of this background request are ignored: `joinOrCreateTeam` repeats the lookup.
    dispatch(updateMembership(fetchMembership)).catch(() => undefined);
  }, [dispatch, isForeground]);
}

export function JoinTeamScreen({ navigation }: GuestProps<'JoinTeam'>): ReactNode {
  const { t } = useTranslation('auth');
  const dispatch = useStoreDispatch();
  const email = useStoreState(({ session }) => session.current?.user.email ?? '');
  const inviteForm = useInviteForm();
  const signOutAction = useAction(() => dispatch(signOut()));
  useMembershipRefresh();

  return (
    <GuestPage
      title={t('join.title')}
      subtitle={t('join.subtitle')}
      footer={<LinkPrompt text={`${email} ·`} label={t('signOut')} onPress={signOutAction.run} />}
    >
      <Card headline>
        <InviteForm form={inviteForm} />
      </Card>
      <Section title={t('join.noTeam')}>
        <Row
          card
          aria-label={t('create.title')}
          title={t('create.title')}
          body={t('join.createBody')}
          leading={<IconWell icon={People} />}
          onPress={() => navigation.navigate('CreateTeam')}
        />
      </Section>
    </GuestPage>
  );
}
