import Global from 'iconsax-react-nativejs/dist/esm/Global';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageSetting } from '../../components/LanguageProvider';
import { SettingRow } from '../settings/rows';
import { LanguageSheet } from './LanguageSheet';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('language');
  const { choice } = useLanguageSetting();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={Global}
        title={t('title')}
        body={t(`choices.${choice}`)}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}
