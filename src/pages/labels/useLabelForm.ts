import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showSuccessToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { Book } from '../../services/book';
import { useRequestForm, type RequestForm } from '../auth/useRequestForm';
import { useScreens } from '../navigation';

interface LabelFormOptions<Values extends FieldValues, Input> {
  schema: z.ZodType<Input, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** The field that shows the server's `label_taken` error. */
  uniqueField: NoInfer<FieldPath<Values>>;
  saveLabel(book: Book, input: NoInfer<Input>): Promise<void>;
  getName(input: NoInfer<Input>): string;
}

/** Form state that saves a label and then navigates back. `closeForm` bypasses the leave guard. */
export function useLabelForm<Values extends FieldValues, Input>({
  uniqueField,
  saveLabel,
  getName,
  ...formOptions
}: LabelFormOptions<Values, Input>): { form: RequestForm<Values, Input>; closeForm(): void } {
  const { t } = useTranslation('labels');
  const book = useBook();
  const screens = useScreens();
  const form: RequestForm<Values, Input> = useRequestForm<Values, Input>({
    ...formOptions,
    fieldByErrorCode: { label_taken: uniqueField },
    async send(input) {
      await saveLabel(book, input);
      showSuccessToast(t('saved', { name: getName(input) }));
      closeForm();
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    if (screens.isFocused()) screens.goBack();
  }

  return { form, closeForm };
}
