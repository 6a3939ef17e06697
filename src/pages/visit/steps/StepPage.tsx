import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { MainButton } from '../../../components/buttons';
import { Page } from '../../../components/Page';
import { RoundButton } from '../../../components/RoundButton';
import { isStepValid } from '../../../domain/visitValidation';
import { getNextStep, STEPS_BY_OUTCOME } from '../../../domain/visitDraft';
import { dotted } from '../../../i18n/formats';
import type { StepProps } from '../useOpenVisit';
import { StepRail } from './StepRail';
import { useDiscard } from './useDiscard';

type StepPageProps = StepProps &
  Pick<ComponentProps<typeof Page>, 'pinned' | 'dock' | 'list' | 'children'>;

/** The layout of every step: header, step rail and dock. `dock` defaults to <NextButton>. */
export function StepPage({
  visit,
  pinned,
  dock = <NextButton visit={visit} />,
  ...pageProps
}: StepPageProps): ReactNode {
  const { t } = useTranslation(['visit', 'common']);
  const { draft, saveErrorMessage } = visit;
  const discard = useDiscard(visit);
  const steps = STEPS_BY_OUTCOME[draft.outcome];
  return (
    <Page
      title={draft.customerName}
      status={dotted(
        t('progress', { number: steps.indexOf(draft.step) + 1, total: steps.length }),
        t(saveErrorMessage ? 'notSaved' : 'saved'),
      )}
      actions={<RoundButton icon={Trash} {...discard} />}
      pinned={
        <>
          <StepRail draft={draft} onSelect={visit.goToStep} />
          {saveErrorMessage ? (
            <Banner
              tone="error"
              message={saveErrorMessage}
              action={{ label: t('common:retry'), onPress: visit.saveDraft }}
            />
          ) : null}
          {pinned}
        </>
      }
      dock={dock}
      {...pageProps}
    />
  );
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
