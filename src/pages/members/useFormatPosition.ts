import { useTranslation } from 'react-i18next';
import type { Member } from '../../domain/teams';

/** Returns a function that formats the role and manager of a member or an invite. */
export function useFormatPosition(
  members: readonly Member[] = [],
): (position: Pick<Member, 'role' | 'managerId'>) => string {
  const { t } = useTranslation(['members', 'settings']);
  return ({ role, managerId }) => {
    const roleName = t(`settings:roles.${role}`);
    const manager = members.find(({ id }) => id === managerId);
    return manager ? t('position', { role: roleName, manager: manager.name }) : roleName;
  };
}
