import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../RoundButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** What can be searched for. It is also the field's accessible name. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** On a card or a sheet, where white would not show. */
  onCard?: boolean;
}

export const SearchField = memo(function SearchField({
  onCard,
  ...input
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={input.placeholder}
      icon={SearchNormal1}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onPage={!onCard}
      trailing={
        input.value !== '' && (
          <RoundButton
            look="bare"
            icon={CloseCircle}
            label={t('clear')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
});
