import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ExpandableMapCard } from '../../components/map/ExpandableMapCard';
import { Row } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import { pinOf, type Point } from '../../domain/geo';
import { estimateFullRoute, estimateRemainingRoute, getWaypoints } from '../../domain/planRoute';
import { estimateTravelMinutes, MAX_OPTIMIZED_STOPS } from '../../domain/routeOrder';
import { useFormats } from '../../hooks/contexts';
import { space } from '../../theme/tokens';
import { OptimizeButton } from './OptimizeButton';
import { STATUS_STYLES, type StopView } from './stopViews';

interface PlanMapCardProps {
  stops: readonly StopView[];
  position: Point | null;
  isOwnPlan: boolean;
  isReorderable: boolean;
  onSelectStop(customerId: string): void;
}

/** The numbered stops and the route line on a map, with the estimated distance and travel time. */
export function PlanMapCard({
  stops,
  position,
  isOwnPlan,
  isReorderable,
  onSelectStop,
}: PlanMapCardProps): ReactNode {
  const { t } = useTranslation('plan');
  const format = useFormats();

  const markers = stops.flatMap(({ customer, displayStatus }, index) => {
    const point = pinOf(customer);
    if (!point) return [];
    const label = format.number(index + 1);
    const accessibleName = t('route.marker', { number: label, name: customer.name });
    return {
      id: customer.id,
      point,
      label,
      accessibleName,
      color: STATUS_STYLES[displayStatus].color,
    };
  });
  const mapContent = { markers, position, route: getWaypoints(stops, ['visited', 'planned']) };
  const estimate = isReorderable
    ? estimateRemainingRoute(stops, position)
    : estimateFullRoute(stops);
  const movableCount = isReorderable ? getWaypoints(stops, ['planned']).length : 0;
  const unpinnedCount = stops.length - markers.length;

  function formatTravelTime(lengthM: number): string {
    const minutes = estimateTravelMinutes(lengthM);
    return minutes < 60
      ? format.minutes(minutes)
      : t('route.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  }

  return (
    <View style={styles.container}>
      {markers.length > 0 && (
        <ExpandableMapCard
          {...mapContent}
          sheetTitle={t('route.title')}
          onMarkerPress={onSelectStop}
        >
          {estimate && (
            <Row
              title={t(`route.${estimate.scope}`, {
                distance: format.distance(estimate.lengthM),
              })}
              body={t('route.duration', { duration: formatTravelTime(estimate.lengthM) })}
              trailing={
                movableCount > 1 && (
                  <OptimizeButton stops={stops} position={position} isOwnPlan={isOwnPlan} />
                )
              }
            >
              <ThemedText type="caption" color="secondary">
                {t(`route.start.${estimate.startType}`)}
              </ThemedText>
            </Row>
          )}
        </ExpandableMapCard>
      )}
      {movableCount > MAX_OPTIMIZED_STOPS && (
        <Banner tone="accent" message={t('route.optimizeLimit', { limit: MAX_OPTIMIZED_STOPS })} />
      )}
      {unpinnedCount > 0 && (
        <Banner tone="warning" message={t('route.unpinned', { count: unpinnedCount })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.cards },
});
