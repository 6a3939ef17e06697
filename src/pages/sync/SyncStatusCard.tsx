import type { Icon } from 'iconsax-react-nativejs';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { ThemedText } from '../../components/ThemedText';
import { space, type Tone } from '../../theme/tokens';
import type { OverallState } from './useSyncScreen';

const ICONS: Record<OverallState, { icon: Icon; tone: Tone }> = {
  offline: { icon: CloudCross, tone: 'warning' },
  server: { icon: CloudCross, tone: 'warning' },
  device: { icon: Danger, tone: 'error' },
  failed: { icon: Danger, tone: 'error' },
  serverFull: { icon: GallerySlash, tone: 'warning' },
  syncing: { icon: Refresh2, tone: 'accent' },
  synced: { icon: TickCircle, tone: 'good' },
};

export function SyncStatusCard({ state }: { state: OverallState }): ReactNode {
  const { t } = useTranslation('sync');
  return (
    <Card headline role="status" style={styles.card}>
      <View style={styles.titleRow}>
        <IconWell round size={48} {...ICONS[state]} />
        <ThemedText type="headline" style={styles.title}>
          {t(`states.${state}.title`)}
        </ThemedText>
      </View>
      <ThemedText color="secondary">{t(`states.${state}.body`)}</ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.cards },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
