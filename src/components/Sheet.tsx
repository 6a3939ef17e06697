import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { colors, radii, space } from '../theme/tokens';
import { Cover } from './Cover';
import { Rise } from './Rise';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

interface SheetProps {
  title: string;
  onClose(): void;
  /** The content is a list that scrolls by itself, and the sheet stands at its full height. */
  list?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, or a centred dialog in the wide layout, open while it is mounted. See <Cover> for
 * where `children` are rendered.
 */
export function Sheet({ title, onClose, list, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const content = [styles.content, { paddingBottom: Math.max(insets.bottom, space.gutter) }];
  return (
    <Cover label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + 48 }, isWide && styles.centered]}
      >
        <Rise
          entrance={isWide ? 'content' : 'sheet'}
          style={[styles.sheet, isWide && styles.dialog, list && styles.fill]}
        >
          <View style={styles.titleRow}>
            <ThemedText
              role="heading"
              aria-level={2}
              type="sheetTitle"
              color="heading"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </ThemedText>
            <RoundButton look="bare" icon={CloseCircle} label={t('close')} onPress={onClose} />
          </View>
          {list ? (
            <View style={[styles.fill, content]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
              {children}
            </ScrollView>
          )}
        </Rise>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </KeyboardAvoidingView>
    </Cover>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centered: { justifyContent: 'center', paddingTop: 0 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: { maxHeight: '86%', borderRadius: radii.sheet, overflow: 'hidden' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 14,
    paddingBottom: 4,
    paddingLeft: space.gutter,
    paddingRight: space.gutter - 10,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: 12, paddingHorizontal: space.gutter },
  fill: { flex: 1 },
});
