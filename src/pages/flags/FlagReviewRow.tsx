import Back from 'iconsax-react-nativejs/dist/esm/Back';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateChip } from '../../components/chips';
import { RoundButton } from '../../components/RoundButton';
import { SyncChip } from '../../components/SyncChip';
import { ThemedText } from '../../components/ThemedText';
import { CATEGORY_BY_KIND, type FlagItem } from '../../domain/flagReview';
import { joinWithDots } from '../../i18n/formats';
import { subjectOf } from '../../services/outbox/entries';
import { FlagRow } from './FlagRow';

/** A flag with the rep's reason, its review status, and a button that toggles that status. */
export function FlagReviewRow({
  item,
  onToggle,
}: {
  item: FlagItem;
  onToggle(item: FlagItem): void;
}): ReactNode {
  const { t } = useTranslation('flags');
  const { id, flag, reason, userName, customerName, reviewerName } = item;
  const isSeen = item.status === 'seen';
  const flagName = joinWithDots(
    t(`categories.${CATEGORY_BY_KIND[flag.kind]}`),
    userName,
    customerName,
  );
  return (
    <View style={styles.row}>
      <View style={styles.flag}>
        <FlagRow item={item} chevron={false}>
          {reason ? (
            <ThemedText type="status" numberOfLines={3}>
              {t('reason', { reason })}
            </ThemedText>
          ) : null}
          <View style={styles.status}>
            <SyncChip
              subject={subjectOf('flags', id)}
              otherwise={
                isSeen &&
                reviewerName !== null && (
                  <StateChip tone="good" label={t('seenBy', { name: reviewerName })} />
                )
              }
            />
          </View>
        </FlagRow>
      </View>
      <RoundButton
        look={isSeen ? 'field' : 'wash'}
        icon={isSeen ? Back : TickCircle}
        label={t(isSeen ? 'markUnseen' : 'markSeen', { flag: flagName })}
        onPress={() => onToggle(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  flag: { flex: 1 },
  status: { alignSelf: 'flex-start', maxWidth: '100%' },
});
