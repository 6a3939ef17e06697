import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Words } from '../../../components/Words';
import { colors, radii, sizes } from '../../../theme/tokens';
import { fonts } from '../../../theme/typography';

/** Past this many digits the figure is set smaller, so that 99999 still fits. */
const LARGE_DIGITS = 3;

interface NumberBoxProps extends ComponentPropsWithRef<typeof TextInput> {
  value: string;
  failed: boolean;
}

/** A big whole number that typing replaces. Give it an `aria-label` and a width. */
export function NumberBox({ failed, style, onBlur, ...input }: NumberBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      inputMode="numeric"
      autoComplete="off"
      selectTextOnFocus
      maxFontSizeMultiplier={1.2}
      aria-invalid={failed}
      placeholderTextColor={colors.secondary}
      onFocus={() => setFocused(true)}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        style,
        input.value.length > LARGE_DIGITS && styles.long,
        focused && styles.focused,
        failed && styles.failed,
      ]}
      {...input}
    />
  );
}

/** What is wrong with a <NumberBox>, under its row. */
export function NumberError({ message }: { message?: string }): ReactNode {
  return message ? (
    <Words role="alert" type="status" color="error" style={styles.error}>
      {message}
    </Words>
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
  long: { fontSize: 14 },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  failed: { borderColor: colors.error },
});
