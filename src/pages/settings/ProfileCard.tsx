import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { StateChip } from '../../components/chips';
import { Initials } from '../../components/Initials';
import { StatStrip } from '../../components/StatStrip';
import { ThemedText } from '../../components/ThemedText';
import type { Member } from '../../domain/teams';
import { useFormats } from '../../hooks/contexts';

interface ProfileCardProps {
  member: Member;
  /** An undefined `count` is shown as a dash. */
  counts: readonly { label: string; count: number | undefined }[];
}

export function ProfileCard({ member, counts }: ProfileCardProps): ReactNode {
  const { t } = useTranslation('settings');
  const formats = useFormats();
  return (
    <Card headline>
      <View style={styles.person}>
        <Initials name={member.name} size={64} />
        <View style={styles.text}>
          <ThemedText role="heading" aria-level={2} type="stat" numberOfLines={4}>
            {member.name}
          </ThemedText>
          <ThemedText type="detail" color="secondary" selectable>
            {member.email}
          </ThemedText>
          <View style={styles.chips}>
            <StateChip tone="accent" label={t(`roles.${member.role}`)} />
            {!member.active && <StateChip tone="error" label={t('deactivated')} />}
          </View>
        </View>
      </View>
      <StatStrip
        onCard
        stats={counts.map(({ label, count }) => ({
          label,
          value: count === undefined ? '–' : formats.number(count),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 6 },
});
