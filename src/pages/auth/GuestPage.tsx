import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinkButton } from '../../components/buttons';
import { ScreenBackground } from '../../components/ScreenBackground';
import { Mark } from '../../components/Mark';
import { BackButton } from '../../components/PageHeader';
import { Rise } from '../../components/Rise';
import { ThemedText } from '../../components/ThemedText';
import { sizes, space } from '../../theme/tokens';
import { LanguageButton } from '../language/LanguageButton';

interface GuestPageProps {
  title: string;
  subtitle: string;
  /** If set, a back button replaces the logo and the app name. */
  onBack?: () => void;
  /** Rendered at the bottom of the screen. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Layout of the account screens: one narrow, scrollable column that avoids the keyboard. */
export function GuestPage({
  title,
  subtitle,
  onBack,
  footer,
  children,
}: GuestPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScreenBackground>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, { paddingBottom: Math.max(insets.bottom, 8) }]}
        >
          <Rise style={styles.column}>
            {onBack ? <BackButton onPress={onBack} /> : <Brand />}
            <View style={styles.heading}>
              <ThemedText role="heading" type="greeting">
                {title}
              </ThemedText>
              <ThemedText color="secondary">{subtitle}</ThemedText>
            </View>
            <View style={styles.content}>{children}</View>
            {footer}
          </Rise>
        </ScrollView>
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

/** Language button, logo and app name, with spacers that collapse on short screens. */
function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.topSpacer}>
        <LanguageButton />
      </View>
      <View style={styles.brand}>
        <Mark size={76} />
        <ThemedText type="brand" color="heading" maxFontSizeMultiplier={1}>
          {t('appName')}
        </ThemedText>
      </View>
      <View style={styles.bottomSpacer} />
    </>
  );
}

/** One line of secondary `text` followed by a link. */
export function LinkPrompt({
  text,
  ...link
}: {
  text: string;
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <View style={styles.prompt}>
      <ThemedText type="detail" color="secondary" numberOfLines={1} style={styles.promptText}>
        {text}
      </ThemedText>
      <LinkButton {...link} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.sections },
  column: { flexGrow: 1, width: '100%', maxWidth: sizes.form, alignSelf: 'center' },
  topSpacer: { flexGrow: 1, maxHeight: 82, alignItems: 'flex-end' },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  bottomSpacer: { flexGrow: 1, maxHeight: 22 },
  heading: { gap: 4, paddingTop: 22, paddingBottom: space.sections },
  content: { flexGrow: 1, gap: space.cards },
  prompt: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  promptText: { flexShrink: 1 },
});
