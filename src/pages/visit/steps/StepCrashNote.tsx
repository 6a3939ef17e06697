import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../../components/EmptyNote';
import { PageContent } from '../../../components/Page';

/** Replaces a step that threw while rendering. The header and the step rail stay usable. */
export function StepCrashNote({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation(['visit', 'common']);
  return (
    <PageContent>
      <EmptyNote
        icon={Danger}
        tone="error"
        title={t('stepCrash.title')}
        body={t('stepCrash.body')}
        action={{ label: t('common:retry'), icon: Refresh, onPress: onRetry }}
      />
    </PageContent>
  );
}
