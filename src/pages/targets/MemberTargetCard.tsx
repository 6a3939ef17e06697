import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { StateChip } from '../../components/chips';
import { Initials } from '../../components/Initials';
import { RoundButton } from '../../components/RoundButton';
import { SyncChip } from '../../components/SyncChip';
import { ThemedText } from '../../components/ThemedText';
import type { Month } from '../../domain/days';
import { zoneOf } from '../../domain/teams';
import { useIdentity } from '../../hooks/contexts';
import { subjectOf } from '../../services/outbox/entries';
import { periodKey } from '../../services/store/tables';
import type { TargetRow } from '../../services/targets/reads';
import { space } from '../../theme/tokens';
import { TargetBars } from './TargetBars';

interface MemberTargetCardProps {
  row: TargetRow;
  month: Month;
  onEdit(userId: string): void;
}

export const MemberTargetCard = memo(function MemberTargetCard({
  row,
  month,
  onEdit,
}: MemberTargetCardProps): ReactNode {
  const { t } = useTranslation(['targets', 'insights']);
  const { team } = useIdentity();
  const { userId, name, actual, target } = row;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <Initials name={name} size={38} />
        <View style={styles.name}>
          <ThemedText type="strong" numberOfLines={2}>
            {name}
          </ThemedText>
          {!row.active && <StateChip tone="neutral" label={t('insights:scope.leaver')} />}
          <SyncChip subject={subjectOf('targets', periodKey(userId, month))} />
        </View>
        <RoundButton
          look="field"
          icon={Edit2}
          label={t('edit', { name })}
          onPress={() => onEdit(userId)}
        />
      </View>
      <TargetBars month={month} actual={actual} target={target} timeZone={zoneOf(row, team)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 9, marginBottom: space.cards },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1, alignItems: 'flex-start' },
});
