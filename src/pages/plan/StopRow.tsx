import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateChip } from '../../components/chips';
import { NumberBadge } from '../../components/NumberBadge';
import { Row } from '../../components/Row';
import type { Day } from '../../domain/days';
import { pinOf } from '../../domain/geo';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { subjectOf } from '../../services/outbox/entries';
import { stopKey } from '../../services/store/tables';
import { formatVisitResult } from '../report/formatVisitResult';
import { SyncChipLine } from '../sync/SyncChipLine';
import { STATUS_STYLES, type StopView } from './stopViews';

interface StopRowProps {
  stop: StopView;
  stopNumber: number;
  today: Day;
  /** The plan owner's time zone. Defaults to the user's. */
  timeZone?: string;
  hasStatusChip?: boolean;
  onSelect(customerId: string): void;
}

export function StopRow({
  stop,
  stopNumber,
  today,
  timeZone,
  hasStatusChip = true,
  onSelect,
}: StopRowProps): ReactNode {
  const { t } = useTranslation(['plan', 'customers']);
  const format = useFormats();
  const { customer, visit, distanceM, displayStatus, skipReason } = stop;
  const { tone, color } = STATUS_STYLES[displayStatus];
  const customerSummary = joinWithDots(
    !pinOf(customer) && t('customers:needsPin'),
    distanceM !== null && format.distance(distanceM),
    customer.lastVisitAt
      ? t('lastVisit', { when: format.daysAgo(customer.lastVisitAt, today) })
      : t('neverVisited'),
  );

  return (
    <Row
      leading={<NumberBadge value={stopNumber} color={color} />}
      title={customer.name}
      body={visit ? formatVisitResult(visit, format, timeZone) : skipReason || customerSummary}
      lines={2}
      trailing={hasStatusChip && <StateChip tone={tone} label={t(`status.${displayStatus}`)} />}
      chevron={false}
      onPress={() => onSelect(customer.id)}
    >
      <SyncChipLine
        subject={visit ? subjectOf('visits', visit.id) : subjectOf('plans', stopKey(stop))}
      />
    </Row>
  );
}
