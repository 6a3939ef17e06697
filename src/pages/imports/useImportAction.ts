import type { Icon } from 'iconsax-react-nativejs';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import { useTranslation } from 'react-i18next';
import type { ImportKind } from '../../domain/imports';
import { useScreens } from '../navigation';

const IMPORT_SCREENS = { customers: 'CustomerImport', products: 'ProductImport' } as const;

/** Returns the props of a button that opens the import of `kind`. */
export function useImportAction(kind: ImportKind): { icon: Icon; label: string; onPress(): void } {
  const { t } = useTranslation('imports');
  const screens = useScreens();
  return {
    icon: DocumentUpload,
    label: t(`${kind}.title`),
    onPress: () => screens.navigate(IMPORT_SCREENS[kind]),
  };
}
