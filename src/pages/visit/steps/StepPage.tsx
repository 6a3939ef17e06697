import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../../components/buttons';
import { PageContent, type PageContentProps } from '../../../components/Page';
import { isStepValid } from '../../../domain/visitValidation';
import { getNextStep } from '../../../domain/visitDraft';
import type { StepProps } from '../useOpenVisit';

/** The content of a step inside <VisitFrame>. `dock` defaults to <NextButton>. */
export function StepPage({
  visit,
  dock = <NextButton visit={visit} />,
  ...contentProps
}: StepProps & PageContentProps): ReactNode {
  return <PageContent dock={dock} {...contentProps} />;
}

/** Navigates to the next step if the current one is valid, and otherwise shows its errors. */
export function NextButton({ visit: { draft, goToStep, showStepErrors } }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const nextStep = getNextStep(draft);
  return (
    <MainButton
      fill
      label={t(`steps.${nextStep}`)}
      onPress={() =>
        isStepValid(draft, draft.step) ? goToStep(nextStep) : showStepErrors(draft.step)
      }
    />
  );
}
