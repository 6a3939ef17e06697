import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { StepRail, type StepState } from '../../components/StepRail';
import { dotted } from '../../i18n/formats';
import { IMPORT_STEPS, type ImportWizard } from './useImportWizard';

interface ImportStepPageProps extends Pick<
  ComponentProps<typeof Page>,
  'status' | 'dock' | 'list' | 'children'
> {
  wizard: ImportWizard;
}

/** The layout of every step: header, step rail and dock. */
export function ImportStepPage({ wizard, ...pageProps }: ImportStepPageProps): ReactNode {
  const { t } = useTranslation('imports');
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

  return (
    <Page
      title={t(`${kind}.title`)}
      status={dotted(
        t('stepNumber', { number: currentIndex + 1, total: steps.length }),
        state.draft?.file.name,
      )}
      pinned={<StepRail steps={steps} onSelect={wizard.goToStep} />}
      {...pageProps}
    />
  );
}
