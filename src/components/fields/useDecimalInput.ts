import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

type ValueProps = Pick<TextInputProps, 'value' | 'onChangeText'>;

/** Shows a prefilled amount, such as 12.50, with the locale's decimal separator. Typed text is unchanged. */
export function useDecimalInput({ inputMode, value, onChangeText }: TextInputProps): ValueProps {
  const { i18n } = useTranslation();
  const [typedText, setTypedText] = useState<string>();
  if (inputMode !== 'decimal') return { value, onChangeText };

  const separator = (1.5).toLocaleString(i18n.language).includes(',') ? ',' : '.';
  return {
    value: value === typedText ? value : value?.replace(/^(\d+)\.(\d\d)$/, `$1${separator}$2`),
    onChangeText(text) {
      setTypedText(text);
      onChangeText?.(text);
    },
  };
}
