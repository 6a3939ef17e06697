import { useEffect, type ReactNode } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { NATIVE_DRIVER, useMotionValue } from './motion';

interface RiseProps extends ViewProps {
  distance?: number;
  duration?: number;
}

/** Content that fades in and rises as it appears. */
export function Rise({ distance = 18, duration = 380, style, ...rest }: RiseProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const progress = useMotionValue(isMotionReduced ? 1 : 0);
  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.exp),
      useNativeDriver: NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress, duration]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...rest} />
  );
}
