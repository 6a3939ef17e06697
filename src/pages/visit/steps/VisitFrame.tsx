import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { PageFrame } from '../../../components/Page';
import { RoundButton } from '../../../components/RoundButton';
import { STEPS_BY_OUTCOME } from '../../../domain/visitDraft';
import { joinWithDots } from '../../../i18n/formats';
import type { StepProps } from '../useOpenVisit';
import { VisitStepRail } from './VisitStepRail';
import { useDiscard } from './useDiscard';

/** The header and the step rail, which stay mounted across steps. `children` renders a <StepPage>. */
export function VisitFrame({ visit, children }: StepProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation(['visit', 'common']);
  const { draft, saveErrorMessage, saveDraft } = visit;
  const discard = useDiscard(draft, visit.releaseLeaveGuard);
  const steps = STEPS_BY_OUTCOME[draft.outcome];
  return (
    <PageFrame
      title={draft.customerName}
      status={joinWithDots(
        t('progress', { number: steps.indexOf(draft.step) + 1, total: steps.length }),
        t(saveErrorMessage ? 'notSaved' : 'saved'),
      )}
      actions={<RoundButton icon={Trash} {...discard} />}
      pinned={
        <>
          <VisitStepRail />
          {saveErrorMessage ? (
            <Banner
              tone="error"
              message={saveErrorMessage}
              action={{ label: t('common:retry'), onPress: saveDraft }}
            />
          ) : null}
        </>
      }
    >
      {children}
    </PageFrame>
  );
}
