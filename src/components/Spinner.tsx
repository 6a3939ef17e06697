import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../theme/tokens';

export function Spinner({
  size = 24,
  color = colors.accent,
}: {
  size?: number;
  color?: string;
}): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} size={size} color={color} />;
}
