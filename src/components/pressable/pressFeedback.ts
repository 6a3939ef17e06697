import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export const PRESSED_SCALE = 0.97;
/** Replaces `PRESSED_SCALE` under reduced motion. */
export const PRESSED_OPACITY = 0.6;

export interface FeedbackPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** Applied over `style` while a mouse pointer hovers. Default: reduced opacity. */
  hoverStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
