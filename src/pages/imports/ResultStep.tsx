import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton, SideButton } from '../../components/buttons';
import { PageContent } from '../../components/Page';
import { useScreens } from '../navigation';
import { RunHeadline } from './RunHeadline';
import { RunReport } from './RunReport';
import type { CompletedRun, ImportWizard } from './useImportWizard';

export function ResultStep({
  wizard,
  run,
}: {
  wizard: ImportWizard;
  run: CompletedRun;
}): ReactNode {
  const { t } = useTranslation('imports');
  const screens = useScreens();
  const { kind } = wizard;

  function openList(): void {
    if (kind === 'customers') screens.popTo('Tabs', { screen: 'Customers' });
    else screens.popTo('Products');
  }

  return (
    <PageContent
      list
      dock={
        <>
          <SideButton
            iconOnly
            icon={DocumentUpload}
            label={t('result.importAnother')}
            onPress={wizard.restart}
          />
          <MainButton fill label={t(`${kind}.open`)} onPress={openList} />
        </>
      }
    >
      <RunReport kind={kind} run={run}>
        <RunHeadline kind={kind} result={run.result} stage="result" />
      </RunReport>
    </PageContent>
  );
}
