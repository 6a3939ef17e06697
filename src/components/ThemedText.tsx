import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type ColorName } from '../theme/tokens';
import { MAX_FONT_SCALE, typeScale, type TypeName } from '../theme/typography';

interface ThemedTextProps extends TextProps {
  type?: TypeName;
  color?: ColorName;
  /** Digits of equal width, for amounts and counts. */
  figures?: boolean;
  centered?: boolean;
}

/** All text in the app, in one of the theme's sizes and colours. */
export function ThemedText({
  type = 'body',
  color = 'ink',
  figures,
  centered,
  style,
  ...rest
}: ThemedTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typeStyles[type],
        colorStyles[color],
        figures && styles.figures,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

// Registered styles are compiled once, whereas an inline style is processed on every render.
const typeStyles = StyleSheet.create(typeScale);
const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
