import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../../components/buttons';
import { PageContent, type PageContentProps } from '../../../components/Page';
import { getNextStep } from '../../../domain/visitDraft';
import type { StepProps } from '../useOpenVisit';

/** The content of a step inside <VisitFrame>. `dock` defaults to <NextButton>. */
export function StepPage({
  visit,
  dock,
  ...contentProps
}: StepProps & PageContentProps): ReactNode {
  return <PageContent dock={dock ?? <NextButton visit={visit} />} {...contentProps} />;
}

export function NextButton({ visit: { draft, goToNextStep } }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  return <MainButton fill label={t(`steps.${getNextStep(draft)}`)} onPress={goToNextStep} />;
}
