import { useContext, useState, type KeyboardEvent, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PlatformContext } from '../hooks/contexts';
import { springTo, useMotionValue } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** Applied over `style` while a pointer hovers. Default: reduced opacity. */
  hoverStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A pressable with haptic feedback. A press scales it to 0.97, or dims it under reduced motion. */
export function Touch({
  role = 'button',
  onPress,
  style,
  hoverStyle = styles.hovered,
  ...rest
}: TouchProps): ReactNode {
  // The context is null in notices that are rendered outside <App>.
  const platform = useContext(PlatformContext);
  const isMotionReduced = useReducedMotion();
  const pressValue = useMotionValue(1);
  const [isHovered, setIsHovered] = useState(false);

  function handlePress(): void {
    // No hover-out event follows if `onPress` disables or hides the element.
    setIsHovered(false);
    platform?.haptic('tap');
    onPress();
  }

  /** react-native-web handles Space only for the `button` role. */
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat && !rest.disabled) handlePress();
  }

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => springTo(pressValue, isMotionReduced ? 0.6 : 0.97)}
      onPressOut={() => springTo(pressValue, 1)}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      onPress={handlePress}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      style={[
        isMotionReduced ? { opacity: pressValue } : { transform: [{ scale: pressValue }] },
        style,
        isHovered && hoverStyle,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ hovered: { filter: 'opacity(0.82)' } });
