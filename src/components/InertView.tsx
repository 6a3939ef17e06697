import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface InertViewProps {
  isInert: boolean;
  children: ReactNode;
}

/** Fills its parent. While `isInert`, screen readers and the browser's tab order skip `children`. */
export function InertView({ isInert, children }: InertViewProps): ReactNode {
  return (
    <View
      aria-hidden={isInert}
      // Prevents view flattening, which would reparent the native children when `isInert` changes.
      collapsable={false}
      {...(Platform.OS === 'web' && { inert: isInert })}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
