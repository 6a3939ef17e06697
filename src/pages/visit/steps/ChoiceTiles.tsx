import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HapticPressable } from '../../../components/HapticPressable';
import { ThemedText } from '../../../components/ThemedText';
import { colors, radii, type ColorName } from '../../../theme/tokens';

interface ChoiceTilesProps<Choice> {
  label: string;
  choices: readonly Choice[];
  value: Choice | null;
  /** Renders the icon or number above the caption. */
  renderIcon(choice: Choice, color: ColorName): ReactNode;
  getCaption(choice: Choice): string;
  onChange(choice: Choice): void;
}

/** A radio group rendered as a row of large tiles. */
export function ChoiceTiles<Choice extends string | number>({
  label,
  choices,
  value,
  renderIcon,
  getCaption,
  onChange,
}: ChoiceTilesProps<Choice>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {choices.map((choice) => {
        const isChecked = choice === value;
        return (
          <HapticPressable
            key={choice}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(choice)}
            style={[styles.tile, isChecked && styles.checked]}
          >
            {renderIcon(choice, isChecked ? 'onAction' : 'heading')}
            <ThemedText type="chip" color={isChecked ? 'onAction' : 'secondary'} centered>
              {getCaption(choice)}
            </ThemedText>
          </HapticPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 7 },
  tile: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  checked: { backgroundColor: colors.action },
});
