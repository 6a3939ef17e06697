import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme/tokens';

/** The indicator of a checkbox row that is not checked. It occupies 28 points. */
export function UncheckedCircle(): ReactNode {
  return <View style={styles.circle} />;
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    margin: 2,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.secondary,
  },
});
