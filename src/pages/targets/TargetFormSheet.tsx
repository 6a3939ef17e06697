import { zodResolver } from '@hookform/resolvers/zod';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { getNextFieldProps } from '../../components/fields/getNextFieldProps';
import { FormField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { ThemedText } from '../../components/ThemedText';
import type { Month } from '../../domain/days';
import { createTargetFormSchema, getTargetFormValues } from '../../domain/targetForm';
import { TARGET_METRICS, ZERO_FIGURES } from '../../domain/targets';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { joinWithDots } from '../../i18n/formats';
import { setTargets } from '../../services/targets/actions';
import type { TargetRow } from '../../services/targets/reads';
import { formatFigure } from './formatFigure';

const singleMemberSchema = createTargetFormSchema(ZERO_FIGURES);
const multipleMembersSchema = createTargetFormSchema({});

interface TargetFormSheetProps {
  month: Month;
  rows: readonly TargetRow[];
  onClose(): void;
}

/** Edits the targets of `rows`. A blank field means no target for one row, and no change for several. */
export function TargetFormSheet({ month, rows, onClose }: TargetFormSheetProps): ReactNode {
  const { t } = useTranslation(['targets', 'home', 'common']);
  const book = useBook();
  const format = useFormats();
  const singleRow = rows.length === 1 ? rows[0] : undefined;
  const monthText = format.day(month, 'monthAndYear');
  const form = useForm({
    resolver: zodResolver(singleRow ? singleMemberSchema : multipleMembersSchema),
    defaultValues: getTargetFormValues(singleRow?.target ?? ZERO_FIGURES),
  });
  const { isDirty } = form.formState;

  const saveTask = useAction(
    form.handleSubmit(async (figures) => {
      showSuccessToast(t('saved', { count: await setTargets(book, month, rows, figures) }));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={
        singleRow
          ? t('home:targets.title', { month: monthText })
          : t('apply.title', { count: rows.length })
      }
      isDirty={isDirty}
      onClose={onClose}
    >
      {singleRow ? (
        <ThemedText type="strong">{singleRow.name}</ThemedText>
      ) : (
        <ThemedText color="secondary">{joinWithDots(monthText, t('apply.body'))}</ThemedText>
      )}
      {TARGET_METRICS.map((metric, index) => {
        const previousValue = singleRow?.previousTarget[metric] ?? 0;
        const nextMetric = TARGET_METRICS[index + 1];
        return (
          <FormField
            key={metric}
            control={form.control}
            name={metric}
            label={t(`home:targets.${metric}`)}
            placeholder={t(singleRow ? 'form.noTarget' : 'form.unchanged')}
            hint={
              Number(previousValue) > 0
                ? t('form.lastMonth', { value: formatFigure(previousValue, format) })
                : undefined
            }
            inputMode={metric === 'orderAmount' ? 'decimal' : 'numeric'}
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={() => saveTask.run()}
            {...(nextMetric && getNextFieldProps(form, nextMetric))}
          />
        );
      })}
      <MainButton
        label={t('common:save')}
        icon={TickCircle}
        busy={saveTask.busy}
        onPress={saveTask.run}
      />
    </FormSheet>
  );
}
