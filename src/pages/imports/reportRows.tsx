import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import type { ImportField, ImportPreviewRow, ImportRowMessage } from '../../domain/imports';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { space } from '../../theme/tokens';

export function MessageRow({ row, message }: ImportRowMessage): ReactNode {
  const { t } = useTranslation('imports');
  return <Row title={t('report.row', { row })} body={message} />;
}

/** A customer or a product as the import stores it, with one line for each changed field. */
export function RecordRow({
  row,
  name,
  code,
  detail,
  unitPrice,
  changes,
}: ImportPreviewRow): ReactNode {
  const { t } = useTranslation('imports');
  const format = useFormats();

  function formatValue(field: string, value: string): string {
    if (value === '') return t('report.emptyValue');
    if (field === 'unitPrice') return format.money(value);
    if (field === 'active' || field === 'archived')
      return t(value === 'true' ? 'report.yes' : 'report.no');
    return value;
  }

  return (
    <Row lines={2} title={name} body={joinWithDots(t('report.row', { row }), code, detail)}>
      {unitPrice !== null && !changes.some(({ field }) => field === 'unitPrice') && (
        <ThemedText type="link" figures>
          {format.money(unitPrice)}
        </ThemedText>
      )}
      {changes.map(({ field, before, after }) => (
        <ThemedText key={field} type="detail" color="accentText" numberOfLines={4}>
          {t('report.change', {
            field: t(`fields.${field as ImportField}`),
            before: formatValue(field, before),
            after: formatValue(field, after),
          })}
        </ThemedText>
      ))}
    </Row>
  );
}

export function TruncationNote({
  shownCount,
  totalCount,
}: {
  shownCount: number;
  totalCount: number;
}): ReactNode {
  const { t } = useTranslation('imports');
  if (shownCount === totalCount) return null;
  return (
    <ThemedText type="detail" color="secondary" centered style={styles.note}>
      {t('report.truncated', { shownCount, totalCount })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: space.inset } });
