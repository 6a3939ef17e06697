import type { Icon } from 'iconsax-react-nativejs';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { useTranslation } from 'react-i18next';
import type { VisitBlocker } from '../../services/visits/openVisit';
import { useScreens } from '../navigation';

interface BlockerPrompt {
  icon: Icon;
  title: string;
  body: string;
  action: { label: string; onPress(): void };
}

/** Returns a function that maps a blocker to its message and the action that resolves it. */
export function useBlockerPrompt(): (blocker: VisitBlocker) => BlockerPrompt {
  const { t } = useTranslation('visit');
  const screens = useScreens();
  return (blocker) => {
    const { kind } = blocker;
    const otherVisit = blocker.kind === 'other_visit' ? blocker : undefined;
    return {
      icon: otherVisit ? Shop : Clock,
      title: t(`blocker.${kind}.title`),
      body: t(`blocker.${kind}.body`, { name: otherVisit?.customerName ?? '' }),
      action: {
        label: t(`blocker.${kind}.action`),
        onPress() {
          if (otherVisit) screens.navigate('Visit', { customerId: otherVisit.customerId });
          else screens.navigate('Attendance', kind === 'not_in' ? { clockIn: true } : undefined);
        },
      },
    };
  };
}
