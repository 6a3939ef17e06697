import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showErrorToast } from '../../feedback/toast';
import { usePlatform } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useSavePhotos } from '../../hooks/useSavePhotos';
import type { ViewfinderHandle } from '../../services/platform';
import { colors, radii, space } from '../../theme/tokens';
import { Banner } from '../Banner';
import { MainButton, SideButton } from '../buttons';
import { Cover } from '../Cover';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';
import { Spinner } from '../Spinner';
import { HapticPressable } from '../HapticPressable';
import { ThemedText } from '../ThemedText';

interface CameraCoverProps {
  facing: 'front' | 'back';
  /** How many photos may come from the library when there is no camera; none by default. */
  libraryLimit?: number;
  /** Gets the ids of photos that are now kept on this device. */
  onPhotos(ids: string[]): void;
  onClose(): void;
}

/** Takes one photo, then closes. Without a camera it says so, and offers the library where that is allowed. */
export function CameraCover({
  facing,
  libraryLimit = 0,
  onPhotos,
  onClose,
}: CameraCoverProps): ReactNode {
  const { t } = useTranslation();
  const {
    pictures,
    handoff: { openSettings },
  } = usePlatform();
  const insets = useSafeAreaInsets();
  const shutter = useRef<ViewfinderHandle>(null);
  const [camera, setCamera] = useState<'asking' | 'starting' | 'ready' | 'unavailable'>('asking');
  const [errorMessage, setErrorMessage] = useState<string>();
  // The viewfinder fills the window, so it displays its own errors.
  const showError =
    camera === 'unavailable' ? showErrorToast : (message: string) => setErrorMessage(message);
  const savePhotos = useSavePhotos(showError);

  useEffect(() => {
    pictures.requestPermission().then(
      (permission) => setCamera(permission === 'granted' ? 'starting' : 'unavailable'),
      () => setCamera('unavailable'),
    );
  }, [pictures]);

  const take = useAction(async () => {
    setErrorMessage(undefined);
    const uris = shutter.current
      ? [await shutter.current.capture()]
      : await pictures.pickFromLibrary(libraryLimit);
    const ids = await savePhotos(uris);
    if (ids.length === 0) return;
    onPhotos(ids);
    onClose();
  }, showError);

  if (camera === 'unavailable') {
    return (
      <Sheet title={t('photos.noCamera')} onClose={onClose}>
        <ThemedText color="secondary">
          {t(libraryLimit > 0 ? 'photos.noCameraLibrary' : 'photos.noCameraBody')}
        </ThemedText>
        {libraryLimit > 0 && (
          <MainButton
            label={t('photos.library')}
            icon={Gallery}
            busy={take.busy}
            onPress={take.run}
          />
        )}
        {openSettings && (
          <SideButton
            onCard
            label={t('openSettings')}
            onPress={() => void openSettings().then(onClose)}
          />
        )}
      </Sheet>
    );
  }

  const waiting = camera !== 'ready' || take.busy;
  return (
    <Cover label={t('photos.camera')} onClose={onClose}>
      <View
        style={[styles.stage, { paddingTop: insets.top + 12, paddingBottom: insets.bottom + 24 }]}
      >
        <View style={styles.close}>
          <RoundButton look="onDark" icon={CloseCircle} label={t('close')} onPress={onClose} />
        </View>
        {errorMessage ? (
          <View style={styles.error}>
            <Banner tone="error" message={errorMessage} />
          </View>
        ) : null}
        <View style={styles.finder}>
          {camera !== 'asking' && (
            <pictures.Viewfinder
              ref={shutter}
              facing={facing}
              onReady={() => setCamera('ready')}
              onUnavailable={() => setCamera('unavailable')}
            />
          )}
        </View>
        <HapticPressable
          aria-label={t('photos.shutter')}
          disabled={waiting}
          onPress={take.run}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>{waiting && <Spinner />}</View>
        </HapticPressable>
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    gap: space.sections,
    paddingHorizontal: 8,
    backgroundColor: colors.ink,
  },
  close: { alignSelf: 'flex-end', paddingRight: 8 },
  error: { width: '100%', maxWidth: 640 },
  finder: { flex: 1, width: '100%', maxWidth: 640, borderRadius: radii.sheet, overflow: 'hidden' },
  shutterRing: { padding: 4, borderWidth: 3, borderColor: colors.card, borderRadius: radii.pill },
  shutter: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
