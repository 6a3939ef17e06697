import type { Icon } from 'iconsax-react-nativejs';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme/tokens';
import { ChoiceSheet, type Choices } from '../ChoiceSheet';
import { Touch } from '../Touch';
import { Words } from '../Words';
import { FieldFrame, type FieldNotes } from './FieldFrame';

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
  icon: Glyph,
  placeholder = '',
  disabled,
  ...choices
}: ChoiceFieldProps<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const selectedLabel = choices.options.find(({ value }) => value === choices.value)?.label;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touch
        aria-label={`${label}: ${selectedLabel ?? placeholder}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, Boolean(error) && styles.failed]}
      >
        {Glyph && <Glyph size={20} color={colors.secondary} />}
        <Words
          type="input"
          color={selectedLabel && !disabled ? 'ink' : 'secondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {selectedLabel ?? placeholder}
        </Words>
        {!disabled && <ArrowDown2 size={16} color={colors.secondary} />}
      </Touch>
      {isOpen && <ChoiceSheet title={label} onClose={() => setOpen(false)} {...choices} />}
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
  failed: { borderColor: colors.error },
  value: { flex: 1 },
});
