import Signpost from 'iconsax-react-nativejs/dist/esm/Signpost';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { LinkButton } from '../../components/buttons';
import { DividedRows } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { ThemedText } from '../../components/ThemedText';
import type { Point } from '../../domain/geo';
import { useReverseGeocodeQuery } from '../../redux/mapQueries';

interface AddressOptionsProps {
  pin: Point;
  onSelect(address: string): void;
}

/** A button that lists the addresses near `pin`. Nothing is filled in until the user selects one. */
export function AddressLookup({
  pin,
  onSelect,
}: Omit<AddressOptionsProps, 'pin'> & { pin: Point | null }): ReactNode {
  const { t } = useTranslation('customers');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.button}>
      <LinkButton label={t('lookup.action')} disabled={!pin} onPress={() => setIsOpen(true)} />
      {isOpen && pin && (
        <Sheet title={t('lookup.title')} onClose={() => setIsOpen(false)}>
          <AddressOptions
            pin={pin}
            onSelect={(address) => {
              setIsOpen(false);
              onSelect(address);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

function AddressOptions({ pin: { lat, lng }, onSelect }: AddressOptionsProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { currentData, isFetching, refetch } = useReverseGeocodeQuery({ lat, lng });

  if (!currentData && isFetching) return <Row leading={<Spinner />} title={t('lookup.loading')} />;
  if (!currentData) {
    const retryAction = { label: t('common:retry'), onPress: () => void refetch() };
    return <Banner tone="warning" message={t('lookup.failed')} action={retryAction} />;
  }
  if (currentData.address === null) return <Banner tone="accent" message={t('lookup.none')} />;
  return (
    <View>
      <DividedRows>
        {[currentData.address, ...currentData.alternatives].map((address, index) => (
          <Row
            key={address}
            leading={<IconWell icon={Signpost} tone={index === 0 ? 'accent' : 'neutral'} />}
            title={address}
            body={index === 0 ? t('lookup.nearest') : undefined}
            onPress={() => onSelect(address)}
          />
        ))}
      </DividedRows>
      <ThemedText type="caption" color="secondary" centered>
        {t('lookup.credit')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'flex-end', marginVertical: -12 } });
