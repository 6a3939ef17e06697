import type { ReactNode } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { springTo, useMotionValue } from '../motion';
import { PRESSED_OPACITY, PRESSED_SCALE, type FeedbackPressableProps } from './pressFeedback';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Animates a press with a spring on the native driver. */
export function PhonePressable({
  style,
  hoverStyle: _hoverStyle,
  onPressIn,
  ...pressableProps
}: FeedbackPressableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const pressValue = useMotionValue(1);
  return (
    <AnimatedPressable
      onPressIn={(event) => {
        springTo(pressValue, isMotionReduced ? PRESSED_OPACITY : PRESSED_SCALE);
        onPressIn?.(event);
      }}
      onPressOut={() => springTo(pressValue, 1)}
      style={[
        isMotionReduced ? { opacity: pressValue } : { transform: [{ scale: pressValue }] },
        style,
      ]}
      {...pressableProps}
    />
  );
}
