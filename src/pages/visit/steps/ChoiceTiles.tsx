import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import { colors, radii, type ColorName } from '../../../theme/tokens';

interface ChoiceTilesProps<Choice> {
  label: string;
  choices: readonly Choice[];
  chosen: Choice | null;
  /** The icon or figure over the caption. */
  mark(choice: Choice, color: ColorName): ReactNode;
  caption(choice: Choice): string;
  onChoose(choice: Choice): void;
}

/** One of a few, side by side, each large enough to hit without looking twice. */
export function ChoiceTiles<Choice extends string | number>({
  label,
  choices,
  chosen,
  mark,
  caption,
  onChoose,
}: ChoiceTilesProps<Choice>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {choices.map((choice) => {
        const checked = choice === chosen;
        return (
          <Touch
            key={choice}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(choice)}
            style={[styles.tile, checked && styles.checked]}
          >
            {mark(choice, checked ? 'onAction' : 'heading')}
            <Words type="chip" color={checked ? 'onAction' : 'secondary'} centered>
              {caption(choice)}
            </Words>
          </Touch>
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
