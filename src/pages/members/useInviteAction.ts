import type { Icon } from 'iconsax-react-nativejs';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import { useTranslation } from 'react-i18next';
import { useScreens } from '../navigation';

/** Returns the props of a button that opens the form for a new invite. */
export function useInviteAction(): { icon: Icon; label: string; onPress(): void } {
  const { t } = useTranslation('members');
  const screens = useScreens();
  return {
    icon: UserAdd,
    label: t('list.invite'),
    onPress: () => screens.navigate('Invites', { create: true }),
  };
}
