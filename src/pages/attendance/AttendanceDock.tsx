import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton, SideButton } from '../../components/buttons';
import type { AttendanceState } from '../../domain/attendance';
import { useScreens } from '../navigation';
import type { ClockActions } from './useClockActions';

interface AttendanceDockProps {
  state: AttendanceState;
  clockActions: ClockActions;
  hasSelfie: boolean;
  onOpenCamera(): void;
}

/** The docked buttons for `state`: selfie and clock-in, selfie and clock-out, or the daily report. */
export function AttendanceDock({
  state,
  clockActions: { clockIn, openClockOutSheet },
  hasSelfie,
  onOpenCamera,
}: AttendanceDockProps): ReactNode {
  const { t } = useTranslation('attendance');
  const screens = useScreens();
  if (state === 'out') {
    return (
      <MainButton
        fill
        label={t('report.open')}
        icon={DocumentText}
        onPress={() => screens.navigate('DailyReport')}
      />
    );
  }
  return (
    <>
      <SideButton
        iconOnly
        icon={Camera}
        label={t(hasSelfie ? 'selfie.retake' : 'selfie.take')}
        disabled={clockIn.busy}
        onPress={onOpenCamera}
      />
      {state === 'in' ? (
        <MainButton fill label={t('clockOut')} icon={LogoutCurve} onPress={openClockOutSheet} />
      ) : (
        <MainButton
          fill
          label={t('clockIn')}
          icon={LoginCurve}
          busy={clockIn.busy}
          onPress={clockIn.run}
        />
      )}
    </>
  );
}
