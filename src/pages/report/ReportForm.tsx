import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { DayFigures } from '../../components/DayFigures';
import { FormField } from '../../components/fields/TextField';
import { Page } from '../../components/Page';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import type { OwnReport } from '../../services/reports/reads';
import { REPORT_FIELDS } from './reportFields';
import { useReportForm } from './useReportForm';
import { DayVisitList } from './DayVisitList';

export function ReportForm({ report }: { report: OwnReport }): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const format = useFormats();
  const { control, counts, warnings, submit } = useReportForm(report);
  return (
    <Page
      title={t('common:sections.report')}
      status={joinWithDots(format.day(report.date, 'long'), t('draft'))}
      dock={
        <MainButton fill label={t('submit')} icon={Send2} busy={submit.busy} onPress={submit.run} />
      }
    >
      {report.syncErrorMessage ? (
        <Banner tone="error" message={t('refused', { reason: report.syncErrorMessage })} />
      ) : null}
      {counts && <DayFigures counts={counts} />}
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <Card>
        {REPORT_FIELDS.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`fields.${name}`)}
            placeholder={t(`prompts.${name}`)}
            multiline
          />
        ))}
      </Card>
      <DayVisitList date={report.date} />
    </Page>
  );
}
