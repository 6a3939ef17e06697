import type { Icon } from 'iconsax-react-nativejs';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { tones, washOf, type Tone } from '../theme/tokens';

interface WellProps {
  size?: number;
  round?: boolean;
}

/** A tile in a wash of `color` (#RRGGBB), around an icon or a few letters. */
export function Well({
  color,
  size = 38,
  round,
  ...viewProps
}: WellProps & { color: string } & Pick<ViewProps, 'children' | 'role' | 'aria-label'>): ReactNode {
  return (
    <View
      style={[
        styles.well,
        {
          width: size,
          height: size,
          borderRadius: size * (round ? 0.5 : 0.32),
          backgroundColor: washOf(color),
        },
      ]}
      {...viewProps}
    />
  );
}

export const IconWell = memo(function IconWell({
  icon: Glyph,
  tone = 'accent',
  size = 38,
  round,
}: WellProps & { icon: Icon; tone?: Tone }): ReactNode {
  const color = tones[tone].icon;
  return (
    <Well color={color} size={size} round={round}>
      <Glyph size={Math.round(size * 0.52)} color={color} />
    </Well>
  );
});

const styles = StyleSheet.create({ well: { alignItems: 'center', justifyContent: 'center' } });
