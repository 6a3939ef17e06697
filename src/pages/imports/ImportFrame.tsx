import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageFrame } from '../../components/Page';
import { StepRail, type StepState } from '../../components/StepRail';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinWithDots } from '../../i18n/formats';
import { IMPORT_STEPS, type ImportWizard } from './useImportWizard';

interface ImportFrameProps {
  wizard: ImportWizard;
  children: ReactNode;
}

/** The header and the step rail, which stay mounted while the steps change. */
export function ImportFrame({ wizard, children }: ImportFrameProps): ReactNode {
  const { t } = useTranslation('imports');
  const sync = useSyncSummary();
  const { kind, state, request, isFinished } = wizard;
  const currentIndex = IMPORT_STEPS.indexOf(state.step);
  const isRailLocked = state.step === 'import' && !request.failure;
  const getStepState = (index: number): StepState => {
    if (index < currentIndex || isFinished) return 'done';
    return index === currentIndex ? 'current' : 'upcoming';
  };
  const steps = IMPORT_STEPS.map((step, index) => ({
    step,
    name: t(`steps.${step}`),
    state: getStepState(index),
    isDisabled: isRailLocked || index >= currentIndex,
  }));
  const status = isFinished
    ? joinWithDots(t('result.status'), sync.text)
    : joinWithDots(
        t('stepNumber', { number: currentIndex + 1, total: steps.length }),
        state.draft?.file.name,
      );

  return (
    <PageFrame
      title={t(`${kind}.title`)}
      status={status}
      pinned={<StepRail steps={steps} onSelect={wizard.goToStep} />}
    >
      {children}
    </PageFrame>
  );
}
