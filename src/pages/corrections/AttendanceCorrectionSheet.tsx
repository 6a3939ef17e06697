import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MainButton } from '../../components/buttons';
import { ChipStrip, ChoiceChip } from '../../components/chips';
import { ReasonField } from '../../components/fields/ReasonField';
import { FormSheet } from '../../components/FormSheet';
import { ThemedText } from '../../components/ThemedText';
import type { CorrectableDay } from '../../domain/attendanceCorrectionForm';
import { useFormats, useIdentity } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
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
  const { form, isToday, isClockOutOptional, saveTask } = useAttendanceCorrectionForm(day, onClose);
  const {
    control,
    setValue,
    clearErrors,
    formState: { isDirty },
  } = form;
  const [outAt, isOvernight] = useWatch({ control, name: ['outAt', 'isOvernight'] });

  function toggleOvernight(): void {
    setValue('isOvernight', !isOvernight, { shouldDirty: true });
    clearErrors('outAt');
  }

  const keepOpenAction = {
    label: t('attendance.keepOpen'),
    onPress: () => setValue('outAt', '', { shouldDirty: true, shouldValidate: true }),
  };

  return (
    <FormSheet
      title={t(day.attendance ? 'attendance.correct' : 'attendance.add')}
      isDirty={isDirty}
      onClose={onClose}
    >
      <ThemedText color="secondary">
        {joinWithDots(format.day(day.date, 'long'), day.timeZone !== zone && day.timeZone)}
      </ThemedText>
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
        hint={t('reasonHint')}
        presets={t('attendance.presets', { returnObjects: true })}
      />
      <MainButton label={t('save')} icon={TickCircle} busy={saveTask.busy} onPress={saveTask.run} />
    </FormSheet>
  );
}
