import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../domain/days';
import { useFormats } from '../hooks/contexts';
import { colors, radii } from '../theme/tokens';
import { ThemedText } from './ThemedText';

export function DateBox({ date }: { date: Day }): ReactNode {
  const format = useFormats();
  return (
    <View style={styles.box}>
      <ThemedText type="button" figures style={styles.day}>
        {Number(date.slice(8))}
      </ThemedText>
      <ThemedText type="tiny" color="secondary" style={styles.month}>
        {format.day(date, 'monthShort')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 44,
    minHeight: 46,
    paddingHorizontal: 4,
    borderRadius: radii.well,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
  day: { lineHeight: 20 },
  month: { textTransform: 'uppercase', lineHeight: 13 },
});
