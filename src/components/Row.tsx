import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space, type ColorName } from '../theme/tokens';
import { Touch, type TouchProps } from './Touch';
import { Words } from './Words';

interface RowProps extends Pick<
  TouchProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'onPressIn'
> {
  title: string;
  titleColor?: ColorName;
  body?: string;
  /** The most lines that the title and the body may each take; all of them by default. */
  lines?: number;
  /** An icon well, an avatar, a date box. */
  leading?: ReactNode;
  /** A figure, a chip or a link, before the chevron. */
  trailing?: ReactNode;
  /** Further lines under the body. */
  children?: ReactNode;
  onPress?: () => void;
  /** A row that can be pressed has one, unless this is false. */
  chevron?: boolean;
  /** A card of its own, instead of a row in a <RowGroup>. */
  card?: boolean;
  /** Marks the card whose detail is open in a <SplitView>. */
  isSelected?: boolean;
}

export function Row({
  title,
  titleColor,
  body,
  lines,
  leading,
  trailing,
  children,
  onPress,
  chevron = Boolean(onPress),
  card,
  isSelected,
  ...touch
}: RowProps): ReactNode {
  const style = [styles.row, card && styles.card, isSelected && styles.selected];
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Words type="strong" color={titleColor} numberOfLines={lines}>
          {title}
        </Words>
        {body ? (
          <Words type="detail" color="secondary" numberOfLines={lines}>
            {body}
          </Words>
        ) : null}
        {children}
      </View>
      {trailing}
      {chevron && <ArrowRight2 size={16} color={colors.secondary} />}
    </>
  );
  return onPress ? (
    <Touch
      aria-current={isSelected}
      style={style}
      hoverStyle={card ? styles.hoveredCard : styles.hoveredRow}
      onPress={onPress}
      {...touch}
    >
      {content}
    </Touch>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  card: {
    minHeight: 78,
    paddingVertical: 12,
    paddingHorizontal: space.inset,
    backgroundColor: colors.card,
    borderRadius: radii.card,
  },
  selected: { boxShadow: shadows.selected },
  hoveredCard: { backgroundColor: colors.hover },
  hoveredRow: { backgroundColor: colors.hover, borderRadius: radii.well, boxShadow: shadows.hover },
  words: { flex: 1, gap: 1 },
});
