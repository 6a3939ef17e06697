import Location from 'iconsax-react-nativejs/dist/esm/Location';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { LinkButton } from '../../components/buttons';
import { RowGroup } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { LocationPrompt } from '../../components/LocationPrompt';
import { MapCard } from '../../components/map/MapCard';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { useFormats } from '../../hooks/contexts';
import { usePosition } from '../../hooks/usePosition';
import { joinWithDots } from '../../i18n/formats';
import type { Tone } from '../../theme/tokens';
import { createCustomerMarker } from './createCustomerMarker';
import { distanceTo } from './distanceTo';
import { PinPickerSheet } from './PinPickerSheet';
import type { PinDraft } from './usePin';

interface PinCardProps {
  pin: PinDraft;
  /** Whether a save was attempted without a pin. */
  isPinMissing: boolean;
}

/** Shows the form's pin on a map with its accuracy, and the two ways to set it. */
export function PinCard({
  pin: { point, newPin, locate, fix, placePin },
  isPinMissing,
}: PinCardProps): ReactNode {
  const { t } = useTranslation('customers');
  const format = useFormats();
  const position = usePosition();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function describePin(): { tone: Tone; title: string; body: string } {
    if (locate.busy && newPin?.source !== 'map')
      return { tone: 'accent', title: t('locating'), body: t('pin.locatingBody') };
    if (!point) return { tone: 'warning', title: t('needsPin'), body: t('pin.noneBody') };
    if (newPin?.source === 'device') {
      const { accuracyM, weak: isWeak } = newPin.point;
      const accuracy =
        accuracyM !== null && t('pin.accuracy', { distance: format.distance(accuracyM) });
      return {
        tone: isWeak ? 'warning' : 'good',
        title: t(isWeak ? 'pin.weak' : 'pin.here'),
        body: joinWithDots(accuracy, isWeak && t('pin.weakBody')),
      };
    }
    const distance = distanceTo(point, position, format);
    const body = distance ? t('pin.fromYou', { distance }) : '';
    return newPin
      ? { tone: 'good', title: t('pin.placed'), body }
      : { tone: 'accent', title: t('pin.kept'), body };
  }

  function getLocateLabel(): string {
    if (!point) return t('pin.set');
    return t(newPin?.source === 'device' ? 'pin.again' : 'pin.move');
  }

  const { tone, title, body } = describePin();
  const infoStrip = (
    <View>
      <Row
        leading={<IconWell icon={Location} tone={tone} />}
        title={title}
        body={body}
        trailing={locate.busy && <Spinner />}
      />
      <View style={styles.actions}>
        <LinkButton
          pill
          label={t(point ? 'pin.moveOnMap' : 'pin.placeOnMap')}
          onPress={() => setIsPickerOpen(true)}
        />
        <LinkButton pill label={getLocateLabel()} disabled={locate.busy} onPress={locate.run} />
      </View>
    </View>
  );

  return (
    <>
      {/* The map is shown while locating, so that the fields do not move when the pin arrives. */}
      {point || locate.busy ? (
        <MapCard
          height={120}
          markers={point ? [createCustomerMarker({ id: 'pin', name: t('pin.name') }, point)] : []}
          position={position}
        >
          {infoStrip}
        </MapCard>
      ) : (
        <RowGroup>{infoStrip}</RowGroup>
      )}
      {isPinMissing && !point && <Banner tone="error" message={t('pin.required')} />}
      <LocationPrompt fix={fix} onRetry={locate.run} />
      {isPickerOpen && (
        <PinPickerSheet
          pin={point}
          position={position}
          onSelect={(selectedPoint) => void placePin(selectedPoint)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: -6, marginBottom: 8 },
});
