import type { Choice } from '../../components/ChoiceSheet';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { readVisibleMembers } from '../../services/members';
import { buildMemberChoice } from '../members/memberChoices';

/** Returns the active members to whom the user may hand records, except `excludedId`. */
export function useRecipientChoices(excludedId?: string): Choice<string>[] {
  const members = useLocal(readVisibleMembers, useIdentity().user) ?? [];
  return members.filter(({ id, active }) => active && id !== excludedId).map(buildMemberChoice);
}
