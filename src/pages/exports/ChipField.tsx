import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../components/chips';
import { FieldFrame } from '../../components/fields/FieldFrame';

interface ChipFieldProps {
  label: string;
  options: readonly { label: string; selected: boolean; onPress(): void }[];
}

/** A labelled radio group of chips, for use on a card. */
export function ChipField({ label, options }: ChipFieldProps): ReactNode {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <ChoiceChip key={option.label} onCard role="radio" {...option} />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -5 },
});
