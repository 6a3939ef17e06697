import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MainButton, SideButton } from '../../components/buttons';
import { EmptyNote } from '../../components/EmptyNote';
import { PageContent } from '../../components/Page';
import { ProgressCard } from './ProgressCard';
import type { ImportDraft, ImportWizard } from './useImportWizard';

interface PendingRunStepProps {
  wizard: ImportWizard;
  draft: ImportDraft;
}

/** The preview step or the import step while its request is in progress, or after it has failed. */
export function PendingRunStep({ wizard, draft }: PendingRunStepProps): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const { progress, failure } = wizard.request;
  const isPreview = wizard.state.step === 'preview';
  const goToColumns = (): void => wizard.goToStep('columns');
  const repeatRequest = (): void =>
    isPreview ? wizard.loadPreview(draft) : wizard.startImport(draft);

  if (!failure) {
    return (
      <PageContent
        dock={isPreview && <SideButton fill label={t('common:cancel')} onPress={goToColumns} />}
      >
        {progress && <ProgressCard step={isPreview ? 'preview' : 'import'} progress={progress} />}
      </PageContent>
    );
  }

  if (isPreview || failure.isRefused) {
    return (
      <PageContent
        dock={
          <>
            <SideButton label={t('steps.columns')} onPress={goToColumns} />
            <MainButton fill icon={Refresh} label={t('common:retry')} onPress={repeatRequest} />
          </>
        }
      >
        <EmptyNote
          icon={Danger}
          tone="error"
          title={t(isPreview ? 'failure.preview' : 'failure.refused')}
          body={failure.message}
        />
      </PageContent>
    );
  }

  return (
    <PageContent
      dock={
        <MainButton fill icon={Refresh} label={t('failure.runAgain')} onPress={repeatRequest} />
      }
    >
      <Banner tone="error" message={failure.message} />
      <EmptyNote
        icon={Danger}
        tone="warning"
        title={t('failure.interrupted.title')}
        body={t('failure.interrupted.body')}
      />
    </PageContent>
  );
}
