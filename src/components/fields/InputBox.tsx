import type { Icon } from 'iconsax-react-nativejs';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, radii, sizes } from '../../theme/tokens';

export interface InputBoxProps extends Omit<ComponentProps<typeof TextInput>, 'label' | 'error'> {
  icon?: Icon;
  /** A round button at the box's end. */
  trailing?: ReactNode;
  failed?: boolean;
}

/** Paper's input as a filled box that turns white with an orange border on focus. Give it an `aria-label`. */
export function InputBox({
  icon: Glyph,
  trailing,
  failed,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <TextInput
        mode="outlined"
        error={failed}
        aria-invalid={failed}
        outlineColor={colors.clear}
        outlineStyle={styles.outline}
        placeholderTextColor={colors.secondary}
        // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={input.multiline ? false : undefined}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          { backgroundColor: focused ? colors.card : colors.field },
          !input.multiline && styles.oneLine,
        ]}
        contentStyle={[
          input.multiline && styles.multiline,
          Glyph && styles.afterIcon,
          Boolean(trailing) && styles.beforeButton,
        ]}
        {...input}
      />
      {Glyph && (
        <View style={styles.icon}>
          <Glyph size={20} color={focused ? colors.accent : colors.secondary} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.card, borderWidth: 2 },
  oneLine: { height: sizes.field },
  multiline: { minHeight: 96, paddingTop: 14, paddingBottom: 14 },
  // Margins, because Paper's inline `paddingHorizontal` overrides a padding in react-native-web.
  afterIcon: { marginLeft: 29 },
  beforeButton: { marginRight: 32 },
  icon: { position: 'absolute', left: 15, top: 16, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: 4, top: 4 },
});
