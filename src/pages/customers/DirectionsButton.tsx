import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import type { Point } from '../../domain/geo';
import { showSuccessToast, showErrorToast } from '../../feedback/toast';
import { usePlatform } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';

export function DirectionsButton({ destination }: { destination: Point }): ReactNode {
  const { t } = useTranslation('map');
  const { handoff } = usePlatform();
  const openDirections = useAction(
    async () => {
      const result = await handoff.openDirections(destination);
      if (result === 'copied') showSuccessToast(t('directions.copied'));
    },
    () => showErrorToast(t('directions.failed')),
  );
  return <LinkButton label={t('directions.action')} onPress={openDirections.run} />;
}
