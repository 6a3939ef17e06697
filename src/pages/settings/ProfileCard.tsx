import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { StateChip } from '../../components/chips';
import { Initials } from '../../components/Initials';
import { StatStrip } from '../../components/StatStrip';
import { Words } from '../../components/Words';
import { useFormats, useIdentity } from '../../hooks/contexts';
import type { TeamSummary } from '../../services/membership';

const COUNT_KEYS = ['memberCount', 'customerCount', 'productCount'] as const;

export function ProfileCard({ summary }: { summary?: TeamSummary }): ReactNode {
  const { t } = useTranslation('settings');
  const { user } = useIdentity();
  const formats = useFormats();
  return (
    <Card headline>
      <View style={styles.person}>
        <Initials name={user.name} size={64} />
        <View style={styles.words}>
          <Words role="heading" aria-level={2} type="stat">
            {user.name}
          </Words>
          <Words type="detail" color="secondary" selectable>
            {user.email}
          </Words>
          <View style={styles.role}>
            <StateChip tone="accent" label={t(`roles.${user.role}`)} />
          </View>
        </View>
      </View>
      <StatStrip
        onCard
        stats={COUNT_KEYS.map((name) => ({
          label: t(`stats.${name}`),
          value: summary ? formats.number(summary[name]) : '–',
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
  role: { alignSelf: 'flex-start', paddingTop: 6 },
});
