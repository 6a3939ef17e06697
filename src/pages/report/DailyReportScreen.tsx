import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { QueryFallback } from '../../components/QueryFallback';
import { Spinner } from '../../components/Spinner';
import * as field from '../../domain/fields';
import { useBook, useFormats } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { isNotFoundError, useReportQuery } from '../../redux/serverReads';
import { isReportEditable, readOwnReport } from '../../services/reports/reads';
import type { ScreenProps } from '../navigation';
import { ReportForm } from './ReportForm';
import { ReportTextCard } from './ReportTextCard';
import { SubmittedReport } from './SubmittedReport';

export function DailyReportScreen({ route: { params } }: ScreenProps<'DailyReport'>): ReactNode {
  return params?.reportId ? (
    <RemoteReport id={params.reportId} />
  ) : (
    <LocalReport key={params?.date} requestedDate={params?.date} />
  );
}

function LocalReport({ requestedDate }: { requestedDate?: string }): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const format = useFormats();
  // Captured at mount, so that a date change at midnight neither replaces nor locks the form.
  const [dateAtMount] = useState(useToday());
  const date = field.day.catch(dateAtMount).parse(requestedDate);
  const report = useLocal(readOwnReport, useBook().userId, date);
  const header = { title: t('common:sections.report'), status: format.day(date, 'long') };

  if (!report)
    return (
      <Page {...header}>
        <Spinner />
      </Page>
    );
  if (report.submitted) return <SubmittedReport report={report.submitted} />;
  if (isReportEditable(report, dateAtMount)) return <ReportForm report={report} />;
  return (
    <Page {...header}>
      {Object.values(report.text).some(Boolean) ? (
        <>
          <Banner tone="warning" message={t('neverSubmitted')} />
          <ReportTextCard text={report.text} />
        </>
      ) : (
        <EmptyNote icon={DocumentText} title={t('none.title')} body={t('none.body')} />
      )}
    </Page>
  );
}

function RemoteReport({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const { currentData: report, error, isFetching, refetch } = useReportQuery(id);
  if (report && !isNotFoundError(error)) return <SubmittedReport report={report} />;
  return (
    <Page title={t('common:sections.report')}>
      <QueryFallback
        errorTitle={t('unavailable')}
        errorMessage={isFetching ? undefined : error?.message}
        onRetry={refetch}
      />
    </Page>
  );
}
