import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableMapCard } from '../../components/map/ExpandableMapCard';
import { pinOf } from '../../domain/geo';
import type { MatchedStop, MemberDay } from '../../domain/memberDay';
import { useFormats } from '../../hooks/contexts';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useScreens } from '../navigation';
import { STATUS_STYLES } from '../plan/stopViews';
import { VISIT_STATUS_COLORS } from './statusStyles';

interface DayMapCardProps {
  day: MemberDay;
  stops: readonly MatchedStop[];
  /** If false, the route line continues through the stops that are still planned. */
  hasEnded: boolean;
}

/** The day's check-ins, unvisited stops and trail. Renders nothing if it has none of them. */
export function DayMapCard({ day, stops, hasEnded }: DayMapCardProps): ReactNode {
  const { t } = useTranslation(['team', 'plan']);
  const format = useFormats();
  const screens = useScreens();
  const isWide = useIsWideLayout();

  const visitMarkers = day.visits.map((visit, index) => {
    const label = format.number(index + 1);
    return {
      id: visit.id,
      point: { lat: visit.checkInLat, lng: visit.checkInLng },
      label,
      color: VISIT_STATUS_COLORS[visit.status],
      accessibleName: t('day.visitMarker', { number: label, name: visit.customerName }),
    };
  });
  const stopMarkers = stops.flatMap((stop) => {
    const point = pinOf(stop);
    if (stop.visit || !point) return [];
    const label = format.number(stop.markerNumber);
    return {
      id: stop.customerId,
      point,
      label,
      color: STATUS_STYLES[stop.status].color,
      accessibleName: t('plan:route.marker', { number: label, name: stop.customerName }),
      isUpcoming: !hasEnded && stop.status === 'planned',
    };
  });
  const markers = [...visitMarkers, ...stopMarkers];
  const routeMarkers = [...visitMarkers, ...stopMarkers.filter(({ isUpcoming }) => isUpcoming)];
  if (markers.length === 0 && day.trail.length < 2) return null;

  function openMarker(markerId: string): void {
    if (visitMarkers.some(({ id }) => id === markerId))
      screens.navigate('VisitRecord', { visitId: markerId });
    else screens.navigate('Customer', { customerId: markerId });
  }

  return (
    <ExpandableMapCard
      sheetTitle={format.day(day.date, 'long')}
      height={isWide ? 290 : 200}
      markers={markers}
      route={routeMarkers.map(({ point }) => point)}
      trail={day.trail}
      onMarkerPress={openMarker}
    />
  );
}
