import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableRowGroup } from '../../components/ExpandableRows';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import type { Day } from '../../domain/days';
import { useFormats } from '../../hooks/contexts';
import { useWorkday } from '../../hooks/useWorkday';
import { subjectOf } from '../../services/outbox/entries';
import { useScreens } from '../navigation';
import { SyncChipLine } from '../sync/SyncChipLine';
import { formatVisitResult } from './formatVisitResult';

/** The user's visits on `date`. Renders nothing if there are none. */
export function DayVisitList({ date }: { date: Day }): ReactNode {
  const { t } = useTranslation('report');
  const format = useFormats();
  const screens = useScreens();
  const visits = useWorkday(date)?.visits ?? [];
  if (visits.length === 0) return null;
  return (
    <Section title={t('visits')}>
      <ExpandableRowGroup>
        {visits.map((visit) => (
          <Row
            key={visit.id}
            title={visit.customerName}
            body={formatVisitResult(visit, format)}

            onPress={() => screens.navigate('VisitRecord', { visitId: visit.id })}
          >
            <SyncChipLine subject={subjectOf('visits', visit.id)} />
          </Row>
        ))}
      </ExpandableRowGroup>
    </Section>
  );
}
