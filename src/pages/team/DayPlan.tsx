import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableRowGroup } from '../../components/ExpandableRows';
import { StateChip } from '../../components/chips';
import { NumberBadge } from '../../components/NumberBadge';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import type { MatchedStop } from '../../domain/memberDay';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { useScreens } from '../navigation';
import { STATUS_STYLES } from '../plan/stopViews';

interface DayPlanProps {
  stops: readonly MatchedStop[];
  timeZone: string;
  /** If true, stops that are still planned are labelled as not visited. */
  hasEnded: boolean;
  action: ReactNode;
}

/** The day's stops in plan order, each with its outcome. */
export function DayPlan({ stops, timeZone, hasEnded, action }: DayPlanProps): ReactNode {
  const { t } = useTranslation(['team', 'plan']);
  const format = useFormats();
  const screens = useScreens();
  const stopCount = stops.length;
  const visitedCount = stops.filter(({ status }) => status === 'visited').length;

  function renderStop({ visit, customerId, ...stop }: MatchedStop): ReactNode {
    const displayStatus = visit?.status === 'in_progress' ? 'inProgress' : stop.status;
    const { tone, color } = STATUS_STYLES[displayStatus];
    return (
      <Row
        key={customerId}
        leading={<NumberBadge value={stop.markerNumber} color={color} />}
        title={stop.customerName}
        body={visit ? format.time(visit.checkInAt, timeZone) : stop.skipReason}
        lines={2}
        trailing={
          hasEnded && displayStatus === 'planned' ? (
            <StateChip tone="error" label={t('day.notVisited')} />
          ) : (
            <StateChip tone={tone} label={t(`plan:status.${displayStatus}`)} />
          )
        }
        chevron={false}
        onPress={() =>
          visit
            ? screens.navigate('VisitRecord', { visitId: visit.id })
            : screens.navigate('Customer', { customerId })
        }
      />
    );
  }

  return (
    <Section
      title={joinWithDots(
        t('day.plan'),
        stopCount > 0 && t('plan:progress', { visitedCount, stopCount }),
      )}
      action={action}
    >
      <ExpandableRowGroup>
        {stops.map(renderStop)}
        {stopCount === 0 && <Row title={t('day.noStops')} titleColor="secondary" />}
      </ExpandableRowGroup>
    </Section>
  );
}
