import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { LocationPrompt } from '../../components/LocationPrompt';
import { Page } from '../../components/Page';
import { useAction } from '../../hooks/useAction';
import { useFix } from '../../hooks/useFix';
import { usePosition } from '../../hooks/usePosition';
import { NearbyMapPage } from './NearbyMapPage';

export function NearbyScreen(): ReactNode {
  const position = usePosition();
  return position ? <NearbyMapPage position={position} /> : <PositionRequestPage />;
}

/** Requests location permission and a position on mount, and offers a retry if that fails. */
function PositionRequestPage(): ReactNode {
  const { t } = useTranslation(['map', 'customers']);
  const fix = useFix();
  const locate = useAction(fix.take);
  const requestPosition = useEffectEvent(() => void locate.run());
  useEffect(() => requestPosition(), []);

  const retryAction = { label: t('customers:list.locate'), icon: Gps, onPress: locate.run };
  return (
    <Page title={t('nearby.title')} status="">
      <EmptyNote
        icon={Gps}
        title={t(locate.busy ? 'customers:locating' : 'nearby.noPositionTitle')}
        body={t('nearby.noPositionBody')}
        action={locate.busy ? undefined : retryAction}
      />
      <LocationPrompt fix={fix} onRetry={locate.run} />
    </Page>
  );
}
