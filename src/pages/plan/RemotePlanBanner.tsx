import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import type { PlanState } from './usePlan';

/** Shows the owner and the age of a plan that was read from the server. */
export function RemotePlanBanner({
  plan,
  onOpenOwnPlan,
}: {
  plan: PlanState;
  onOpenOwnPlan(): void;
}): ReactNode {
  const { t } = useTranslation('plan');
  const format = useFormats();
  const now = useNow();
  if (!plan.remoteStatus || plan.isNotFound) return null;

  const { updatedAt, hasError } = plan.remoteStatus;
  const owner = plan.subordinates.find(({ id }) => id === plan.userId);
  return (
    <Banner
      tone={hasError ? 'warning' : 'accent'}
      message={joinWithDots(
        owner ? t('owner.name', { name: owner.name }) : t('owner.fromServer'),
        updatedAt &&
          t(hasError ? 'owner.outdated' : 'owner.updated', { when: format.ago(updatedAt, now) }),
        !updatedAt && hasError && t('owner.unavailable'),
      )}
      action={owner && { label: t('owner.mine'), onPress: onOpenOwnPlan }}
    />
  );
}
