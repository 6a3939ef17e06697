import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MainButton, SideButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { Ring } from '../../components/Ring';
import { ThemedText } from '../../components/ThemedText';
import { useNextActionContent, type NextActionProps } from './useNextActionContent';

export function NextActionCard(props: NextActionProps): ReactNode {
  const { t } = useTranslation('home');
  const { overline, title, body, primaryButton, secondaryButton } = useNextActionContent(props);
  const stopCounts = {
    completed: props.stops.filter(({ status }) => status === 'visited').length,
    total: props.stops.length,
  };
  return (
    <Card headline>
      <View style={styles.header}>
        <View style={styles.textColumn}>
          <ThemedText type="section" color="secondary">
            {overline}
          </ThemedText>
          <ThemedText role="heading" aria-level={2} type="headline" numberOfLines={2}>
            {title}
          </ThemedText>
          {body ? (
            <ThemedText type="detail" color="secondary" numberOfLines={2}>
              {body}
            </ThemedText>
          ) : null}
        </View>
        {stopCounts.total > 0 && <Ring {...stopCounts} label={t('next.ring', stopCounts)} />}
      </View>
      <View style={styles.buttons}>
        {primaryButton && <MainButton {...primaryButton} />}
        {secondaryButton && <SideButton onCard {...secondaryButton} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 76 },
  textColumn: { flex: 1, gap: 2 },
  buttons: { gap: 8 },
});
