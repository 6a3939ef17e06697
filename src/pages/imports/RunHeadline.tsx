import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { ThemedText } from '../../components/ThemedText';
import type { ImportKind, ImportResult } from '../../domain/imports';
import { useFormats } from '../../hooks/contexts';

const STAGE_ICONS = {
  preview: { icon: Eye, tone: 'accent' },
  result: { icon: TickCircle, tone: 'good' },
} as const;

interface RunHeadlineProps {
  kind: ImportKind;
  result: ImportResult;
  stage: keyof typeof STAGE_ICONS;
}

/** States how many records the run writes, how many rows it leaves out, and the categories it creates. */
export function RunHeadline({ kind, result, stage }: RunHeadlineProps): ReactNode {
  const { t } = useTranslation('imports');
  const format = useFormats();
  const { created, updated, problems, newCategories } = result;
  return (
    <Card headline style={styles.card}>
      <View role="status" style={styles.text}>
        <ThemedText type="stat" color="heading">
          {t(`${kind}.${stage}`, { count: created + updated })}
        </ThemedText>
        <ThemedText type="detail" color="secondary">
          {t(`${stage}.problemCount`, { count: problems.length })}
        </ThemedText>
        {newCategories.length > 0 && (
          <ThemedText type="detail" color="secondary" numberOfLines={3}>
            {t('report.newCategories', {
              count: newCategories.length,
              names: format.list(newCategories),
            })}
          </ThemedText>
        )}
      </View>
      <IconWell round size={52} {...STAGE_ICONS[stage]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 3 },
});
