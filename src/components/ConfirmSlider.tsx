import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { usePlatform } from '../hooks/contexts';
import { colors, radii, sizes } from '../theme/tokens';
import { springTo, useMotionValue } from './motion';
import { Spinner } from './Spinner';
import { ThemedText } from './ThemedText';

const RIM = 5;
const KNOB = sizes.button + 4 - 2 * RIM;
/** The share of the track past which letting go confirms. */
const FAR_ENOUGH = 0.7;

interface ConfirmSliderProps {
  label: string;
  busy?: boolean;
  onConfirm(): void;
}

/** Confirms what cannot be undone: by a slide, by Enter or Space, or by a screen reader's double tap. Never by a stray tap. */
export function ConfirmSlider({ label, busy = false, onConfirm }: ConfirmSliderProps): ReactNode {
  const { t } = useTranslation();
  const { haptic } = usePlatform();
  const [travel, setTravel] = useState(1);
  const offset = useMotionValue(0);
  const grabbedAt = useRef(0);

  const slid = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.min(travel, Math.max(0, nativeEvent.pageX - grabbedAt.current));
  const confirm = (): void => {
    if (busy) return;
    haptic('success');
    onConfirm();
  };
  // The browser's View takes key events, which React Native's types leave out.
  const keyboard = {
    onKeyDown: ({ key }: { key: string }) => (key === 'Enter' || key === ' ') && confirm(),
  };

  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={t('slideHint')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={confirm}
      onAccessibilityTap={confirm}
      {...keyboard}
      onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - KNOB - 2 * RIM)}
      onStartShouldSetResponder={() => !busy}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        grabbedAt.current = nativeEvent.pageX;
        // Keeps Android's scroll view from taking the gesture over.
        return true;
      }}
      onResponderMove={(event) => offset.setValue(slid(event))}
      onResponderRelease={(event) => {
        if (slid(event) >= travel * FAR_ENOUGH) confirm();
        springTo(offset, 0);
      }}
      onResponderTerminate={() => springTo(offset, 0)}
      style={styles.track}
    >
      <ThemedText type="button" color="onAction" centered numberOfLines={1} selectable={false}>
        {label}
      </ThemedText>
      {busy ? (
        <View style={[styles.knob, styles.atEnd]}>
          <Spinner size={20} color={colors.onAction} />
        </View>
      ) : (
        <Animated.View
          style={[styles.knob, styles.atStart, { transform: [{ translateX: offset }] }]}
        >
          <ArrowRight size={22} color={colors.onAction} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: KNOB + 2 * RIM,
    justifyContent: 'center',
    paddingHorizontal: KNOB + 2 * RIM,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
    cursor: 'pointer',
  },
  knob: {
    position: 'absolute',
    top: RIM,
    width: KNOB,
    height: KNOB,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  atStart: { left: RIM },
  atEnd: { right: RIM },
});
