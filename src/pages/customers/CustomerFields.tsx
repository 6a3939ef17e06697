import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import Hashtag from 'iconsax-react-nativejs/dist/esm/Hashtag';
import Medal from 'iconsax-react-nativejs/dist/esm/Medal';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import Signpost from 'iconsax-react-nativejs/dist/esm/Signpost';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { Fragment, type ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import type { InputBoxProps } from '../../components/fields/InputBox';
import { FormField } from '../../components/fields/TextField';
import type { Point } from '../../domain/geo';
import type { Labels } from '../../services/customers/labels';
import { AddressLookup } from './AddressLookup';
import type { Typed } from './useCustomerForm';
import { useLabelChoices } from './useLabelChoices';

/** The one-line fields, in the order in which Enter moves through them. */
const LINES = [
  { name: 'name', icon: Shop, autoCapitalize: 'words' },
  { name: 'contact', icon: User, autoCapitalize: 'words' },
  { name: 'phone', icon: Call, inputMode: 'tel' },
  { name: 'address', icon: Signpost, autoCapitalize: 'words' },
  { name: 'code', icon: Hashtag, autoCapitalize: 'characters' },
] as const satisfies (InputBoxProps & { name: keyof Typed })[];

const PICKED = [
  { name: 'categoryId', icon: Category },
  { name: 'gradeId', icon: Medal },
] as const;

export function CustomerFields({
  form: { control, setFocus, setValue },
  pin,
  labels,
}: {
  form: UseFormReturn<Typed>;
  pin: Point | null;
  labels: Labels | undefined;
}): ReactNode {
  const { t } = useTranslation('customers');
  const choices = useLabelChoices(labels);
  const setAddress = (address: string): void =>
    setValue('address', address, { shouldDirty: true, shouldValidate: true });
  return (
    <>
      <Card>
        {LINES.map((line, index) => (
          <Fragment key={line.name}>
            <FormField
              control={control}
              label={t(`fields.${line.name}`)}
              hint={line.name === 'code' ? t('form.codeHint') : undefined}
              // Autofill would offer the rep's own name, phone and address.
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(LINES[index + 1]?.name ?? 'notes')}
              {...line}
            />
            {line.name === 'address' && <AddressLookup pin={pin} onSelect={setAddress} />}
          </Fragment>
        ))}
      </Card>
      <Card>
        {PICKED.map(({ name, icon }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { value, onChange } }) => (
              <ChoiceField
                icon={icon}
                label={t(`fields.${name}`)}
                placeholder={t('form.none')}
                options={[{ value: null, label: t('form.none') }, ...choices[name]]}
                value={value}
                onChange={onChange}
              />
            )}
          />
        ))}
        <FormField control={control} name="notes" label={t('fields.notes')} multiline />
      </Card>
    </>
  );
}
