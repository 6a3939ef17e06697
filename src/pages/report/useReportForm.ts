import { zodResolver } from '@hookform/resolvers/zod';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DayCounts } from '../../domain/counts';
import { reportTextSchema, type ReportText } from '../../domain/reports';
import { checkInDay } from '../../domain/visitDraft';
import { getErrorMessage } from '../../feedback/getErrorMessage';
import { showSuccessToast, showErrorToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useLocal } from '../../hooks/useLocal';
import { useWorkday } from '../../hooks/useWorkday';
import { saveReportDraft, submitReport } from '../../services/reports/actions';
import type { OwnReport } from '../../services/reports/reads';
import { readOpenVisit } from '../../services/visits/openVisit';

interface ReportFormView {
  control: Control<Partial<ReportText>, unknown, ReportText>;
  counts?: DayCounts;
  /** Reasons why `counts` may be incomplete. */
  warnings: string[];
  submit: Task;
}

export function useReportForm({ date, text }: OwnReport): ReportFormView {
  const { t } = useTranslation('report');
  const book = useBook();
  const confirm = useConfirm();
  const workday = useWorkday(date);
  const openVisit = useLocal(readOpenVisit);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(reportTextSchema),
    defaultValues: text,
    mode: 'onChange',
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          saveReportDraft(book, date, values).catch((error) =>
            showErrorToast(getErrorMessage(error)),
          ),
      }),
    [subscribe, book, date],
  );

  const warnings: string[] = [];
  if (openVisit && checkInDay(openVisit) === date)
    warnings.push(t('visitOpen', { shop: openVisit.customerName }));
  if (workday?.attendance?.state === 'in') warnings.push(t('stillIn'));

  const submit = useAction<[]>(
    handleSubmit(async (values) => {
      const isConfirmed = await confirm({
        title: t('confirm.title'),
        body: [t('confirm.locks'), ...warnings].join('\n\n'),
        confirm: t('confirm.action'),
        icon: Lock1,
      });
      if (!isConfirmed) return;
      await submitReport(book, date, values);
      showSuccessToast(t('done'));
    }),
  );

  return { control, counts: workday?.counts, warnings, submit };
}
