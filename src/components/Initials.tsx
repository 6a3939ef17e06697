import type { ReactNode } from 'react';
import { colors } from '../theme/tokens';
import { Well } from './IconWell';
import { ThemedText } from './ThemedText';

/** Returns the first letters of the first two words of `name`, in upper case. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** An avatar with the initials of `name`. */
export function Initials({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  return (
    <Well color={colors.accent} size={size} round>
      <ThemedText
        aria-hidden
        type={size < 44 ? 'link' : 'button'}
        color="heading"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </ThemedText>
    </Well>
  );
}
