import { useEffect, useState, type ReactNode } from 'react';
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
  const AnimatedRise = Platform.OS === 'web' ? BrowserRise : PhoneRise;
  return <AnimatedRise entrance={entrance} {...viewProps} />;
}

/** Uses a CSS animation, because `Animated` re-renders on every frame in a browser. */
function BrowserRise({ entrance, style, ...viewProps }: RiseProps): ReactNode {
  // The style is removed, since the animation would restart whenever a covered screen is shown again.
  const [hasEnded, setHasEnded] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasEnded(true), ENTRANCES[entrance].durationMs);
    return () => clearTimeout(timer);
  }, [entrance]);
  return <View style={[style, !hasEnded && keyframeStyles[entrance]]} {...viewProps} />;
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
