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
import { Spinner } from '../../components/Spinner';
import type { VisitDraft } from '../../domain/visitDraft';
import { useCheckInGate } from './useCheckInGate';
import { useBlockerPrompt } from './useBlockerPrompt';

const ICONS = { not_found: ShopRemove, needs_pin: LocationAdd, locating: Gps, failed: GpsSlash };

interface CheckInGateProps {
  customerId: string;
  onOpen(draft: VisitDraft): void;
}

/** The screen before check-in: location progress, a failure or a blocker. */
export function CheckInGate({ customerId, onOpen }: CheckInGateProps): ReactNode {
  const { t } = useTranslation('visit');
  const { customerName, stage, fix, checkIn } = useCheckInGate(customerId, onOpen);
  const getBlockerPrompt = useBlockerPrompt();
  const title = customerName ?? t('title');

  if (stage === 'loading')
    return (
      <Page title={title} status="">
        <Spinner />
      </Page>
    );
  if (typeof stage === 'object') {
    return (
      <Page title={title} status={t('gate.status')}>
        <EmptyNote {...getBlockerPrompt(stage)} />
      </Page>
    );
  }
  return (
    <Page
      title={title}
      status={t('gate.status')}
      dock={
        stage !== 'not_found' && (
          <MainButton
            fill
            label={t(`gate.${stage}.action`)}
            icon={Gps}
            busy={stage === 'locating'}
            onPress={checkIn}
          />
        )
      }
    >
      <EmptyNote
        icon={ICONS[stage]}
        title={t(`gate.${stage}.title`)}
        body={t(`gate.${stage}.body`)}
      />
      <LocationPrompt fix={fix} onRetry={checkIn} />
    </Page>
  );
}
