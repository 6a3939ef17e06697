import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MainButton, SideButton } from '../../components/buttons';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { FormSheet } from '../../components/FormSheet';
import { ThemedText } from '../../components/ThemedText';
import { LABEL_FIELDS, labelRemovalSchema, type LabelCollection } from '../../domain/labels';
import { showSuccessToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import type { Labels } from '../../services/customers/labels';
import { removeLabel } from '../../services/labels/actions';
import { RequestErrorBanner } from '../auth/RequestErrorBanner';
import { useRequestForm } from '../auth/useRequestForm';
import { useLabelChoices } from '../customers/useLabelChoices';
import { LABEL_ICONS } from './labelIcons';

interface RemoveLabelSheetProps {
  collection: LabelCollection;
  labelId: string;
  labels: Labels;
  customerCount: number;
  onClose(): void;
  onRemoved(): void;
}

/** Confirms the removal of `labelId`, and asks for a replacement if `customerCount` is above 0. */
export function RemoveLabelSheet({
  collection,
  labelId,
  labels,
  customerCount,
  onClose,
  onRemoved,
}: RemoveLabelSheetProps): ReactNode {
  const { t } = useTranslation(['labels', 'common']);
  const book = useBook();
  const choices = useLabelChoices(labels)[LABEL_FIELDS[collection]];
  const name = choices.find(({ value }) => value === labelId)?.label;
  const replacements = choices.filter(({ value }) => value !== labelId);
  const isInUse = customerCount > 0;
  const [movedCount, setMovedCount] = useState(0);

  const form = useRequestForm({
    schema: labelRemovalSchema,
    defaultValues: {},
    async send({ replacementId }) {
      setMovedCount(0);
      await removeLabel(book, { collection, id: labelId, replacementId }, setMovedCount);
      showSuccessToast(t(`${collection}.removed`));
      onRemoved();
    },
    fieldByErrorCode: { label_in_use: 'replacementId' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'replacementId' });
  const removeText = t(`${collection}.remove`);

  return (
    <FormSheet
      title={name ? t('removal.title', { name }) : removeText}
      isDirty={form.formState.isDirty && !form.busy}
      // The sheet stays open during the requests, because it displays their error.
      onClose={() => {
        if (!form.busy) onClose();
      }}
    >
      <ThemedText color="secondary">
        {isInUse ? t('removal.inUse', { count: customerCount }) : t('removal.unused')}
      </ThemedText>
      <RequestErrorBanner request={form} />
      {(isInUse || fieldState.invalid) && (
        <ChoiceField
          icon={LABEL_ICONS[collection]}
          label={t('removal.destination')}
          placeholder={t('removal.choose')}
          options={[...replacements, { value: null, label: t(`${collection}.none`) }]}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
      <MainButton
        destructive
        icon={Trash}
        label={form.busy && movedCount > 0 ? t('removal.progress', { movedCount }) : removeText}
        busy={form.busy}
        onPress={form.submit}
      />
      <SideButton onCard label={t('common:cancel')} disabled={form.busy} onPress={onClose} />
    </FormSheet>
  );
}
