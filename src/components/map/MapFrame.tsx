import { startTransition, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { MapSize } from '../../services/mapView';
import { mapColors } from '../../theme/mapStyle';

interface MapFrameProps {
  style: StyleProp<ViewStyle>;
  children(size: MapSize): ReactNode;
}

/** Measures the area of a map, and renders `children` once its size is known. */
export function MapFrame({ style, children }: MapFrameProps): ReactNode {
  const [size, setSize] = useState<MapSize>();

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another one can report 0 × 0.
    if (width === 0 || height === 0) return;
    // A map is slow to mount, and must not delay the rest of its screen.
    startTransition(() => setSize({ width, height }));
  }

  return (
    <View testID="map-frame" style={[styles.frame, style]} onLayout={updateSize}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: mapColors.land },
});
