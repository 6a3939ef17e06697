import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { ThemedText } from '../../components/ThemedText';
import type { ReportText } from '../../domain/reports';
import { REPORT_FIELDS } from './reportFields';

export function ReportTextCard({ text }: { text: ReportText }): ReactNode {
  const { t } = useTranslation('report');
  return (
    <RowGroup>
      {REPORT_FIELDS.map((name) => (
        <View key={name} style={styles.field}>
          <ThemedText type="label" color="secondary">
            {t(`fields.${name}`)}
          </ThemedText>
          <ThemedText selectable color={text[name] ? 'ink' : 'secondary'}>
            {text[name] || t('blank')}
          </ThemedText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ field: { gap: 4, paddingVertical: 12 } });
