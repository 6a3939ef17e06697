import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { colors, radii, sizes, space, tones, type Tone } from '../theme/tokens';
import { HapticPressable } from './HapticPressable';
import { ThemedText } from './ThemedText';

/** A state in a word or two. */
export function StateChip({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.state, { backgroundColor: tones[tone].wash }]}>
      <ThemedText type="chip" numberOfLines={1} style={{ color: tones[tone].text }}>
        {label}
      </ThemedText>
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  selected?: boolean;
  /** `button` for a chip that opens a sheet. */
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
  /** On a white card, where a white chip would not show. */
  onCard?: boolean;
  onPressIn?(): void;
  onPress(): void;
}

export function ChoiceChip({
  label,
  selected = false,
  role = 'button',
  onCard,
  ...touch
}: ChoiceChipProps): ReactNode {
  return (
    <HapticPressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...touch}
    >
      <View style={[styles.choice, onCard && styles.onCard, selected && styles.selected]}>
        <ThemedText type="section" color={selected ? 'onAction' : 'ink'} numberOfLines={1}>
          {label}
        </ThemedText>
      </View>
    </HapticPressable>
  );
}

/** A row of chips that scrolls horizontally, or wraps in the wide layout, where a mouse cannot swipe. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.stripContent, isWide && styles.wrapped]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: 4 },
  target: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  choice: {
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    paddingHorizontal: 14,
    paddingVertical: 8,
    minWidth: sizes.touch,
    maxWidth: 280,
    alignItems: 'center',
  },
  onCard: { backgroundColor: colors.field },
  selected: { backgroundColor: colors.action },
  strip: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -5 },
  stripContent: { columnGap: 8, paddingHorizontal: space.gutter },
  wrapped: { width: '100%', flexWrap: 'wrap' },
});
