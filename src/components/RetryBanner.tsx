import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

/** Reports a failed server read beside data that is still displayed. */
export function RetryBanner({ message, onRetry }: { message: string; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={CloudCross}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
