import { useTranslation } from 'react-i18next';
import { leadsPeople } from '../../domain/access';
import type { InsightQuery } from '../../domain/insights';
import { useIdentity } from '../../hooks/contexts';
import { useMemberProfile } from '../../hooks/useMemberProfile';

/** Names the part of the team that a query covers. Empty while the member's name is loading. */
export function useScopeLabel({ userId, managerId }: InsightQuery): string {
  const { t } = useTranslation('insights');
  const { user } = useIdentity();
  const { name = '' } = useMemberProfile(userId ?? managerId ?? user.id);
  if (userId) return name;
  if (managerId) return name && t('scope.team', { name });
  return leadsPeople(user) ? t('scope.everyone') : name;
}
