import type { Icon } from 'iconsax-react-nativejs';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme/tokens';
import { HapticPressable } from '../HapticPressable';
import { ThemedText } from '../ThemedText';
import { FieldFrame, type FieldNotes } from './FieldFrame';

interface PickerFieldProps extends FieldNotes {
  icon?: Icon;
  valueText?: string;
  /** Shown while `valueText` is undefined. */
  placeholder?: string;
  disabled?: boolean;
  onPress(): void;
  /** The picker, while it is open. */
  children: ReactNode;
}

/** A field that displays its value and opens a picker when pressed. */
export function PickerField({
  icon: Glyph,
  valueText,
  placeholder = '',
  disabled,
  onPress,
  children,
  ...notes
}: PickerFieldProps): ReactNode {
  return (
    <FieldFrame {...notes}>
      <HapticPressable
        aria-label={`${notes.label}: ${valueText ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, Boolean(notes.error) && styles.invalid]}
      >
        {Glyph && <Glyph size={20} color={colors.secondary} />}
        <ThemedText
          type="input"
          color={valueText && !disabled ? 'ink' : 'secondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </ThemedText>
        {!disabled && <ArrowDown2 size={16} color={colors.secondary} />}
      </HapticPressable>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.field,
    paddingHorizontal: 13,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.clear,
    backgroundColor: colors.field,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
});
