import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { FormChoiceField } from '../../components/fields/FormChoiceField';
import { Page } from '../../components/Page';
import { RetryBanner } from '../../components/RetryBanner';
import { listSuccessors } from '../../domain/reportingLines';
import type { Member } from '../../domain/teams';
import { useIdentity } from '../../hooks/contexts';
import { RequestErrorBanner } from '../auth/RequestErrorBanner';
import { buildZoneChoices, formatZoneName } from '../auth/teamChoices';
import { ProfileCard } from '../settings/ProfileCard';
import { MemberActions } from './MemberActions';
import { useManagerFieldProps, useRoleFieldProps } from './memberChoices';
import { useAssignments } from './useAssignments';
import { useMemberForm } from './useMemberForm';

interface MemberFormPageProps {
  member: Member;
  members: readonly Member[];
}

export function MemberFormPage({ member, members }: MemberFormPageProps): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const { team } = useIdentity();
  const assignments = useAssignments(member.id);
  const { form, managerCandidates, needsSuccessor } = useMemberForm(member, members);
  const roleFieldProps = useRoleFieldProps();
  const managerFieldProps = useManagerFieldProps(managerCandidates);
  const successorFieldProps = useManagerFieldProps(listSuccessors(member, members));
  const [zoneChoices] = useState(() => buildZoneChoices(member.timeZone ?? team.timeZone));
  const teamZoneLabel = t('fields.teamZone', { zone: formatZoneName(team.timeZone) });
  const directReports = members.filter(
    ({ managerId, active }) => active && managerId === member.id,
  );

  return (
    <Page
      title={t('form.title')}
      status={assignments.lastSyncText}
      pinned={<RequestErrorBanner request={form} />}
      dock={
        <MainButton
          fill
          icon={TickCircle}
          label={t('common:save')}
          disabled={!form.formState.isDirty}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {assignments.errorMessage && !form.requestError ? (
        <RetryBanner message={assignments.errorMessage} onRetry={assignments.refetch} />
      ) : null}
      <ProfileCard
        member={member}
        counts={[
          { label: t('stats.customers'), count: assignments.counts?.customerCount },
          { label: t('stats.stops'), count: assignments.counts?.stopCount },
          { label: t('stats.directReports'), count: directReports.length },
        ]}
      />
      <Card>
        <FormChoiceField control={form.control} name="role" {...roleFieldProps} />
        {needsSuccessor && (
          <FormChoiceField
            control={form.control}
            name="subordinatesTo"
            {...successorFieldProps}
            label={t('fields.subordinatesTo')}
            hint={t('fields.subordinatesToHint')}
          />
        )}
        <FormChoiceField control={form.control} name="managerId" {...managerFieldProps} />
        <FormChoiceField
          control={form.control}
          name="timeZone"
          icon={Clock}
          label={t('fields.zone')}
          options={[{ value: null, label: teamZoneLabel }, ...zoneChoices]}
        />
      </Card>
      <MemberActions member={member} members={members} assignments={assignments} />
    </Page>
  );
}
