import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyNoteProps } from './EmptyNote';
import { Notice } from './Notice';

/** The full-page fallback of an <ErrorBoundary>. */
export function CrashNotice(
  actions: Pick<EmptyNoteProps, 'action' | 'secondaryAction'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon={Danger}
      tone="error"
      title={t('crash.title')}
      body={t('crash.body')}
      {...actions}
    />
  );
}
