import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../theme/tokens';
import { HapticPressable } from './HapticPressable';

const LOOKS = {
  card: { ground: colors.card, glyph: colors.heading },
  accent: { ground: colors.accent, glyph: colors.onAction },
  wash: { ground: colors.accentWash, glyph: colors.accentText },
  field: { ground: colors.field, glyph: colors.heading },
  bare: { ground: colors.clear, glyph: colors.secondary },
  onDark: { ground: colors.onActionWash, glyph: colors.onAction },
};

interface RoundButtonProps {
  icon: Icon;
  /** Its accessible name. */
  label: string;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  onPress(): void;
}

export function RoundButton({
  icon: Glyph,
  label,
  look = 'card',
  disabled,
  onPress,
}: RoundButtonProps): ReactNode {
  return (
    <HapticPressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: LOOKS[look].ground }, disabled && styles.disabled]}
    >
      <Glyph size={21} color={LOOKS[look].glyph} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
