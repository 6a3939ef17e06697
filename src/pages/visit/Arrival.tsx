import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import LocationAdd from 'iconsax-react-nativejs/dist/esm/LocationAdd';
import ShopRemove from 'iconsax-react-nativejs/dist/esm/ShopRemove';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { EmptyNote } from '../../components/EmptyNote';
import { LocationPrompt } from '../../components/LocationPrompt';
import { Page } from '../../components/Page';
import type { VisitDraft } from '../../domain/visitDraft';
import { useArrival } from './useArrival';
import { useWayRound } from './useWayRound';

const ICONS = { gone: ShopRemove, needs_pin: LocationAdd, locating: Gps, stalled: GpsSlash };

interface ArrivalProps {
  customerId: string;
  onOpen(draft: VisitDraft): void;
}

/** What the rep sees until they are checked in. */
export function Arrival({ customerId, onOpen }: ArrivalProps): ReactNode {
  const { t } = useTranslation('visit');
  const { customerName, stage, fix, checkIn } = useArrival(customerId, onOpen);
  const wayRound = useWayRound();
  const title = customerName ?? t('title');

  if (stage === 'reading') return <Page title={title} status="" />;
  if (typeof stage === 'object') {
    return (
      <Page title={title} status={t('arrival.status')}>
        <EmptyNote {...wayRound(stage)} />
      </Page>
    );
  }
  return (
    <Page
      title={title}
      status={t('arrival.status')}
      dock={
        stage !== 'gone' && (
          <MainButton
            fill
            label={t(`arrival.${stage}.action`)}
            icon={Gps}
            busy={stage === 'locating'}
            onPress={checkIn}
          />
        )
      }
    >
      <EmptyNote
        icon={ICONS[stage]}
        title={t(`arrival.${stage}.title`)}
        body={t(`arrival.${stage}.body`)}
      />
      <LocationPrompt fix={fix} onRetry={checkIn} />
    </Page>
  );
}
