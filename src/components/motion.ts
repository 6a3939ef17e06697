import { useState } from 'react';
import { Animated, Platform } from 'react-native';

/** Browsers have no native animation driver. */
export const NATIVE_DRIVER = Platform.OS !== 'web';

export function useMotionValue(initial: number): Animated.Value {
  return useState(() => new Animated.Value(initial))[0];
}

export function springTo(value: Animated.Value, toValue: number): void {
  Animated.spring(value, {
    toValue,
    stiffness: 420,
    damping: 30,
    mass: 0.8,
    useNativeDriver: NATIVE_DRIVER,
  }).start();
}
