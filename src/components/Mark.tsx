import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../theme/tokens';

/** Roundbook's mark: an order book with a round of three stops on its cover. */
export function Mark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.accent} />
      <Path
        d="M22 11h24a2 2 0 0 1 2 2v30.5a2 2 0 0 1-2 2H22a2 2 0 0 0 0 4h24.25a1.75 1.75 0 0 1 0 3.5H22a6 6 0 0 1-6-6V17a6 6 0 0 1 6-6z"
        fill={colors.card}
      />
      <Circle cx={32} cy={29} r={8.5} fill="none" stroke={colors.accent} strokeWidth={2.4} />
      <Circle cx={32} cy={20.5} r={3.4} fill={colors.accent} />
      <Circle cx={39.36} cy={33.25} r={3.4} fill={colors.accent} />
      <Circle cx={24.64} cy={33.25} r={3.4} fill={colors.accent} />
    </Svg>
  );
}
