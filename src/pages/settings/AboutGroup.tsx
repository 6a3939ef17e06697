import Constants from 'expo-constants';
import Copyright from 'iconsax-react-nativejs/dist/esm/Copyright';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { CreditsSheet } from './CreditsSheet';
import { PrivacySheet } from './PrivacySheet';
import { SettingRow, ValueRow } from './rows';

export function AboutGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const [openSheet, setOpenSheet] = useState<'privacy' | 'credits' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title={t('about')}>
      <RowGroup>
        <SettingRow
          icon={ShieldTick}
          title={t('privacy.title')}
          body={t('privacy.description')}
          onPress={() => setOpenSheet('privacy')}
        />
        <SettingRow
          icon={Copyright}
          title={t('credits.title')}
          body={t('credits.description')}
          onPress={() => setOpenSheet('credits')}
        />
        <ValueRow label={t('app.version')} value={Constants.expoConfig?.version ?? ''} />
      </RowGroup>
      {openSheet === 'privacy' && <PrivacySheet onClose={closeSheet} />}
      {openSheet === 'credits' && <CreditsSheet onClose={closeSheet} />}
    </Section>
  );
}
