import { useNavigation } from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

export interface PageHeaderProps {
  title: string;
  /** The live line under the title. */
  status?: string;
  /** Stands in place of the back button; null for nothing. */
  leading?: ReactNode;
  /** Round buttons at the right. */
  actions?: ReactNode;
}

export function PageHeader({ title, status, leading, actions }: PageHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.words}>
        <ThemedText
          role="heading"
          type="title"
          color="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </ThemedText>
        {status !== undefined && (
          <ThemedText type="status" color="secondary" numberOfLines={2}>
            {status || ' '}
          </ThemedText>
        )}
      </View>
      {actions}
    </View>
  );
}

/** `onPress` defaults to `navigation.goBack`. */
export const BackButton = memo(function BackButton({
  onPress,
}: {
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <RoundButton icon={ArrowLeft2} label={t('back')} onPress={onPress ?? navigation.goBack} />;
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52 },
  words: { flex: 1 },
});
