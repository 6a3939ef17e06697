import { useEffect, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useMotionValue } from './motion';

interface Entrance {
  distance: number;
  durationMs: number;
}

const ENTRANCES = {
  content: { distance: 18, durationMs: 380 },
  sheet: { distance: 80, durationMs: 320 },
} satisfies Record<string, Entrance>;

const EASE_OUT_CURVE = [0.16, 1, 0.3, 1] as const;

interface RiseProps extends ViewProps {
  entrance: keyof typeof ENTRANCES;
}

/** Content that fades in and rises as it appears. */
export function Rise({ entrance = 'content', ...viewProps }: Partial<RiseProps>): ReactNode {
  if (useReducedMotion()) return <View {...viewProps} />;
  if (Platform.OS !== 'web') return <PhoneRise entrance={entrance} {...viewProps} />;
  // In a browser, `Animated` would re-render on every frame.
  return <View {...viewProps} style={[viewProps.style, keyframeStyles[entrance]]} />;
}

function PhoneRise({ entrance, style, ...viewProps }: RiseProps): ReactNode {
  const { distance, durationMs } = ENTRANCES[entrance];
  const progress = useMotionValue(0);
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.bezier(...EASE_OUT_CURVE),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, durationMs]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}

function createKeyframeStyle({ distance, durationMs }: Entrance): object {
  return {
    animationKeyframes: [{ from: { opacity: 0, transform: `translateY(${distance}px)` } }],
    animationDuration: `${durationMs}ms`,
    animationTimingFunction: `cubic-bezier(${EASE_OUT_CURVE.join()})`,
  };
}

const keyframeStyles = StyleSheet.create({
  content: createKeyframeStyle(ENTRANCES.content),
  sheet: createKeyframeStyle(ENTRANCES.sheet),
});
