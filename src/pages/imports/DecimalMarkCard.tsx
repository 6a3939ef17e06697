import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceChip } from '../../components/chips';
import { ThemedText } from '../../components/ThemedText';
import { DECIMAL_MARKS, type DecimalMark } from '../../domain/imports';

const MARK_NAMES = { '.': 'point', ',': 'comma' } as const;

interface DecimalMarkCardProps {
  /** Null once `value` has resolved the ambiguity. */
  ambiguousNumber: string | null;
  value: DecimalMark | undefined;
  onChange(value: DecimalMark): void;
}

export function DecimalMarkCard({
  ambiguousNumber,
  value,
  onChange,
}: DecimalMarkCardProps): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <Card style={styles.card}>
      <ThemedText type="strong">{t('decimalMark.title')}</ThemedText>
      {ambiguousNumber !== null && (
        <ThemedText type="detail" color="warning">
          {t('decimalMark.body', { number: ambiguousNumber })}
        </ThemedText>
      )}
      <View role="radiogroup" aria-label={t('decimalMark.title')} style={styles.choices}>
        {DECIMAL_MARKS.map((mark) => (
          <ChoiceChip
            key={mark}
            onCard
            role="radio"
            label={t(`decimalMark.${MARK_NAMES[mark]}`)}
            selected={mark === value}
            onPress={() => onChange(mark)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
