import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { MainButton } from '../../../components/buttons';
import { Page } from '../../../components/Page';
import { RoundButton } from '../../../components/RoundButton';
import { isComplete } from '../../../domain/visitChecks';
import { nextStep, STEPS_OF } from '../../../domain/visitDraft';
import { dotted } from '../../../i18n/formats';
import type { StepProps } from '../useOpenVisit';
import { StepRail } from './StepRail';
import { useDiscard } from './useDiscard';

type StepPageProps = StepProps &
  Pick<ComponentProps<typeof Page>, 'pinned' | 'dock' | 'list' | 'children'>;

/** The frame of every step: the header, the rail, and by default a dock that leads on. */
export function StepPage({
  visit,
  pinned,
  dock = <NextButton visit={visit} />,
  ...page
}: StepPageProps): ReactNode {
  const { t } = useTranslation(['visit', 'common']);
  const { draft, saveFailure } = visit;
  const discard = useDiscard(visit);
  const steps = STEPS_OF[draft.outcome];
  return (
    <Page
      title={draft.customerName}
      status={dotted(
        t('place', { number: steps.indexOf(draft.step) + 1, total: steps.length }),
        t(saveFailure ? 'notSaved' : 'saved'),
      )}
      actions={<RoundButton icon={Trash} {...discard} />}
      pinned={
        <>
          <StepRail draft={draft} onChoose={visit.goTo} />
          {saveFailure ? (
            <Banner
              tone="error"
              message={saveFailure}
              action={{ label: t('common:retry'), onPress: visit.save }}
            />
          ) : null}
          {pinned}
        </>
      }
      dock={dock}
      {...page}
    />
  );
}

/** Names the next step, and leads there once this one lacks nothing. */
export function NextButton({ visit: { draft, goTo, holdBack } }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const next = nextStep(draft);
  return (
    <MainButton
      fill
      label={t(`steps.${next}`)}
      onPress={() => (isComplete(draft, draft.step) ? goTo(next) : holdBack(draft.step))}
    />
  );
}
