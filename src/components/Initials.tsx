import type { ReactNode } from 'react';
import { colors } from '../theme/tokens';
import { Well } from './IconWell';
import { Words } from './Words';

/** A person's avatar: the first letters of their first two names. */
export function Initials({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const letters = name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
  return (
    <Well color={colors.accent} size={size} round>
      <Words
        aria-hidden
        type={size < 44 ? 'link' : 'button'}
        color="heading"
        allowFontScaling={false}
      >
        {letters}
      </Words>
    </Well>
  );
}
