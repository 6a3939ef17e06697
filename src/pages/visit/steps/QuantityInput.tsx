import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { colors, radii, sizes } from '../../../theme/tokens';
import { fonts } from '../../../theme/typography';

/** Longer values use a smaller font and a minimum width, so that 99999 fits at any text size. */
const MAX_FULL_SIZE_DIGITS = 3;

interface QuantityInputProps extends ComponentPropsWithRef<typeof TextInput> {
  value: string;
  isInvalid: boolean;
}

/** An integer input that selects its text on focus. Requires an `aria-label` and a width. */
export function QuantityInput({
  isInvalid,
  style,
  onBlur,
  ...inputProps
}: QuantityInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      inputMode="numeric"
      autoComplete="off"
      selectTextOnFocus
      maxFontSizeMultiplier={1.2}
      aria-invalid={isInvalid}
      placeholderTextColor={colors.secondary}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        style,
        inputProps.value.length > MAX_FULL_SIZE_DIGITS && styles.long,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
      {...inputProps}
    />
  );
}

/** The validation message of a <QuantityInput>, rendered below its row. */
export function QuantityError({ message }: { message?: string }): ReactNode {
  return message ? (
    <ThemedText role="alert" type="status" color="error" style={styles.error}>
      {message}
    </ThemedText>
  ) : null;
}

const styles = StyleSheet.create({
  error: { textAlign: 'right', marginTop: -6, paddingBottom: 10 },
  box: {
    height: sizes.touch,
    padding: 0,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: radii.well,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.ink,
    fontFamily: fonts[700],
    fontSize: 20,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  long: { fontSize: 16, minWidth: 70 },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  invalid: { borderColor: colors.error },
});
