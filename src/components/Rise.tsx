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
  const shown = useMotionValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    const entrance = Animated.timing(shown, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.exp),
      useNativeDriver: NATIVE_DRIVER,
    });
    entrance.start();
    return () => entrance.stop();
  }, [shown, duration]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View style={[style, { opacity: shown, transform: [{ translateY }] }]} {...rest} />
  );
}
