import { useContext, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { PlatformContext } from '../hooks/contexts';
import { BrowserPressable } from './pressable/BrowserPressable';
import { PhonePressable } from './pressable/PhonePressable';
import type { FeedbackPressableProps } from './pressable/pressFeedback';

const FeedbackPressable = Platform.OS === 'web' ? BrowserPressable : PhonePressable;

export type HapticPressableProps = FeedbackPressableProps;

/** A pressable with haptic feedback. A press scales it down, or dims it under reduced motion. */
export function HapticPressable({
  role = 'button',
  onPress,
  ...pressableProps
}: HapticPressableProps): ReactNode {
  // The context is null in notices that are rendered outside <App>.
  const platform = useContext(PlatformContext);

  function handlePress(): void {
    platform?.haptic('tap');
    onPress();
  }

  return <FeedbackPressable role={role} onPress={handlePress} {...pressableProps} />;
}
