import { useTranslation } from 'react-i18next';
import { dayOf } from '../../domain/days';
import { INVITE_CODE_LENGTH, type Invite } from '../../domain/teams';
import { useFormats, useIdentity } from '../../hooks/contexts';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

/** Formats the code of an invite in two groups, and its expiry in the user's time zone. */
export function useInviteText({ code, expiresAt }: Invite): { code: string; expiry: string } {
  const { t } = useTranslation('members');
  const format = useFormats();
  const { zone } = useIdentity();
  return {
    code: `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`,
    expiry: t('invites.expiry', {
      day: format.day(dayOf(expiresAt, zone), 'short'),
      time: format.time(expiresAt),
    }),
  };
}
