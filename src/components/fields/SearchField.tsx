import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes } from '../../theme/tokens';
import { MAX_FONT_SCALE, typeScale } from '../../theme/typography';
import { RoundButton } from '../RoundButton';

interface SearchFieldProps {
  /** What can be searched for. It is also the field's accessible name. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** On a card or a sheet, where white would not show. */
  onCard?: boolean;
}

/** Uses the plain `TextInput`, because Paper's starts an animation on every keystroke. */
export function SearchField({
  placeholder,
  value,
  onChangeText,
  onCard,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          value === '' && styles.empty,
          onCard && styles.onCard,
          isFocused && styles.focused,
        ]}
      />
      <View style={styles.icon}>
        <SearchNormal1 size={20} color={isFocused ? colors.accent : colors.secondary} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <RoundButton
            look="bare"
            icon={CloseCircle}
            label={t('clear')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    height: sizes.field,
    paddingVertical: 0,
    paddingHorizontal: sizes.touch,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: radii.card,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.card,
    color: colors.ink,
    fontFamily: typeScale.input.fontFamily,
    fontSize: typeScale.input.fontSize,
  },
  empty: { paddingRight: 8 },
  onCard: { backgroundColor: colors.field },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  icon: { position: 'absolute', left: 15, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 4 },
});
