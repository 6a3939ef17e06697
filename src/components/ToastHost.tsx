import type { Icon } from 'iconsax-react-nativejs';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, shadows, type Tone } from '../theme/tokens';
import { IconWell } from './IconWell';
import { Words } from './Words';

function ToastCard({
  icon,
  tone,
  message,
}: {
  icon: Icon;
  tone: Tone;
  message?: string;
}): ReactNode {
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.card}>
      <IconWell icon={icon} tone={tone} size={32} round />
      <Words type="section" style={styles.message}>
        {message}
      </Words>
    </View>
  );
}

const CARDS: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastCard icon={TickCircle} tone="good" message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastCard icon={InfoCircle} tone="error" message={text1} />,
};

export function ToastHost(): ReactNode {
  return <Toast config={CARDS} topOffset={useSafeAreaInsets().top + 12} />;
}

const styles = StyleSheet.create({
  // Narrow enough to leave the header's buttons free.
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '66%',
    padding: 10,
    paddingRight: 16,
    borderRadius: radii.headline,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
