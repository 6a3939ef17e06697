import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { RequestState } from './useRequestForm';

/** Shows `request.requestError`, with a Retry action if it is retryable. */
export function RequestErrorBanner({ request }: { request: RequestState }): ReactNode {
  const { t } = useTranslation();
  const { requestError, submit } = request;
  if (!requestError) return null;
  return (
    <Banner
      tone="error"
      message={requestError.message}
      action={requestError.isRetryable ? { label: t('retry'), onPress: submit } : undefined}
    />
  );
}
