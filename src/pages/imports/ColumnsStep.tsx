import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MainButton } from '../../components/buttons';
import { Card, RowGroup } from '../../components/Card';
import { PageContent } from '../../components/Page';
import { Section } from '../../components/Section';
import { ThemedText } from '../../components/ThemedText';
import {
  hasCodeColumn,
  listImportFields,
  REQUIRED_IMPORT_FIELDS,
  type ImportField,
} from '../../domain/imports';
import { joinWithDots } from '../../i18n/formats';
import { ColumnRow } from './ColumnRow';
import { ColumnSheet } from './ColumnSheet';
import { FileSummary } from './FileSummary';
import type { ImportDraft, ImportWizard } from './useImportWizard';

interface ColumnsStepProps {
  wizard: ImportWizard;
  draft: ImportDraft;
}

export function ColumnsStep({ wizard, draft }: ColumnsStepProps): ReactNode {
  const { t } = useTranslation('imports');
  const [openField, setOpenField] = useState<ImportField | null>(null);
  const requiredFields = REQUIRED_IMPORT_FIELDS[wizard.kind];
  const optionalFields = listImportFields(wizard.kind).filter(
    (field) => !requiredFields.includes(field),
  );
  const missingField = requiredFields.find((field) => !draft.columns[field]?.length);
  const isUpdateOnly =
    missingField !== undefined &&
    hasCodeColumn(draft.columns) &&
    !draft.inspection.candidates[missingField];
  const usedHeaders = Object.values(draft.columns).flat();
  const unusedHeaders = draft.inspection.headers
    .map(({ header }) => header)
    .filter((header) => !usedHeaders.includes(header));

  const renderRow = (field: ImportField): ReactNode => (
    <ColumnRow
      key={field}
      field={field}
      draft={draft}
      isRequired={requiredFields.includes(field) && !isUpdateOnly}
      onPress={() => setOpenField(field)}
    />
  );

  return (
    <PageContent
      dock={
        missingField && !isUpdateOnly ? (
          <MainButton
            fill
            label={t('columns.chooseFor', { field: t(`fields.${missingField}`) })}
            onPress={() => setOpenField(missingField)}
          />
        ) : (
          <MainButton fill label={t('steps.preview')} onPress={() => wizard.loadPreview(draft)} />
        )
      }
    >
      <FileSummary draft={draft} />
      <Section title={t(isUpdateOnly ? `${wizard.kind}.updateOnly.title` : 'columns.required')}>
        <RowGroup>{requiredFields.map(renderRow)}</RowGroup>
        {isUpdateOnly && (
          <ThemedText type="detail" color="secondary" style={styles.hint}>
            {t(`${wizard.kind}.updateOnly.body`)}
          </ThemedText>
        )}
      </Section>
      <Section title={t('columns.optional')}>
        <RowGroup>{optionalFields.map(renderRow)}</RowGroup>
      </Section>
      {unusedHeaders.length > 0 && (
        <Section title={t('columns.unused', { count: unusedHeaders.length })}>
          <Card>
            <ThemedText type="detail" color="secondary">
              {joinWithDots(...unusedHeaders)}
            </ThemedText>
          </Card>
        </Section>
      )}
      {openField && (
        <ColumnSheet
          field={openField}
          draft={draft}
          onChange={(headers) => wizard.setColumn(openField, headers)}
          onClose={() => setOpenField(null)}
        />
      )}
    </PageContent>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 4, paddingTop: 8 },
});
