import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { StateChip } from '../../components/chips';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SyncChip } from '../../components/SyncChip';
import { Words } from '../../components/Words';
import { useFormats } from '../../hooks/contexts';
import { dotted } from '../../i18n/formats';
import { subjectOf } from '../../services/outbox/entries';
import { stopKey } from '../../services/store/tables';
import { colors, radii } from '../../theme/tokens';
import { useScreens } from '../navigation';
import { formatVisitResult } from '../report/formatVisitResult';
import type { StopView } from './useTodayOverview';

const STATUS_STYLES = {
  planned: { tone: 'neutral', badgeColor: colors.action },
  open: { tone: 'accent', badgeColor: colors.accentText },
  visited: { tone: 'good', badgeColor: colors.good },
  skipped: { tone: 'warning', badgeColor: colors.warning },
} as const;

export function StopList({ stops }: { stops: readonly StopView[] }): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Section title={t('plan.title')}>
      <RowGroup>
        {stops.length === 0 && (
          <Row
            leading={<IconWell icon={Routing} />}
            title={t('plan.empty')}
            body={t('plan.emptyBody')}
          />
        )}
        {stops.map((stop, index) => (
          <StopRow key={stop.customerId} stop={stop} stopNumber={index + 1} />
        ))}
      </RowGroup>
    </Section>
  );
}

function StopRow({ stop, stopNumber }: { stop: StopView; stopNumber: number }): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormats();
  const screens = useScreens();
  const { customerId, customer, visit, distanceM, skipReason } = stop;
  const status = stop.isInProgress ? 'open' : stop.status;
  const locationLabel = dotted(distanceM !== null && format.distance(distanceM), customer.address);

  function openStop(): void {
    if (stop.isInProgress) screens.navigate('Visit', { customerId });
    else if (visit) screens.navigate('VisitRecord', { visitId: visit.id });
    else screens.navigate('Customer', { customerId });
  }

  return (
    <Row
      leading={
        <View style={[styles.badge, { backgroundColor: STATUS_STYLES[status].badgeColor }]}>
          <Words type="link" color="onAction" figures allowFontScaling={false}>
            {format.number(stopNumber)}
          </Words>
        </View>
      }
      title={customer.name}
      body={visit ? formatVisitResult(visit, format) : skipReason || locationLabel}
      lines={2}
      trailing={
        <View style={styles.chips}>
          <StateChip tone={STATUS_STYLES[status].tone} label={t(`plan.status.${status}`)} />
          <SyncChip
            subject={visit ? subjectOf('visits', visit.id) : subjectOf('plans', stopKey(stop))}
          />
        </View>
      }
      chevron={false}
      onPress={openStop}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chips: { alignItems: 'flex-end', gap: 4 },
});
