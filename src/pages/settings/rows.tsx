import type { Icon } from 'iconsax-react-nativejs';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import type { Tone } from '../../theme/tokens';

/** A pressable row that opens a screen or a sheet. */
export function SettingRow({
  icon,
  tone,
  ...row
}: ComponentProps<typeof Row> & { icon: Icon; tone?: Tone }): ReactNode {
  return <Row leading={<IconWell icon={icon} tone={tone} size={36} />} {...row} />;
}

/** A read-only row with a `label` and its `value`. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <ThemedText color="secondary">{label}</ThemedText>
      <ThemedText type="strong" selectable style={styles.value}>
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, minHeight: 52, paddingVertical: 10 },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
