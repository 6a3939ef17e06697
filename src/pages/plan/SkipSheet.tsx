import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { isCustomReason, ReasonField } from '../../components/fields/ReasonField';
import { FormSheet } from '../../components/FormSheet';
import { skipFormSchema } from '../../domain/plans';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { skipStop } from '../../services/plans/actions';
import type { Stop } from '../../services/plans/reads';

const PRESET_KEYS = ['noTime', 'absent', 'road', 'rescheduled'] as const;

export function SkipSheet({ stop, onClose }: { stop: Stop; onClose(): void }): ReactNode {
  const { t } = useTranslation('plan');
  const book = useBook();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(skipFormSchema),
    defaultValues: { skipReason: '' },
  });
  const reasonText = useWatch({ control, name: 'skipReason' });
  const presets: string[] = PRESET_KEYS.map((key) => t(`skip.presets.${key}`));

  const skipTask = useAction(
    handleSubmit(async ({ skipReason }) => {
      await skipStop(book, stop, skipReason);
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t('skip.title', { name: stop.customer.name })}
      isDirty={isCustomReason(reasonText, presets)}
      onClose={onClose}
    >
      <ReasonField
        control={control}
        name="skipReason"
        presets={presets}
        onSubmitEditing={() => skipTask.run()}
      />
      <MainButton label={t('skip.confirm')} busy={skipTask.busy} onPress={skipTask.run} />
    </FormSheet>
  );
}
