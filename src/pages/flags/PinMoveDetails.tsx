import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { DividedRows } from '../../components/Card';
import { FlagList } from '../../components/FlagList';
import { Well } from '../../components/IconWell';
import { MapCard } from '../../components/map/MapCard';
import type { MapMarker } from '../../components/map/mapContent';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import type { PinMove } from '../../domain/customers';
import { useFormats } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useMemberProfile } from '../../hooks/useMemberProfile';
import { joinWithDots } from '../../i18n/formats';
import { getRecord } from '../../services/store/records';
import { colors } from '../../theme/tokens';
import { useScreens } from '../navigation';

/** A page with a map of a customer's pin before and after `pinMove`. */
export function PinMoveDetails({ pinMove }: { pinMove: PinMove }): ReactNode {
  const { t } = useTranslation('flags');
  const format = useFormats();
  const screens = useScreens();
  const { customerId, userId, date, at, distanceM } = pinMove;
  const customer = useLocal(getRecord<'customers'>, 'customers', customerId);
  const member = useMemberProfile(userId);

  const markers: MapMarker[] = [
    {
      id: 'from',
      point: { lat: pinMove.fromLat, lng: pinMove.fromLng },
      label: '1',
      color: colors.secondary,
      accessibleName: t('pinMove.from'),
    },
    {
      id: 'to',
      point: { lat: pinMove.toLat, lng: pinMove.toLng },
      label: '2',
      color: colors.accentText,
      accessibleName: t('pinMove.to'),
    },
  ];
  const time = format.time(at, member.timeZone);
  return (
    <Page
      title={customer?.name ?? t('recordTypes.pinMove')}
      status={joinWithDots(format.day(date, 'dated'), time, member.name)}
      dock={
        customer && (
          <MainButton
            fill
            label={t('pinMove.openCustomer')}
            onPress={() => screens.navigate('Customer', { customerId })}
          />
        )
      }
    >
      <FlagList flags={[{ kind: 'pin_moved', distanceM }]} />
      <MapCard height={280} markers={markers} route={markers.map(({ point }) => point)}>
        <DividedRows>
          {markers.map(({ id, point, label, color, accessibleName }) => (
            <Row
              key={id}
              leading={
                <Well color={color}>
                  <ThemedText type="strong">{label}</ThemedText>
                </Well>
              }
              title={accessibleName}
              body={`${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`}
            />
          ))}
        </DividedRows>
      </MapCard>
    </Page>
  );
}
