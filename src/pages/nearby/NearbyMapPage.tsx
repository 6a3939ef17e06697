import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import TextalignJustifyleft from 'iconsax-react-nativejs/dist/esm/TextalignJustifyleft';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../components/chips';
import { MapCard } from '../../components/map/MapCard';
import { Page, PageBody } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import type { Point } from '../../domain/geo';
import { usePrefetch } from '../../hooks/usePrefetch';
import { findNearbyCustomers } from '../../services/customers/nearby';
import { radii, shadows, space } from '../../theme/tokens';
import { useScreens } from '../navigation';
import { NearbyCustomerCard } from './NearbyCustomerCard';
import { NearbyListSheet } from './NearbyListSheet';
import { NoNearbyCustomers } from './NoNearbyCustomers';
import { useNearbyMarkers } from './useNearbyMarkers';

const RADII_KM = [1, 3, 5, 10] as const;

export function NearbyMapPage({ position }: { position: Point }): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const screens = useScreens();
  const prefetch = usePrefetch();
  const [radiusKm, setRadiusKm] = useState<number>(RADII_KM[0]);
  const [recenterCount, setRecenterCount] = useState(0);
  const [pressedId, setPressedId] = useState<string>();
  const [list, setList] = useState<{ title: string; customerIds: string[] }>();
  const radiusM = radiusKm * 1000;
  const markers = useNearbyMarkers(position, radiusM);

  const formatRadius = (value: number): string => t('common:units.kilometres', { value });
  const radius = formatRadius(radiusKm);
  const status = markers ? t('nearby.status', { count: markers.length, radius }) : '';
  const selectedMarker = markers?.find(({ id }) => id === pressedId) ?? markers?.[0];
  const nextRadiusKm = RADII_KM.find((value) => value > radiusKm);

  function openCustomer(customerId: string): void {
    setList(undefined);
    setPressedId(customerId);
    screens.push('Customer', { customerId });
  }

  return (
    <Page
      list
      title={t('nearby.title')}
      status={status}
      actions={
        <RoundButton
          icon={TextalignJustifyleft}
          label={t('nearby.showList')}
          disabled={!markers?.length}
          onPress={() =>
            setList({ title: status, customerIds: markers?.map(({ id }) => id) ?? [] })
          }
        />
      }
      pinned={
        <View role="radiogroup" aria-label={t('nearby.radius')} style={styles.radiusChips}>
          {RADII_KM.map((value) => (
            <ChoiceChip
              key={value}
              role="radio"
              label={formatRadius(value)}
              selected={value === radiusKm}
              onPressIn={() => prefetch(findNearbyCustomers, position, value * 1000)}
              onPress={() => setRadiusKm(value)}
            />
          ))}
        </View>
      }
    >
      <PageBody>
        <View style={styles.map}>
          <MapCard
            isInteractive
            height="fill"
            fitKey={`${radiusKm}:${recenterCount}`}
            markers={markers}
            circle={{ center: position, radiusM }}
            position={position}
            selectedMarkerId={selectedMarker?.id}
            onMarkerPress={setPressedId}
            onClusterPress={(customerIds) =>
              setList({ title: t('nearby.sameSpot', { count: customerIds.length }), customerIds })
            }
          />
          <View style={styles.recenterButton}>
            <RoundButton
              icon={Gps}
              label={t('nearby.recenter')}
              onPress={() => setRecenterCount(recenterCount + 1)}
            />
          </View>
        </View>
        <View aria-live="polite" style={styles.card}>
          {selectedMarker && (
            <NearbyCustomerCard
              customerId={selectedMarker.id}
              position={position}
              onPress={openCustomer}
            />
          )}
          {markers?.length === 0 && (
            <NoNearbyCustomers
              radius={radius}
              onWiden={nextRadiusKm ? () => setRadiusKm(nextRadiusKm) : undefined}
            />
          )}
        </View>
      </PageBody>
      {list && (
        <NearbyListSheet
          {...list}
          position={position}
          onSelect={openCustomer}
          onClose={() => setList(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  radiusChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -5 },
  map: { flex: 1 },
  recenterButton: {
    position: 'absolute',
    top: space.cards,
    left: space.cards,
    borderRadius: radii.pill,
    boxShadow: shadows.dock,
  },
  // Reserves the card's height, so that the map is not resized when the card loads.
  card: { minHeight: 80 },
});
