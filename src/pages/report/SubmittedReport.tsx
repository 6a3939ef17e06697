import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { DayFigures } from '../../components/DayFigures';
import { FlagList } from '../../components/FlagList';
import { IconWell } from '../../components/IconWell';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { dayOf } from '../../domain/days';
import type { DailyReport } from '../../domain/reports';
import { useFormats, useIdentity } from '../../hooks/contexts';
import { useMemberProfile } from '../../hooks/useMemberProfile';
import { joinWithDots } from '../../i18n/formats';
import { subjectOf } from '../../services/outbox/entries';
import { periodKey } from '../../services/store/tables';
import { useScreens } from '../navigation';
import { GuidanceThread } from '../guidance/GuidanceThread';
import { SyncChipLine } from '../sync/SyncChipLine';
import { DayVisitList } from './DayVisitList';
import { ReportTextCard } from './ReportTextCard';

/** A locked report, with the counts that it was submitted with. */
export function SubmittedReport({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const format = useFormats();
  const { user } = useIdentity();
  const { id, userId, date, countedAt, flags } = report;
  const { name, timeZone } = useMemberProfile(userId);
  const screens = useScreens();
  const isOwnReport = userId === user.id;
  return (
    <Page
      title={t('common:sections.report')}
      status={joinWithDots(format.day(date, 'long'), !isOwnReport && name)}
    >
      <RowGroup>
        <Row
          leading={<IconWell icon={Lock1} tone="good" />}
          title={t('submitted')}
          body={t('locked')}
        >
          <SyncChipLine subject={subjectOf('reports', periodKey(userId, date))} />
        </Row>
      </RowGroup>
      <FlagList flags={flags} />
      <GuidanceThread key={id} refType="report" refId={id} record={report} />
      <Section
        title={t('countedAt', {
          time: format.time(countedAt, timeZone),
          day: format.day(dayOf(countedAt, timeZone), 'short'),
        })}
      >
        <DayFigures counts={report} />
      </Section>
      <ReportTextCard text={report} />
      {isOwnReport ? (
        <DayVisitList date={date} />
      ) : (
        <RowGroup>
          <Row
            title={t('visits')}
            onPress={() => screens.navigate('MemberDay', { userId, date })}
          />
        </RowGroup>
      )}
    </Page>
  );
}
