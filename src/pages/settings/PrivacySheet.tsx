import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Driver from 'iconsax-react-nativejs/dist/esm/Driver';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SideButton } from '../../components/buttons';
import { IconWell } from '../../components/IconWell';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';

const TOPICS = [
  { name: 'location', icon: Location },
  { name: 'work', icon: ClipboardText },
  { name: 'viewers', icon: Eye },
  { name: 'storage', icon: Driver },
] as const;

/** Explains what is recorded about the user, and who can read it. */
export function PrivacySheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Sheet title={t('privacy.title')} onClose={onClose}>
      {TOPICS.map(({ name, icon }) => (
        <View key={name} style={styles.topic}>
          <IconWell icon={icon} />
          <View style={styles.text}>
            <ThemedText type="strong">{t(`privacy.${name}.title`)}</ThemedText>
            <ThemedText type="detail" color="secondary">
              {t(`privacy.${name}.body`)}
            </ThemedText>
          </View>
        </View>
      ))}
      <SideButton onCard label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: 12, paddingBottom: 4 },
  text: { flex: 1, gap: 1 },
});
