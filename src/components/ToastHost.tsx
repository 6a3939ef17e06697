import type { Icon } from 'iconsax-react-nativejs';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { usePlatform } from '../hooks/contexts';
import { colors, radii, shadows, type Tone } from '../theme/tokens';
import { IconWell } from './IconWell';
import { ThemedText } from './ThemedText';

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
      <ThemedText type="section" style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const CARDS: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastCard icon={TickCircle} tone="good" message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastCard icon={InfoCircle} tone="error" message={text1} />,
};

/** Distance from the top safe-area inset that places a toast below the page header. */
const HEADER_CLEARANCE = 76;

export function ToastHost(): ReactNode {
  const { renderAboveSheets } = usePlatform();
  const { top } = useSafeAreaInsets();
  const layer = (
    <View style={styles.layer}>
      <Toast config={CARDS} topOffset={top + HEADER_CLEARANCE} swipeable={false} />
    </View>
  );
  return renderAboveSheets ? renderAboveSheets(layer) : layer;
}

const styles = StyleSheet.create({
  // The z-index of react-native-web's Modal is 9999.
  layer: { position: 'absolute', inset: 0, zIndex: 10_000, pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '88%',
    padding: 10,
    paddingRight: 16,
    borderRadius: radii.headline,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    // Touches pass through to the controls that the toast overlaps.
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, minWidth: 0 },
});
