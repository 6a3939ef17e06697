import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from './ThemedText';

interface SectionProps {
  title: string;
  /** At the right of the title: a <LinkButton>, or small controls. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A small title over its cards. */
export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.titleRow}>
        <ThemedText
          role="heading"
          aria-level={2}
          type="section"
          color="secondary"
          style={styles.title}
        >
          {title}
        </ThemedText>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
    paddingVertical: 8,
    zIndex: 1,
  },
  title: { flex: 1, minWidth: 0 },
  // The action keeps its full touch height without making the title row taller.
  action: { flexDirection: 'row', marginVertical: -13 },
});
