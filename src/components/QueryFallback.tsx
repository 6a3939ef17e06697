import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from './EmptyNote';
import { Spinner } from './Spinner';

interface QueryFallbackProps {
  errorTitle: string;
  /** Undefined while the request is pending. */
  errorMessage: string | undefined;
  onRetry(): void;
}

/** The content of a page whose server read has no data: a spinner, or the error with Retry. */
export function QueryFallback({
  errorTitle,
  errorMessage,
  onRetry,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (errorMessage === undefined) return <Spinner />;
  return (
    <EmptyNote
      icon={CloudCross}
      tone="warning"
      title={errorTitle}
      body={errorMessage}
      action={{ label: t('retry'), icon: Refresh, onPress: onRetry }}
    />
  );
}
