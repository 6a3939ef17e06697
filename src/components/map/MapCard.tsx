import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme/tokens';
import { ContentMap, type ContentMapProps } from './ContentMap';
import { MapFrame } from './MapFrame';

interface MapCardProps extends ContentMapProps {
  /** The height of the map without the info strip. `fill` takes the parent's free height. */
  height?: number | 'fill';
  /** The info strip under the map, usually one <Row>. */
  children?: ReactNode;
}

/** A rounded card with a map that is fitted to its content, and an optional info strip. */
export function MapCard({ height = 190, children, ...mapProps }: MapCardProps): ReactNode {
  return (
    <View style={[styles.card, height === 'fill' && styles.fill]}>
      <MapFrame style={height === 'fill' ? styles.fill : { height }}>
        {(size) => <ContentMap size={size} {...mapProps} />}
      </MapFrame>
      {children ? <View style={styles.infoStrip}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.headline, backgroundColor: colors.card },
  fill: { flex: 1 },
  infoStrip: { paddingHorizontal: space.inset },
});
