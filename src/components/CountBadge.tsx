import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Badge } from 'react-native-paper';
import { colors } from '../theme/tokens';
import { fonts } from '../theme/typography';

/** How many things want attention; nothing for none. */
export function CountBadge({
  count,
  urgent,
  style,
}: {
  count: number;
  urgent?: boolean;
  style?: StyleProp<TextStyle>;
}): ReactNode {
  if (count === 0) return null;
  return (
    <Badge size={20} style={[styles.badge, urgent && styles.urgent, style]}>
      {count > 99 ? '99+' : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    paddingHorizontal: 5,
    fontFamily: fonts[700],
    fontSize: 11,
    color: colors.ink,
    backgroundColor: colors.accent,
  },
  urgent: { color: colors.onAction, backgroundColor: colors.error },
});
