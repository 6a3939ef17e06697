import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import LocationCross from 'iconsax-react-nativejs/dist/esm/LocationCross';
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, RowGroup } from '../../../components/Card';
import { StateChip } from '../../../components/chips';
import { FlagList } from '../../../components/FlagList';
import { IconWell } from '../../../components/IconWell';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SyncChip } from '../../../components/SyncChip';
import { ThemedText } from '../../../components/ThemedText';
import { isOrder, type Visit } from '../../../domain/visits';
import { useFormats } from '../../../hooks/contexts';
import { useMemberProfile } from '../../../hooks/useMemberProfile';
import { joinWithDots } from '../../../i18n/formats';
import { subjectOf } from '../../../services/outbox/entries';
import { space } from '../../../theme/tokens';
import { GuidanceThread } from '../../guidance/GuidanceThread';
import { OrderCorrectionButtons } from '../../corrections/OrderCorrectionButtons';
import { OrderCorrectionHistory } from '../../corrections/OrderCorrectionHistory';
import { formatAccuracy, formatCorrectionStatus, formatVisitDuration } from '../visitLine';

/** A longer headline uses a smaller font, so that an amount stays on one line at any text size. */
const MAX_FULL_SIZE_LENGTH = 12;

/** A visit's outcome, flags, time, location, summary and photos. */
export function VisitDetails({ visit }: { visit: Visit }): ReactNode {
  const { t, i18n } = useTranslation('visit');
  const format = useFormats();
  const { status, displayPhotos, displayScore: score, checkInPhoto } = visit;
  const headline = isOrder(visit)
    ? format.money(visit.orderTotal)
    : (formatCorrectionStatus(visit, i18n) ??
      t(status === 'submitted' ? 'order.none' : 'record.open'));
  return (
    <View style={styles.cards}>
      <Card headline style={styles.headline}>
        <View style={styles.outcome}>
          <ThemedText type="section" color="secondary">
            {t(`outcomes.${visit.outcome}`)}
          </ThemedText>
          <SyncChip
            subject={subjectOf('visits', visit.id)}
            otherwise={
              <StateChip
                tone={status === 'submitted' ? 'good' : 'neutral'}
                label={t(`status.${status}`)}
              />
            }
          />
        </View>
        <ThemedText type={headline.length > MAX_FULL_SIZE_LENGTH ? 'stat' : 'figure'} figures>
          {headline}
        </ThemedText>
        <OrderCorrectionButtons visit={visit} />
      </Card>
      <OrderCorrectionHistory visit={visit} />
      <FlagList flags={visit.flags} />
      <GuidanceThread key={visit.id} refType="visit" refId={visit.id} record={visit} />
      <TimeAndLocation visit={visit} />
      {visit.summary ? (
        <Section title={t('steps.summary')}>
          <Card>
            <ThemedText selectable>{visit.summary}</ThemedText>
          </Card>
        </Section>
      ) : null}
      {checkInPhoto ? <Photos title={t('record.checkInPhoto')} ids={[checkInPhoto]} /> : null}
      {(score !== null || displayPhotos.length > 0) && (
        <Photos
          title={score === null ? t('steps.display') : t('display.line', { score })}
          ids={displayPhotos}
        />
      )}
    </View>
  );
}

function TimeAndLocation({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation('visit');
  const format = useFormats();
  const { checkOutAt, outOfRange, outOfRangeReason: reason } = visit;
  const { timeZone } = useMemberProfile(visit.userId);
  const time = format.time(visit.checkInAt, timeZone);
  return (
    <RowGroup>
      <Row
        leading={<IconWell icon={Clock} />}
        title={
          checkOutAt
            ? t('record.span', { from: time, to: format.time(checkOutAt, timeZone) })
            : t('checkIn.at', { time })
        }
        body={formatVisitDuration(visit, format) ?? undefined}
      />
      <Row
        leading={
          <IconWell
            icon={outOfRange ? LocationCross : LocationTick}
            tone={outOfRange ? 'warning' : 'good'}
          />
        }
        title={t('checkIn.distance', { distance: format.distance(visit.checkInDistanceM) })}
        body={joinWithDots(
          `${visit.checkInLat.toFixed(5)}, ${visit.checkInLng.toFixed(5)}`,
          formatAccuracy(visit.checkInAccuracyM, format),
        )}
      >
        {reason ? <ThemedText type="status">{t('record.reason', { reason })}</ThemedText> : null}
      </Row>
    </RowGroup>
  );
}

function Photos({ title, ids }: { title: string; ids: readonly string[] }): ReactNode {
  const { t } = useTranslation('visit');
  return (
    <Section title={title}>
      <Card>
        {ids.length > 0 ? (
          <PhotoGrid ids={ids} />
        ) : (
          <ThemedText color="secondary">{t('summary.photos', { count: 0 })}</ThemedText>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.cards },
  headline: { gap: 2 },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
