import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../hooks/contexts';
import type { FixTaker } from '../hooks/useFix';
import { Banner } from './Banner';
import { MainButton, SideButton } from './buttons';
import { Sheet } from './Sheet';
import { ThemedText } from './ThemedText';

/** Opens when `fix` got no position: it says why, and leads to the settings or to another try. */
export function LocationPrompt({
  fix: { obstacle, dismiss },
  onRetry,
}: {
  fix: FixTaker;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = usePlatform().handoff;
  if (!obstacle) return null;

  const needsPermission = obstacle === 'denied' || obstacle === 'blocked';
  return (
    <Sheet title={t(`location.${obstacle}.title`)} onClose={dismiss}>
      <ThemedText color="secondary">{t(`location.${obstacle}.body`)}</ThemedText>
      {needsPermission && !openSettings && (
        <Banner tone="accent" icon={Setting2} message={t('location.browserHelp')} />
      )}
      {needsPermission && openSettings ? (
        <>
          <MainButton
            label={t('openSettings')}
            icon={Setting2}
            onPress={() => void openSettings()}
          />
          <SideButton onCard label={t('retry')} onPress={onRetry} />
        </>
      ) : (
        <MainButton label={t('retry')} icon={Refresh} onPress={onRetry} />
      )}
    </Sheet>
  );
}
