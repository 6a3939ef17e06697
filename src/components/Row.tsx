import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space, type ColorName } from '../theme/tokens';
import { HapticPressable, type HapticPressableProps } from './HapticPressable';
import { ThemedText } from './ThemedText';

/** Unless `lines` is 1, `trailing` moves below the text instead of leaving it less than this width. */
const MIN_TEXT_WIDTH = 110;

interface RowProps extends Pick<
  HapticPressableProps,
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
  const main = (
    <>
      <View style={styles.words}>
        <ThemedText type="strong" color={titleColor} numberOfLines={lines}>
          {title}
        </ThemedText>
        {body ? (
          <ThemedText type="detail" color="secondary" numberOfLines={lines}>
            {body}
          </ThemedText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  const content = (
    <>
      {leading}
      {lines === 1 ? main : <View style={styles.wrappingMain}>{main}</View>}
      {chevron && <ArrowRight2 size={16} color={colors.secondary} />}
    </>
  );
  return onPress ? (
    <HapticPressable
      aria-current={isSelected}
      style={style}
      hoverStyle={card ? styles.hoveredCard : styles.hoveredRow}
      onPress={onPress}
      {...touch}
    >
      {content}
    </HapticPressable>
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
  words: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH, gap: 1 },
  wrappingMain: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 2,
  },
});
