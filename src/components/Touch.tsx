import { useContext, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PlatformContext } from '../hooks/contexts';
import { springTo, useMotionValue } from './motion';

const MovingPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed: it springs to 0.97, or dims under reduced motion, and ticks. */
export function Touch({ onPress, style, ...rest }: TouchProps): ReactNode {
  // The screens that stand before the app have no platform.
  const platform = useContext(PlatformContext);
  const calm = useReducedMotion();
  const level = useMotionValue(1);
  return (
    <MovingPressable
      role="button"
      onPressIn={() => springTo(level, calm ? 0.6 : 0.97)}
      onPressOut={() => springTo(level, 1)}
      onPress={() => {
        platform?.haptic('tap');
        onPress();
      }}
      style={[calm ? { opacity: level } : { transform: [{ scale: level }] }, style]}
      {...rest}
    />
  );
}
