import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findUnusualQuantities } from '../../../domain/shopHistory';
import { findFirstInvalidStep, findSkippedStepsWithInput } from '../../../domain/visitValidation';
import { showSuccessToast } from '../../../feedback/toast';
import { useBook, usePlatform, useFormats } from '../../../hooks/contexts';
import { useAction, type Task } from '../../../hooks/useAction';
import { useConfirm } from '../../../hooks/useConfirm';
import { checkOut } from '../../../services/visits/actions';
import { useScreens } from '../../navigation';
import type { OpenVisit } from '../useOpenVisit';

/**
 * The next-step button, Check out and the customer's Start visit share one screen position. This
 * delay before and after Check out keeps a repeated tap from activating the following button.
 */
const REPEAT_TAP_GUARD_MS = 500;

export function useCheckOut({
  draft,
  history,
  setFields,
  goToStep,
  showStepErrors,
  releaseLeaveGuard,
}: OpenVisit): Task & { isEnabled: boolean } {
  const { t } = useTranslation('visit');
  const format = useFormats();
  const book = useBook();
  const { clock, haptic } = usePlatform();
  const screens = useScreens();
  const confirm = useConfirm();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => clock.after(REPEAT_TAP_GUARD_MS, () => setIsEnabled(true)), [clock]);

  async function confirmSkippedInput(): Promise<boolean> {
    const skippedSteps = findSkippedStepsWithInput(draft);
    if (skippedSteps.length === 0) return true;
    return confirm({
      title: t('skippedInput.title'),
      body: t('skippedInput.body', {
        outcome: t(`outcomes.${draft.outcome}`),
        steps: format.list(skippedSteps.map((step) => t(`steps.${step}`))),
      }),
      confirm: t('skippedInput.confirm'),
      decline: t('skippedInput.decline'),
      destructive: true,
    });
  }

  async function confirmUnusualQuantities(): Promise<boolean> {
    const unusualLines = history ? findUnusualQuantities(draft, history) : [];
    if (unusualLines.length === 0) return true;
    const isConfirmed = await confirm({
      title: t('unusual.title', { count: unusualLines.length }),
      body: unusualLines.map((line) => t('unusual.line', { ...line })).join('\n'),
      confirm: t('unusual.confirm'),
      decline: t('unusual.decline'),
    });
    const quantities = Object.fromEntries(
      unusualLines.map(({ productId, qty }) => [productId, qty]),
    );
    setFields({ promptedQuantities: { ...draft.promptedQuantities, ...quantities } });
    return isConfirmed;
  }

  const task = useAction(async () => {
    const invalidStep = findFirstInvalidStep(draft);
    if (invalidStep) return showStepErrors(invalidStep);
    if (!(await confirmSkippedInput())) return goToStep('checkIn');
    if (!(await confirmUnusualQuantities())) return goToStep('order');

    const guardElapsed = new Promise<void>((resolve) => clock.after(REPEAT_TAP_GUARD_MS, resolve));
    await checkOut(book, draft);
    releaseLeaveGuard();
    haptic('success');
    showSuccessToast(t('summary.done'));
    await guardElapsed;
    if (screens.isFocused()) screens.popTo('Customer', { customerId: draft.customerId });
  });
  return { ...task, isEnabled };
}
