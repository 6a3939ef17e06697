import LocationCross from 'iconsax-react-nativejs/dist/esm/LocationCross';
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { StateChip } from '../../../components/chips';
import { FlagList } from '../../../components/FlagList';
import { IconWell } from '../../../components/IconWell';
import { ThemedText } from '../../../components/ThemedText';
import { fixFlags } from '../../../domain/flags';
import {
  checkInDay,
  checkInDistanceM,
  isOutOfRange,
  type VisitDraft,
} from '../../../domain/visitDraft';
import { useFormats } from '../../../hooks/contexts';
import { useToday } from '../../../hooks/useNow';
import { joinWithDots } from '../../../i18n/formats';
import { formatAccuracy } from '../visitLine';

/** The check-in's time and distance, with the flags of its fix. */
export function CheckInCard({ draft }: { draft: VisitDraft }): ReactNode {
  const { t } = useTranslation('visit');
  const format = useFormats();
  const today = useToday();
  const { checkInAccuracyM: accuracyM, checkInMocked: mocked, checkInWeak: weak } = draft;
  const day = checkInDay(draft);
  const isBeyondRange = isOutOfRange(draft);
  const tone = isBeyondRange ? 'warning' : 'good';
  return (
    <>
      <Card headline>
        {/* The page header truncates a long name. */}
        <ThemedText type="strong">{draft.customerName}</ThemedText>
        <View style={styles.summary}>
          <View style={styles.text}>
            <StateChip
              tone={tone}
              label={t(isBeyondRange ? 'checkIn.outOfRange' : 'checkIn.inRange')}
            />
            <ThemedText type="headline">
              {t('checkIn.distance', { distance: format.distance(checkInDistanceM(draft)) })}
            </ThemedText>
            <ThemedText type="detail" color="secondary">
              {joinWithDots(
                t('checkIn.at', { time: format.time(draft.checkInAt) }),
                day !== today && format.day(day, 'short'),
                formatAccuracy(accuracyM, format),
              )}
            </ThemedText>
          </View>
          <IconWell
            round
            size={56}
            tone={tone}
            icon={isBeyondRange ? LocationCross : LocationTick}
          />
        </View>
      </Card>
      <FlagList flags={fixFlags({ accuracyM, mocked, weak })} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, alignItems: 'flex-start', gap: 5 },
});
