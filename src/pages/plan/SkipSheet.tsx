import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MainButton } from '../../components/buttons';
import { ChoiceChip } from '../../components/chips';
import { FormField } from '../../components/fields/TextField';
import { Sheet } from '../../components/Sheet';
import { skipFormSchema } from '../../domain/plans';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { skipStop } from '../../services/plans/actions';
import type { Stop } from '../../services/plans/reads';

const PRESET_KEYS = ['noTime', 'absent', 'road', 'rescheduled'] as const;

export function SkipSheet({ stop, onClose }: { stop: Stop; onClose(): void }): ReactNode {
  const { t } = useTranslation('plan');
  const book = useBook();
  const confirmDiscard = useConfirmDiscard();
  const { control, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(skipFormSchema),
    defaultValues: { skipReason: '' },
  });
  const presets: string[] = PRESET_KEYS.map((key) => t(`skip.presets.${key}`));

  const skipTask = useAction(
    handleSubmit(async ({ skipReason }) => {
      await skipStop(book, stop, skipReason);
      onClose();
    }),
  );

  async function requestClose(): Promise<void> {
    const skipReason = getValues('skipReason').trim();
    const hasTypedText = skipReason !== '' && !presets.includes(skipReason);
    if (!hasTypedText || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={t('skip.title', { name: stop.customer.name })} onClose={requestClose}>
      <View style={styles.presets}>
        {presets.map((preset) => (
          <ChoiceChip
            key={preset}
            onCard
            label={preset}
            onPress={() => setValue('skipReason', preset, { shouldValidate: true })}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="skipReason"
        label={t('skip.reason')}
        enterKeyHint="done"
        onSubmitEditing={() => skipTask.run()}
      />
      <MainButton label={t('skip.confirm')} busy={skipTask.busy} onPress={skipTask.run} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
