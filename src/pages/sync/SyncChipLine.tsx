import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncChip } from '../../components/SyncChip';

/** A <SyncChip> on its own line below a row's text, where it does not narrow that text. */
export function SyncChipLine(props: ComponentProps<typeof SyncChip>): ReactNode {
  return (
    <View style={styles.line}>
      <SyncChip {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
