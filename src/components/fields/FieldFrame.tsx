import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../ThemedText';

export interface FieldNotes {
  label: string;
  error?: string;
  hint?: string;
}

/** A control between its label and its error or hint. */
export function FieldFrame({
  label,
  error,
  hint,
  children,
}: FieldNotes & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.frame}>
      <ThemedText type="label" color="secondary" style={styles.note}>
        {label}
      </ThemedText>
      {children}
      {error ? (
        <ThemedText role="alert" type="status" color="error" style={styles.note}>
          {error}
        </ThemedText>
      ) : null}
      {hint && !error ? (
        <ThemedText type="detail" color="secondary" style={styles.note}>
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  note: { paddingHorizontal: 2 },
});
