import Hierarchy from 'iconsax-react-nativejs/dist/esm/Hierarchy';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, type Choice } from '../../components/ChoiceSheet';
import { IconWell } from '../../components/IconWell';
import { RoundButton } from '../../components/RoundButton';
import type { InsightQuery } from '../../domain/insights';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { joinWithDots } from '../../i18n/formats';
import { readVisibleMembers } from '../../services/members';
import { buildMemberChoice } from '../members/memberChoices';

type Scope = Pick<InsightQuery, 'managerId' | 'userId'>;

const formatScopeKey = ({ managerId = '', userId = '' }: Scope): string => `${managerId}/${userId}`;

function parseScopeKey(key: string): Scope {
  const [managerId, userId] = key.split('/');
  return { managerId: managerId || undefined, userId: userId || undefined };
}

/** Selects everyone, one manager's team or one member. Hidden if the user may see nobody else. */
export function ScopePicker({
  scope,
  onChange,
}: {
  scope: Scope;
  onChange(scope: Scope): void;
}): ReactNode {
  const { t } = useTranslation('insights');
  const { user } = useIdentity();
  const members = useLocal(readVisibleMembers, user) ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (members.length < 2) return null;

  function buildOptions(): Choice<string>[] {
    const managerIds = new Set(members.map(({ managerId }) => managerId));
    // A manager's own team is the same scope as everyone.
    if (user.role !== 'admin') managerIds.delete(user.id);
    const teamOptions = members
      .filter(({ id }) => managerIds.has(id))
      .map(({ id, name }) => ({
        value: formatScopeKey({ managerId: id }),
        label: t('scope.team', { name }),
        detail: t('scope.teamDetail'),
        leading: <IconWell icon={Hierarchy} />,
      }));
    const memberOptions = members.map((member) => ({
      ...buildMemberChoice(member),
      value: formatScopeKey({ userId: member.id }),
      detail: joinWithDots(!member.active && t('scope.leaver'), member.email),
    }));
    return [
      {
        value: formatScopeKey({}),
        label: t('scope.everyone'),
        leading: <IconWell icon={People} />,
      },
      ...teamOptions,
      ...memberOptions,
    ];
  }

  return (
    <>
      <RoundButton icon={People} label={t('scope.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={t('scope.title')}
          options={buildOptions()}
          value={formatScopeKey(scope)}
          onChange={(key) => onChange(parseScopeKey(key))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
