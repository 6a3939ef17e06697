import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/fields/TextField';
import { STARTING_GRADES } from '../../domain/catalogue';
import { gradeFormSchema, listUnusedGradeCodes } from '../../domain/labels';
import { useBook } from '../../hooks/contexts';
import { saveGrade } from '../../services/labels/actions';
import type { ScreenProps } from '../navigation';
import { GradeCodeField, GradeColorField } from './gradeFields';
import { LabelFormLoader } from './LabelFormLoader';
import { LabelFormPage, type LabelFormProps } from './LabelFormPage';
import { useLabelForm } from './useLabelForm';

export function GradeFormScreen({ route }: ScreenProps<'GradeForm'>): ReactNode {
  const labelId = route.params?.gradeId;
  return (
    <LabelFormLoader
      key={labelId}
      collection="grades"
      labelId={labelId}
      renderForm={(labels) => <GradeForm labelId={labelId} labels={labels} />}
    />
  );
}

function GradeForm({ labelId, labels }: LabelFormProps): ReactNode {
  const { t } = useTranslation(['labels', 'customers']);
  const book = useBook();
  const [id] = useState(() => labelId ?? book.newId());
  const otherGrades = [...labels.grades.values()].filter((grade) => grade.id !== id);
  const availableCodes = listUnusedGradeCodes(otherGrades);
  const initialGrade =
    labels.grades.get(id) ?? STARTING_GRADES.find(({ code }) => availableCodes.includes(code));

  const { form, closeForm } = useLabelForm({
    schema: gradeFormSchema,
    defaultValues: {
      id,
      code: availableCodes.find((code) => code === initialGrade?.code),
      color: initialGrade?.color,
      visitIntervalDays: String(initialGrade?.visitIntervalDays ?? ''),
    },
    uniqueField: 'code',
    saveLabel: saveGrade,
    getName: ({ code }) => t('customers:grade', { code }),
  });
  const { control } = form;
  const code = useController({ control, name: 'code' });
  const color = useController({ control, name: 'color' });

  return (
    <LabelFormPage
      collection="grades"
      labelId={labelId}
      labels={labels}
      request={form}
      onRemoved={closeForm}
    >
      <GradeCodeField
        codes={availableCodes}
        value={code.field.value}
        onChange={code.field.onChange}
        error={code.fieldState.error?.message}
      />
      <GradeColorField value={color.field.value} onChange={color.field.onChange} />
      <FormField
        control={control}
        name="visitIntervalDays"
        label={t('grades.interval')}
        placeholder={t('grades.intervalPlaceholder')}
        hint={t('grades.intervalHint')}
        icon={Calendar}
        inputMode="numeric"
        autoComplete="off"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </LabelFormPage>
  );
}
