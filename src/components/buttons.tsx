import type { Icon } from 'iconsax-react-nativejs';
import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme/tokens';
import { Spinner } from './Spinner';
import { HapticPressable } from './HapticPressable';
import { ThemedText } from './ThemedText';

interface ButtonProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
  destructive?: boolean;
}

interface BlockProps extends ButtonProps {
  icon?: Icon;
  /** Takes the free width of its row, as in a page's dock. */
  fill?: boolean;
}

/** The one main action of a screen or a sheet. */
export function MainButton({
  label,
  icon: Glyph = ArrowRight,
  busy,
  disabled,
  destructive,
  fill,
  onPress,
}: BlockProps & { busy?: boolean }): ReactNode {
  return (
    <HapticPressable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.block,
        styles.main,
        fill && styles.fill,
        destructive && styles.destructive,
        disabled && styles.disabled,
      ]}
    >
      <ThemedText type="button" color="onAction" numberOfLines={2} style={styles.fill}>
        {label}
      </ThemedText>
      <View style={styles.well}>
        {busy ? (
          <Spinner size={18} color={colors.onAction} />
        ) : (
          <Glyph size={20} color={colors.onAction} />
        )}
      </View>
    </HapticPressable>
  );
}

/** The main button's quiet neighbour: white on the page, filled on a card or a sheet. */
export function SideButton({
  label,
  icon: Glyph,
  iconOnly,
  onCard,
  disabled,
  destructive,
  fill,
  onPress,
}: BlockProps & { iconOnly?: boolean; onCard?: boolean }): ReactNode {
  const color = destructive ? 'error' : 'heading';
  return (
    <HapticPressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.block,
        styles.side,
        onCard && styles.onCard,
        fill && styles.fill,
        disabled && styles.disabled,
      ]}
    >
      {Glyph && <Glyph size={22} color={colors[color]} />}
      {!iconOnly && (
        <ThemedText type="strong" color={color} centered style={styles.shrink}>
          {label}
        </ThemedText>
      )}
    </HapticPressable>
  );
}

/** A small action in orange text, on a wash if it is a `pill`. */
export function LinkButton({
  label,
  pill,
  disabled,
  destructive,
  onPress,
  ...rest
}: ButtonProps & { pill?: boolean; 'aria-label'?: string }): ReactNode {
  return (
    <HapticPressable
      disabled={disabled}
      onPress={onPress}
      style={[styles.link, disabled && styles.disabled]}
      {...rest}
    >
      <View style={pill && styles.pill}>
        <ThemedText type="link" color={destructive ? 'error' : 'accentText'}>
          {label}
        </ThemedText>
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.button,
    paddingVertical: 4,
    borderRadius: radii.card,
  },
  main: { backgroundColor: colors.action, paddingLeft: 20, paddingRight: 9 },
  destructive: { backgroundColor: colors.error },
  well: {
    width: 38,
    height: 38,
    borderRadius: radii.well,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onActionWash,
  },
  side: { backgroundColor: colors.card, paddingHorizontal: 17, justifyContent: 'center' },
  onCard: { backgroundColor: colors.field },
  link: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    backgroundColor: colors.accentWash,
    borderRadius: radii.pill,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
