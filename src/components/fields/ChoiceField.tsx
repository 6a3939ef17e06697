import type { Icon } from 'iconsax-react-nativejs';
import { useState, type ReactNode } from 'react';
import { ChoiceSheet, type Choices } from '../ChoiceSheet';
import type { FieldNotes } from './FieldFrame';
import { PickerField } from './PickerField';

export interface ChoiceFieldProps<Value> extends FieldNotes, Choices<Value> {
  icon?: Icon;
  /** Shown while the value is none of the options. */
  placeholder?: string;
  disabled?: boolean;
}

/** A field whose value is picked in a sheet. */
export function ChoiceField<Value>({
  label,
  error,
  hint,
  icon,
  placeholder,
  disabled,
  ...choices
}: ChoiceFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      label={label}
      error={error}
      hint={hint}
      icon={icon}
      placeholder={placeholder}
      disabled={disabled}
      valueText={choices.options.find(({ value }) => value === choices.value)?.label}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && <ChoiceSheet title={label} onClose={() => setIsOpen(false)} {...choices} />}
    </PickerField>
  );
}
