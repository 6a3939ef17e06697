import type { Icon } from 'iconsax-react-nativejs';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import type { ClockActions } from '../attendance/useClockActions';
import { useScreens } from '../navigation';
import { useStartVisit } from '../visit/useStartVisit';
import type { TodayOverview } from './useTodayOverview';

export type NextActionProps = Pick<
  TodayOverview,
  'nextAction' | 'stops' | 'isFirstSyncComplete'
> & {
  clockActions: ClockActions;
};

interface ButtonContent {
  label: string;
  icon?: Icon;
  onPress(): void;
}

interface NextActionContent {
  overline: string;
  title: string;
  body: string;
  primaryButton?: ButtonContent & { busy?: boolean };
  secondaryButton?: ButtonContent;
}

/** Maps `nextAction` to the text and buttons of the headline card. */
export function useNextActionContent({
  nextAction,
  stops,
  isFirstSyncComplete,
  clockActions,
}: NextActionProps): NextActionContent {
  const { t } = useTranslation(['home', 'attendance']);
  const format = useFormats();
  const screens = useScreens();
  const startVisit = useStartVisit();
  const today = useToday();
  const openReport = (): void => screens.navigate('DailyReport');

  switch (nextAction.kind) {
    case 'clockIn': {
      const { busy, run } = clockActions.clockIn;
      const count = stops.filter(({ status }) => status === 'planned').length;
      return {
        overline: t(busy ? 'attendance:locating' : 'next.clockIn.overline'),
        title: t('next.clockIn.title'),
        body: count > 0 ? t('next.clockIn.stops', { count }) : t('next.clockIn.body'),
        primaryButton: { label: t('attendance:clockIn'), icon: LoginCurve, busy, onPress: run },
      };
    }
    case 'resume': {
      const { customerId, customerName, checkInAt } = nextAction.visit;
      return {
        overline: t('next.resume.overline'),
        title: customerName,
        body: t('next.resume.since', {
          day: format.daysAgo(checkInAt, today),
          time: format.time(checkInAt),
        }),
        primaryButton: { label: t('next.resume.action'), onPress: () => startVisit(customerId) },
      };
    }
    case 'stop': {
      const { customer, distanceM } = nextAction.stop;
      return {
        overline: joinWithDots(
          t('next.stop.overline'),
          distanceM !== null && format.distance(distanceM),
        ),
        title: customer.name,
        body: customer.address,
        primaryButton: { label: t('next.stop.action'), onPress: () => startVisit(customer.id) },
      };
    }
    case 'anyCustomer': {
      const planState = stops.length > 0 ? 'planDone' : 'noPlan';
      return {
        overline: t(`next.anyCustomer.${isFirstSyncComplete ? planState : 'planPending'}`),
        title: t('next.anyCustomer.title'),
        body: t('next.anyCustomer.body'),
        primaryButton: {
          label: t('next.anyCustomer.action'),
          onPress: () => screens.navigate('Tabs', { screen: 'Customers' }),
        },
        secondaryButton: {
          label: t('attendance:clockOut'),
          onPress: clockActions.openClockOutSheet,
        },
      };
    }
    case 'report':
      return {
        ...t('next.report', { returnObjects: true }),
        primaryButton: {
          label: t('attendance:report.write'),
          icon: DocumentText,
          onPress: openReport,
        },
      };
    case 'done':
      return {
        ...t('next.done', { returnObjects: true }),
        secondaryButton: { label: t('attendance:report.open'), onPress: openReport },
      };
  }
}
