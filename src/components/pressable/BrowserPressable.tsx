import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PRESSED_OPACITY, PRESSED_SCALE, type FeedbackPressableProps } from './pressFeedback';

/** Animates a press with a CSS transition, because `Animated` re-renders on every frame in a browser. */
export function BrowserPressable({
  onPress,
  style,
  hoverStyle,
  ...pressableProps
}: FeedbackPressableProps): ReactNode {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;
  const [isHovered, setIsHovered] = useState(false);
  const { role, disabled } = pressableProps;

  function handlePress(): void {
    // No hover-out event follows if `onPress` disables or hides the element.
    setIsHovered(false);
    onPress();
  }

  /** react-native-web handles Space only for the `button` role. */
  function pressOnSpace(event: KeyboardEvent): void {
    if (role === 'button' || event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat && !disabled) handlePress();
  }

  // React Native's types lack these props. A phone has no press delay either.
  const browserProps = { onKeyDown: pressOnSpace, delayPressIn: 0 };

  return (
    <Pressable
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.spring,
        style,
        isHovered && (hoverStyle ?? styles.hovered),
        pressed && pressedStyle,
      ]}
      {...browserProps}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  spring: {
    transitionProperty: 'transform',
    transitionDuration: '220ms',
    transitionTimingFunction: 'cubic-bezier(0.2, 1.3, 0.5, 1)',
  },
  scaled: { transform: `scale(${PRESSED_SCALE})` },
  dimmed: { opacity: PRESSED_OPACITY },
  hovered: { filter: 'opacity(0.82)' },
});
