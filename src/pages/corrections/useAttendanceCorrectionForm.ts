import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getRecordedAttendance } from '../../domain/attendance';
import {
  attendanceFormSchema,
  getAttendanceFormValues,
  parseAttendanceTimes,
  type AttendanceFormValues,
  type CorrectableDay,
} from '../../domain/attendanceCorrectionForm';
import { dayOf } from '../../domain/days';
import { FieldProblem, ruleMessage } from '../../domain/problems';
import { showSuccessToast, showErrorToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { say } from '../../i18n';
import { correctAttendance } from '../../services/corrections/actions';

const closedDaySchema = attendanceFormSchema.extend({ outAt: attendanceFormSchema.shape.inAt });

interface AttendanceCorrectionForm {
  form: UseFormReturn<AttendanceFormValues>;
  isToday: boolean;
  /** True for the current day of a member who has clocked in but not out. */
  isClockOutOptional: boolean;
  saveTask: Task;
}

export function useAttendanceCorrectionForm(
  day: CorrectableDay,
  onSaved: () => void,
): AttendanceCorrectionForm {
  const { t } = useTranslation('corrections');
  const book = useBook();
  const { attendance, userId, date, timeZone } = day;
  const isToday = dayOf(useNow(), timeZone) === date;
  const isClockOutOptional =
    isToday && attendance !== null && getRecordedAttendance(attendance)?.outAt === null;
  const [defaultValues] = useState(() => getAttendanceFormValues(day));
  const form = useForm<AttendanceFormValues>({
    resolver: zodResolver(isClockOutOptional ? attendanceFormSchema : closedDaySchema),
    defaultValues,
  });

  const saveTask = useAction(
    form.handleSubmit(async (values) => {
      const times = parseAttendanceTimes(day, values);
      const isUnchanged =
        times.inAt === attendance?.inAt &&
        times.outAt === attendance.outAt &&
        !attendance.autoClosed;
      if (isUnchanged) return form.setError('inAt', { message: t('attendance.unchanged') });
      await correctAttendance(book, attendance, {
        userId,
        date,
        timeZone,
        ...times,
        reason: values.reason,
      });
      showSuccessToast(t('attendance.saved'));
      onSaved();
    }),
    (message, error) => {
      if (!(error instanceof FieldProblem)) return showErrorToast(message);
      form.setError(error.field === 'inAt' ? 'inAt' : 'outAt', {
        message: ruleMessage(error.broken, say),
      });
    },
  );
  return { form, isToday, isClockOutOptional, saveTask };
}
