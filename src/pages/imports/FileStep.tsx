import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTemplatePath } from '../../api/importCalls';
import { Banner } from '../../components/Banner';
import { MainButton, SideButton } from '../../components/buttons';
import { Card, RowGroup } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { PageContent } from '../../components/Page';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { ThemedText } from '../../components/ThemedText';
import { LIMITS } from '../../domain/limits';
import { DownloadRow } from './DownloadRow';
import { FileSummary } from './FileSummary';
import { ProgressCard } from './ProgressCard';
import type { ImportWizard } from './useImportWizard';

const FILE_LIMITS = { rows: LIMITS.importRows, megabytes: LIMITS.importBytes / 2 ** 20 };

export function FileStep({ wizard }: { wizard: ImportWizard }): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const { kind, state, request } = wizard;

  if (request.progress) {
    return (
      <PageContent dock={<SideButton fill label={t('common:cancel')} onPress={request.cancel} />}>
        <ProgressCard step="file" progress={request.progress} />
      </PageContent>
    );
  }
  return (
    <PageContent
      pinned={request.failure && <Banner tone="error" message={request.failure.message} />}
      dock={
        <MainButton
          fill
          icon={DocumentUpload}
          label={t(state.draft ? 'file.chooseAnother' : 'file.choose')}
          onPress={wizard.pickFile}
        />
      }
    >
      {state.draft ? (
        <FileSummary draft={state.draft} onPress={() => wizard.goToStep('columns')} />
      ) : (
        <Card headline>
          <IconWell icon={DocumentUpload} size={52} />
          <ThemedText type="headline" color="heading">
            {t(`${kind}.headline`)}
          </ThemedText>
          <ThemedText color="secondary">{t('file.body', FILE_LIMITS)}</ThemedText>
        </Card>
      )}
      <DownloadRow
        kind={kind}
        content="template"
        getPath={(format) => getTemplatePath(kind, format)}
      />
      <Section title={t('file.hints')}>
        <RowGroup>
          <Row title={t(`${kind}.required.title`)} body={t(`${kind}.required.body`)} />
          <Row title={t('file.matching')} body={t(`${kind}.matching`)} />
          <Row title={t('file.emptyCells.title')} body={t('file.emptyCells.body')} />
        </RowGroup>
      </Section>
    </PageContent>
  );
}
