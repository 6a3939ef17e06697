import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MainButton } from '../../components/buttons';
import { ChipStrip, ChoiceChip } from '../../components/chips';
import { Sheet } from '../../components/Sheet';
import { Words } from '../../components/Words';
import type { CorrectableDay } from '../../domain/attendanceCorrectionForm';
import { useFormats, useIdentity } from '../../hooks/contexts';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { dotted } from '../../i18n/formats';
import { ReasonField } from './ReasonField';
import { TimeField } from './TimeField';
import { useAttendanceCorrectionForm } from './useAttendanceCorrectionForm';

export function AttendanceCorrectionSheet({
  day,
  onClose,
}: {
  day: CorrectableDay;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('corrections');
  const format = useFormats();
  const { zone } = useIdentity();
  const confirmDiscard = useConfirmDiscard();
  const { form, isToday, isClockOutOptional, saveTask } = useAttendanceCorrectionForm(day, onClose);
  const {
    control,
    setValue,
    clearErrors,
    formState: { isDirty },
  } = form;
  const [outAt, isOvernight] = useWatch({ control, name: ['outAt', 'isOvernight'] });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  function toggleOvernight(): void {
    setValue('isOvernight', !isOvernight, { shouldDirty: true });
    clearErrors('outAt');
  }

  const keepOpenAction = {
    label: t('attendance.keepOpen'),
    onPress: () => setValue('outAt', '', { shouldDirty: true, shouldValidate: true }),
  };

  return (
    <Sheet
      title={t(day.attendance ? 'attendance.correct' : 'attendance.add')}
      onClose={requestClose}
    >
      <Words color="secondary">
        {dotted(format.day(day.date, 'long'), day.timeZone !== zone && day.timeZone)}
      </Words>
      <TimeField control={control} name="inAt" placeholder={t('attendance.chooseTime')} />
      <TimeField
        control={control}
        name="outAt"
        placeholder={t(isClockOutOptional ? 'attendance.notClockedOut' : 'attendance.chooseTime')}
      />
      {!isToday && (
        <ChipStrip>
          <ChoiceChip
            onCard
            role="checkbox"
            label={t('attendance.nextDay')}
            selected={isOvernight}
            onPress={toggleOvernight}
          />
        </ChipStrip>
      )}
      {isToday && outAt !== '' && (isClockOutOptional || !day.attendance) && (
        <Banner
          tone="warning"
          message={t('attendance.endsToday')}
          action={isClockOutOptional ? keepOpenAction : undefined}
        />
      )}
      <ReasonField
        control={control}
        name="reason"
        presets={t('attendance.presets', { returnObjects: true })}
      />
      <MainButton label={t('save')} icon={TickCircle} busy={saveTask.busy} onPress={saveTask.run} />
    </Sheet>
  );
}
