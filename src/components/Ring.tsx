import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../theme/tokens';
import { ThemedText } from './ThemedText';

const SIZE = 76;
const STROKE_WIDTH = 9;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

interface RingProps {
  completed: number;
  total: number;
  /** The accessible name. */
  label: string;
}

/** Shows `completed` out of `total` as a ring that fills clockwise from the top. */
export function Ring({ completed, total, label }: RingProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <View style={styles.rotated}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.hairline} />
          {completed > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={completed < total ? colors.accent : colors.good}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * completed) / total, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <ThemedText type={total < 10 ? 'button' : 'link'} figures allowFontScaling={false}>
        {completed}/{total}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  rotated: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
