import type { Icon } from 'iconsax-react-nativejs';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { useTranslation } from 'react-i18next';
import type { Hindrance } from '../../services/visits/openVisit';
import { useScreens } from '../navigation';

interface WayRound {
  icon: Icon;
  title: string;
  body: string;
  action: { label: string; onPress(): void };
}

/** Puts what stops a visit into words, with the one thing to do about it. */
export function useWayRound(): (hindrance: Hindrance) => WayRound {
  const { t } = useTranslation('visit');
  const screens = useScreens();
  return (hindrance) => {
    const { kind } = hindrance;
    const other = hindrance.kind === 'other_visit' ? hindrance : undefined;
    return {
      icon: other ? Shop : Clock,
      title: t(`hindrance.${kind}.title`),
      body: t(`hindrance.${kind}.body`, { name: other?.customerName }),
      action: {
        label: t(`hindrance.${kind}.action`),
        onPress() {
          if (other) screens.navigate('Visit', { customerId: other.customerId });
          else screens.navigate('Attendance', kind === 'not_in' ? { clockIn: true } : undefined);
        },
      },
    };
  };
}
