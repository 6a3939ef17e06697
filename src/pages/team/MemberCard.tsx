import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateChip } from '../../components/chips';
import { Initials } from '../../components/Initials';
import { ProgressBar } from '../../components/ProgressBar';
import { HapticPressable } from '../../components/HapticPressable';
import { ThemedText } from '../../components/ThemedText';
import { monthOf } from '../../domain/days';
import { getMonthPace, targetShare } from '../../domain/targets';
import type { MemberSummary } from '../../domain/teamOverview';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import { colors, radii, shadows, space } from '../../theme/tokens';
import { formatMemberLocation } from './formatMemberLocation';
import { MEMBER_STATUS_TONES } from './statusStyles';

interface MemberCardProps {
  member: MemberSummary;
  isSelected?: boolean;
  onSelect(userId: string): void;
}

/** Memoized, because a poll keeps the object identity of each unchanged `member`. */
export const MemberCard = memo(function MemberCard({
  member,
  isSelected,
  onSelect,
}: MemberCardProps): ReactNode {
  const { t } = useTranslation('team');
  const { name, status, date, monthVisitCount: actual, monthVisitTarget: target } = member;
  const progress = targetShare(actual, target);
  const statusText = t(`status.${status}`);
  const locationText = formatMemberLocation(member, useNow(), useFormats());
  const todayText = t('visitsToday', { count: member.counts.visits });
  const monthText = t(progress === null ? 'monthVisitsNoTarget' : 'monthVisits', {
    actual,
    target,
  });

  return (
    <HapticPressable
      aria-label={joinWithDots(name, statusText, locationText, todayText, monthText)}
      aria-current={isSelected}
      onPress={() => onSelect(member.userId)}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <Initials name={name} />
        <View style={styles.fill}>
          <View style={styles.nameRow}>
            <View style={styles.name}>
              <ThemedText type="strong" numberOfLines={2}>
                {name}
              </ThemedText>
            </View>
            <StateChip tone={MEMBER_STATUS_TONES[status]} label={statusText} />
          </View>
          <ThemedText type="detail" color="secondary">
            {locationText}
          </ThemedText>
        </View>
      </View>
      <ProgressBar
        label={todayText}
        valueText={monthText}
        progress={progress ?? 0}
        pace={progress === null ? undefined : getMonthPace(monthOf(date), date)}
      />
    </HapticPressable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8, padding: space.inset, borderRadius: radii.card, backgroundColor: colors.card },
  selected: { boxShadow: shadows.selected },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  fill: { flex: 1 },
});
