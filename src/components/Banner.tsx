import type { Icon } from 'iconsax-react-nativejs';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import { useEffect, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { radii, space, tones, type Tone } from '../theme/tokens';
import { LinkButton } from './buttons';
import { NATIVE_DRIVER, useMotionValue } from './motion';
import { ThemedText } from './ThemedText';

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: Icon;
  action?: { label: string; onPress(): void };
}

/** A sentence that needs attention. An error shakes as it appears. */
export function Banner({
  tone,
  message,
  icon: Glyph = InfoCircle,
  action,
}: BannerProps): ReactNode {
  const shift = useMotionValue(0);
  const shakes = !useReducedMotion() && tone === 'error';
  useEffect(() => {
    if (!shakes) return;
    shift.setValue(9);
    Animated.spring(shift, {
      toValue: 0,
      stiffness: 1400,
      damping: 12,
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [shakes, shift, message]);

  const { wash, text } = tones[tone];
  return (
    <Animated.View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: wash, transform: [{ translateX: shift }] }]}
    >
      <Glyph size={20} color={text} />
      <ThemedText type="status" style={[styles.message, { color: text }]}>
        {message}
      </ThemedText>
      {action && <LinkButton {...action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.inset,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: 13 },
});
