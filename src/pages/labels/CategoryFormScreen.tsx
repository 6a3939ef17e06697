import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/fields/TextField';
import { categoryInputSchema } from '../../domain/labels';
import { useBook } from '../../hooks/contexts';
import { saveCategory } from '../../services/labels/actions';
import type { ScreenProps } from '../navigation';
import { LabelFormLoader } from './LabelFormLoader';
import { LabelFormPage, type LabelFormProps } from './LabelFormPage';
import { LABEL_ICONS } from './labelIcons';
import { useLabelForm } from './useLabelForm';

export function CategoryFormScreen({ route }: ScreenProps<'CategoryForm'>): ReactNode {
  const labelId = route.params?.categoryId;
  return (
    <LabelFormLoader
      key={labelId}
      collection="categories"
      labelId={labelId}
      renderForm={(labels) => <CategoryForm labelId={labelId} labels={labels} />}
    />
  );
}

function CategoryForm({ labelId, labels }: LabelFormProps): ReactNode {
  const { t } = useTranslation('labels');
  const book = useBook();
  const [id] = useState(() => labelId ?? book.newId());
  const { form, closeForm } = useLabelForm({
    schema: categoryInputSchema,
    defaultValues: { id, name: labels.categories.get(id)?.name ?? '' },
    uniqueField: 'name',
    saveLabel: saveCategory,
    getName: ({ name }) => name,
  });
  return (
    <LabelFormPage
      collection="categories"
      labelId={labelId}
      labels={labels}
      request={form}
      onRemoved={closeForm}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('categories.name')}
        icon={LABEL_ICONS.categories}
        autoFocus={!labelId}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </LabelFormPage>
  );
}
