import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../theme/tokens';

/** Roundbook's mark: an order book whose R is a route from one stop to another. */
export function Mark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.accent} />
      <Path
        d="M22 11h24a2 2 0 0 1 2 2v30.5a2 2 0 0 1-2 2H22a2 2 0 0 0 0 4h24.25a1.75 1.75 0 0 1 0 3.5H22a6 6 0 0 1-6-6V17a6 6 0 0 1 6-6z"
        fill={colors.card}
      />
      <Path
        d="M25.5 37.5V18.5H33a5.25 5.25 0 0 1 0 10.5h-1.5l7.5 8.5"
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={25.5} cy={37.5} r={3.4} fill={colors.accent} />
      <Circle cx={39} cy={37.5} r={3.4} fill={colors.accent} />
    </Svg>
  );
}
