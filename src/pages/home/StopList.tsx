import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import { ExpandableRowGroup } from '../../components/ExpandableRows';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useToday } from '../../hooks/useNow';
import { useScreens } from '../navigation';
import { StopRow } from '../plan/StopRow';
import { StopSheet } from '../plan/StopSheet';
import type { StopView } from '../plan/stopViews';
import { useStopSelection } from '../plan/useStopSelection';

export function StopList({ stops }: { stops: readonly StopView[] }): ReactNode {
  const { t } = useTranslation('home');
  const screens = useScreens();
  const today = useToday();
  const { selectedStop, openStop, clearSelection } = useStopSelection(stops);
  const openRoute = (): void => screens.navigate('Tabs', { screen: 'Plan', params: {} });

  return (
    <Section
      title={t('plan.title')}
      action={stops.length > 0 && <LinkButton label={t('plan.route')} onPress={openRoute} />}
    >
      <ExpandableRowGroup>
        {stops.length === 0 && (
          <Row
            leading={<IconWell icon={Routing} />}
            title={t('plan.empty')}
            body={t('plan.emptyBody')}
            onPress={() => screens.navigate('AddStops')}
          />
        )}
        {stops.map((stop, index) => (
          <StopRow
            key={stop.customerId}
            stop={stop}
            stopNumber={index + 1}
            today={today}
            onSelect={openStop}
          />
        ))}
      </ExpandableRowGroup>
      {selectedStop && (
        <StopSheet
          isReorderable
          stop={selectedStop}
          stops={stops}
          today={today}
          onClose={clearSelection}
        />
      )}
    </Section>
  );
}
