import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Words } from '../../components/Words';
import type { ReportText } from '../../domain/reports';
import { REPORT_FIELDS } from './reportFields';

export function ReportTextCard({ text }: { text: ReportText }): ReactNode {
  const { t } = useTranslation('report');
  return (
    <RowGroup>
      {REPORT_FIELDS.map((name) => (
        <View key={name} style={styles.field}>
          <Words type="label" color="secondary">
            {t(`fields.${name}`)}
          </Words>
          <Words selectable color={text[name] ? 'ink' : 'secondary'}>
            {text[name] || t('blank')}
          </Words>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ field: { gap: 4, paddingVertical: 12 } });
