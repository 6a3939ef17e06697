import Global from 'iconsax-react-nativejs/dist/esm/Global';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/RoundButton';
import { LanguageSheet } from './LanguageSheet';

/** Shows only an icon, which a user recognizes in any language. */
export function LanguageButton(): ReactNode {
  const { t } = useTranslation('language');
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <RoundButton icon={Global} label={t('title')} onPress={() => setSheetOpen(true)} />
      {isSheetOpen && <LanguageSheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}
