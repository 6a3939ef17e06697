import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateChip } from '../../components/chips';
import { Row } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import type { ImportField } from '../../domain/imports';
import { joinWithDots } from '../../i18n/formats';
import type { ImportDraft } from './useImportWizard';

interface ColumnRowProps {
  field: ImportField;
  draft: ImportDraft;
  isRequired: boolean;
  onPress(): void;
}

/** Shows the columns that `field` is read from, with the first sample value of each. */
export function ColumnRow({
  field,
  draft: { columns, inspection },
  isRequired,
  onPress,
}: ColumnRowProps): ReactNode {
  const { t } = useTranslation('imports');
  const title = t(`fields.${field}`);
  const headers = columns[field] ?? [];
  const isAmbiguous = inspection.candidates[field] !== undefined;

  if (headers.length === 0 && (isRequired || isAmbiguous)) {
    const reason = t(isAmbiguous ? 'columns.ambiguous' : 'columns.missing');
    return (
      <Row
        aria-label={`${title}: ${reason}`}
        title={title}
        body={reason}
        trailing={<StateChip tone={isRequired ? 'error' : 'warning'} label={t('columns.choose')} />}
        onPress={onPress}
      />
    );
  }

  if (headers.length === 0) {
    return (
      <Row
        aria-label={`${title}: ${t('columns.none')}`}
        title={title}
        trailing={
          <ThemedText type="detail" color="secondary">
            {t('columns.none')}
          </ThemedText>
        }
        onPress={onPress}
      />
    );
  }

  const headerText = headers.join(' + ');
  const samples = headers.map(
    (header) => inspection.headers.find((column) => column.header === header)?.samples[0],
  );
  return (
    <Row aria-label={`${title}: ${headerText}`} title={title} onPress={onPress}>
      <ThemedText type="detail" color="secondary" numberOfLines={2}>
        <ThemedText type="link" color="accentText">
          {headerText}
        </ThemedText>
        {` · ${joinWithDots(...samples) || t('report.emptyValue')}`}
      </ThemedText>
    </Row>
  );
}
