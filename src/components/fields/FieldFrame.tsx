import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../Words';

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
      <Words type="label" color="secondary" style={styles.note}>
        {label}
      </Words>
      {children}
      {error ? (
        <Words role="alert" type="status" color="error" style={styles.note}>
          {error}
        </Words>
      ) : null}
      {hint && !error ? (
        <Words type="detail" color="secondary" style={styles.note}>
          {hint}
        </Words>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  note: { paddingHorizontal: 2 },
});
