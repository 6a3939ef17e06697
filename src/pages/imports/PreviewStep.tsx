import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MainButton } from '../../components/buttons';
import { ConfirmSlider } from '../../components/ConfirmSlider';
import { PageContent } from '../../components/Page';
import { sizes } from '../../theme/tokens';
import { DecimalMarkCard } from './DecimalMarkCard';
import { RunHeadline } from './RunHeadline';
import { RunReport } from './RunReport';
import type { CompletedRun, ImportDraft, ImportWizard } from './useImportWizard';

interface PreviewStepProps {
  wizard: ImportWizard;
  draft: ImportDraft;
  run: CompletedRun;
}

export function PreviewStep({ wizard, draft, run }: PreviewStepProps): ReactNode {
  const { t } = useTranslation('imports');
  const { created, updated, ambiguousNumber } = run.result;
  return (
    <PageContent
      list
      dock={
        created + updated > 0 ? (
          <View style={styles.slider}>
            <ConfirmSlider
              label={t('preview.confirm')}
              onConfirm={() => wizard.startImport(draft)}
            />
          </View>
        ) : (
          <MainButton
            fill
            icon={DocumentUpload}
            label={t('file.chooseAnother')}
            onPress={wizard.restart}
          />
        )
      }
    >
      <RunReport kind={wizard.kind} run={run}>
        <RunHeadline kind={wizard.kind} result={run.result} stage="preview" />
        {(ambiguousNumber !== null || draft.decimalMark !== undefined) && (
          <DecimalMarkCard
            ambiguousNumber={ambiguousNumber}
            value={draft.decimalMark}
            onChange={(decimalMark) => wizard.loadPreview({ ...draft, decimalMark })}
          />
        )}
      </RunReport>
    </PageContent>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, maxWidth: sizes.form, marginHorizontal: 'auto' },
});
