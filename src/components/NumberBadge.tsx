import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../hooks/contexts';
import { radii } from '../theme/tokens';
import { ThemedText } from './ThemedText';

interface NumberBadgeProps {
  value: number;
  /** The fill, under white text. */
  color: string;
  size?: number;
}

/** The list counterpart of a numbered map marker. */
export function NumberBadge({ value, color, size = 30 }: NumberBadgeProps): ReactNode {
  const format = useFormats();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: color }]}>
      <ThemedText type="link" color="onAction" figures allowFontScaling={false}>
        {format.number(value)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
