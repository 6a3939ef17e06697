import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SideButton } from '../../components/buttons';
import { RowGroup } from '../../components/Card';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { leadsPeople } from '../../domain/access';
import { formatServerUrl } from '../../domain/serverAddress';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinWithDots } from '../../i18n/formats';
import { useStoreState } from '../../redux/storeHooks';
import { readTeamSummary, type TeamSummary } from '../../services/membership';
import { formatZoneName } from '../auth/teamChoices';
import { LanguageRow } from '../language/LanguageRow';
import { useScreens } from '../navigation';
import { AboutGroup } from './AboutGroup';
import { NameSheet, PasswordSheet } from './accountSheets';
import { JoinTeamSheet } from './JoinTeamSheet';
import { CatalogueGroup, PeopleGroup } from './managementGroups';
import { ProfileCard } from './ProfileCard';
import { ValueRow, SettingRow } from './rows';
import { useSignOut } from './useSignOut';

const COUNT_KEYS = ['memberCount', 'customerCount', 'productCount'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { user, team } = useIdentity();
  const summary = useLocal(readTeamSummary, user.managerId);
  const sync = useSyncSummary();
  const signOut = useSignOut();
  const isAdmin = user.role === 'admin';
  return (
    <Page title={t('common:sections.settings')} status={joinWithDots(team.name, sync.text)}>
      <ProfileCard
        member={user}
        counts={COUNT_KEYS.map((key) => ({ label: t(`stats.${key}`), count: summary?.[key] }))}
      />
      <AccountGroup />
      {leadsPeople(user) && <PeopleGroup isAdmin={isAdmin} />}
      {isAdmin && <CatalogueGroup />}
      <TeamGroup summary={summary} />
      <DeviceGroup />
      <AboutGroup />
      <SideButton destructive icon={Logout} label={t('signOut.action')} onPress={signOut.run} />
    </Page>
  );
}

function AccountGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const [openForm, setOpenForm] = useState<'name' | 'password' | null>(null);
  const closeForm = (): void => setOpenForm(null);
  return (
    <Section title={t('account.title')}>
      <RowGroup>
        <SettingRow icon={Edit2} title={t('account.name')} onPress={() => setOpenForm('name')} />
        <SettingRow
          icon={Lock}
          title={t('account.password')}
          onPress={() => setOpenForm('password')}
        />
      </RowGroup>
      {openForm === 'name' && <NameSheet onClose={closeForm} />}
      {openForm === 'password' && <PasswordSheet onClose={closeForm} />}
    </Section>
  );
}

function TeamGroup({ summary }: { summary?: TeamSummary }): ReactNode {
  const { t } = useTranslation('settings');
  const { user, team, zone } = useIdentity();
  const screens = useScreens();
  const [isInviteSheetOpen, setInviteSheetOpen] = useState(false);
  return (
    <Section title={t('team.title')}>
      <RowGroup>
        {user.role === 'admin' && (
          <SettingRow
            icon={People}
            aria-label={t('teamForm.title')}
            title={t('teamForm.title')}
            body={t('teamForm.description')}
            onPress={() => screens.navigate('TeamForm')}
          />
        )}
        {summary?.isEmpty && (
          <SettingRow
            icon={Ticket}
            aria-label={t('team.join')}
            title={t('team.join')}
            body={t('team.joinBody')}
            onPress={() => setInviteSheetOpen(true)}
          />
        )}
        <ValueRow label={t('team.name')} value={team.name} />
        {summary?.managerName ? (
          <ValueRow label={t('team.manager')} value={summary.managerName} />
        ) : null}
        <ValueRow label={t('team.zone')} value={formatZoneName(zone)} />
        <ValueRow label={t('team.currency')} value={team.currency} />
      </RowGroup>
      {isInviteSheetOpen && <JoinTeamSheet onClose={() => setInviteSheetOpen(false)} />}
    </Section>
  );
}

function DeviceGroup(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const screens = useScreens();
  const sync = useSyncSummary();
  const serverUrl = useStoreState(({ session }) => session.current?.serverUrl ?? '');
  return (
    <Section title={t('app.title')}>
      <RowGroup>
        <LanguageRow />
        <SettingRow
          icon={Refresh2}
          tone={sync.failed > 0 ? 'error' : 'accent'}
          title={t('common:sections.sync')}
          body={sync.text}
          onPress={() => screens.navigate('Sync')}
        />
        <ValueRow label={t('app.server')} value={formatServerUrl(serverUrl)} />
      </RowGroup>
    </Section>
  );
}
