import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncChip } from '../../components/SyncChip';
import type { Subject } from '../../services/outbox/entries';

/** A <SyncChip> on its own line below a row's text, where it does not narrow that text. */
export function SyncChipLine({ subject }: { subject: Subject }): ReactNode {
  return (
    <View style={styles.line}>
      <SyncChip subject={subject} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
