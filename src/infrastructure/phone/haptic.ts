import * as Haptics from 'expo-haptics';
import type { Haptic } from '../../services/platform';

const EFFECTS: Record<Haptic, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function haptic(kind: Haptic): void {
  // A phone that cannot vibrate has nothing to report.
  EFFECTS[kind]().catch(() => undefined);
}
