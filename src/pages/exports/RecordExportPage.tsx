import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { Page } from '../../components/Page';
import { daysBetween } from '../../domain/days';
import { exportKindSchema, hasDateFilter, hasMemberFilter } from '../../domain/exports';
import { joinWithDots } from '../../i18n/formats';
import { space } from '../../theme/tokens';
import { FileFormatField, type FileFormatProps } from './FileFormatField';
import { PeriodFields } from './PeriodFields';
import { useRecordExport } from './useRecordExport';

/** Downloads one kind of record, for a period and a person. */
export function RecordExportPage({
  pinned,
  ...formatProps
}: FileFormatProps & { pinned: ReactNode }): ReactNode {
  const { t } = useTranslation('exports');
  const { selection, changeSelection, memberChoices, download, errorMessage } = useRecordExport(
    formatProps.fileFormat,
  );
  const { kind, from, to, userId } = selection;

  return (
    <Page
      title={t('title')}
      status={joinWithDots(
        t(`records.kinds.${kind}.label`),
        hasDateFilter(kind) && t('records.dayCount', { count: daysBetween(from, to) + 1 }),
        t(`formats.${formatProps.fileFormat}`),
      )}
      pinned={
        <>
          {pinned}
          {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
        </>
      }
      dock={
        <MainButton
          fill
          icon={DocumentDownload}
          label={t(download.busy ? 'downloading' : 'download')}
          busy={download.busy}
          onPress={download.run}
        />
      }
    >
      <Card style={styles.form}>
        <ChoiceField
          label={t('records.kind')}
          icon={DocumentText}
          hint={t(`records.kinds.${kind}.detail`)}
          options={exportKindSchema.options.map((value) => ({
            value,
            ...t(`records.kinds.${value}`, { returnObjects: true }),
          }))}
          value={kind}
          onChange={(value) => changeSelection({ kind: value })}
        />
        {hasDateFilter(kind) && <PeriodFields period={selection} onChange={changeSelection} />}
        {hasMemberFilter(kind) && (
          <ChoiceField
            label={t(kind === 'customers' ? 'records.owner' : 'records.person')}
            icon={People}
            options={memberChoices}
            value={userId}
            onChange={(value) => changeSelection({ userId: value })}
          />
        )}
        <FileFormatField {...formatProps} />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ form: { gap: space.inset } });
