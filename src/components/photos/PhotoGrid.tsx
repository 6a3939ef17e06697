import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhoto } from '../../hooks/usePhoto';
import { joinWithDots } from '../../i18n/formats';
import { colors, radii, sizes, space } from '../../theme/tokens';
import { Cover } from '../Cover';
import { RoundButton } from '../RoundButton';
import { Spinner } from '../Spinner';
import { HapticPressable } from '../HapticPressable';
import { ThemedText } from '../ThemedText';
import { PhotoFailureSheet } from './PhotoFailureSheet';

interface PhotoGridProps {
  ids: readonly string[];
  /** Shows a dashed tile that adds a photo. */
  add?: { label: string; onPress(): void };
  onRemove?: (id: string) => void;
}

/** Photo tiles that open large. */
export function PhotoGrid({ ids, add, onRemove }: PhotoGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {ids.map((id, index) => (
        <PhotoTile key={id} id={id} number={index + 1} onRemove={onRemove} />
      ))}
      {add && (
        <HapticPressable onPress={add.onPress} style={[styles.tile, styles.addTile]}>
          <Camera size={26} color={colors.accent} />
          <ThemedText type="chip" color="accentText" centered>
            {add.label}
          </ThemedText>
        </HapticPressable>
      )}
    </View>
  );
}

function PhotoTile({
  id,
  number,
  onRemove,
}: {
  id: string;
  number: number;
  onRemove?: (id: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { uri, failure, retry } = usePhoto(id);
  const [isOpen, setIsOpen] = useState(false);
  const closePhoto = (): void => setIsOpen(false);
  const isLoading = !uri && !failure;
  const label = t('photos.photo', { number });
  const failureTitle = failure && t(`photos.failures.${failure}.title`);
  return (
    <View>
      <HapticPressable
        aria-label={joinWithDots(label, failureTitle)}
        disabled={isLoading}
        onPress={() => setIsOpen(true)}
        style={styles.tile}
      >
        {isLoading && <Spinner />}
        {failure && (
          <>
            <GallerySlash size={24} color={colors.secondary} />
            <ThemedText type="caption" color="secondary" centered>
              {failureTitle}
            </ThemedText>
          </>
        )}
        {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
      </HapticPressable>
      {onRemove && (
        <HapticPressable
          aria-label={t('photos.remove', { number })}
          onPress={() => onRemove(id)}
          style={styles.remove}
        >
          <View style={styles.removeDisc}>
            <CloseCircle variant="Bold" size={24} color={colors.action} />
          </View>
        </HapticPressable>
      )}
      {isOpen && failure && (
        <PhotoFailureSheet
          number={number}
          failure={failure}
          onRetry={retry}
          onRemove={onRemove && (() => onRemove(id))}
          onClose={closePhoto}
        />
      )}
      {isOpen && uri ? (
        <Cover label={label} onClose={closePhoto}>
          <Image aria-label={label} source={{ uri }} resizeMode="contain" style={styles.large} />
          <View style={[styles.closeLarge, { top: insets.top + 12 }]}>
            <RoundButton icon={CloseCircle} label={t('close')} onPress={closePhoto} />
          </View>
        </Cover>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 7 },
  tile: {
    width: sizes.photo,
    height: sizes.photo,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  addTile: {
    padding: 6,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'flex-end',
    padding: 5,
  },
  removeDisc: { borderRadius: radii.pill, backgroundColor: colors.card },
  large: { flex: 1, backgroundColor: colors.ink },
  closeLarge: { position: 'absolute', right: space.gutter },
});
