import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoFailure } from '../../services/photos';
import { EmptyNote } from '../EmptyNote';
import { Sheet } from '../Sheet';

interface PhotoFailureSheetProps {
  /** The photo's position in its grid, starting at 1. */
  number: number;
  failure: PhotoFailure;
  onRetry(): void;
  /** Undefined if the photo's record is read-only. */
  onRemove?: () => void;
  onClose(): void;
}

/** Explains why a photo cannot be displayed. */
export function PhotoFailureSheet({
  number,
  failure,
  onRetry,
  onRemove,
  onClose,
}: PhotoFailureSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('photos.photo', { number })} onClose={onClose}>
      <EmptyNote
        icon={GallerySlash}
        tone="warning"
        title={t(`photos.failures.${failure}.title`)}
        body={t(`photos.failures.${failure}.body`)}
        action={
          failure === 'missingOnDevice' && onRemove
            ? { label: t('photos.remove', { number }), icon: Trash, onPress: onRemove }
            : { label: t('retry'), icon: Refresh, onPress: onRetry }
        }
      />
    </Sheet>
  );
}
