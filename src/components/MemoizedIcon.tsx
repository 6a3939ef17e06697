import type { Icon, IconProps } from 'iconsax-react-nativejs';
import { memo, type ReactNode } from 'react';

type MemoizedIconProps = { icon: Icon } & Pick<IconProps, 'size' | 'color' | 'variant'>;

/** Renders `icon`, whose SVG tree would otherwise re-render with its parent. */
export const MemoizedIcon = memo(function MemoizedIcon({
  icon: Glyph,
  ...iconProps
}: MemoizedIconProps): ReactNode {
  return <Glyph {...iconProps} />;
});
