import { useLocales } from 'expo-localization';
import { createContext, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { LanguageChoice } from '../domain/languages';
import { useProvided } from '../hooks/contexts';
import { i18n } from '../i18n';
import { applyLanguageChoice, loadLanguageChoice, saveLanguageChoice } from '../services/language';
import type { SecureStorage } from '../services/platform';

interface LanguageSetting {
  choice: LanguageChoice;
  changeChoice(choice: LanguageChoice): Promise<void>;
}

const LanguageContext = createContext<LanguageSetting | null>(null);

export const useLanguageSetting = (): LanguageSetting => useProvided(LanguageContext);

interface LanguageProviderProps {
  secureStorage: SecureStorage;
  children: ReactNode;
}

/** Renders `children` once the stored choice is loaded, and follows changes of the device's locales. */
export function LanguageProvider({ secureStorage, children }: LanguageProviderProps): ReactNode {
  const preferredLocales = useLocales();
  const [choice, setChoice] = useState<LanguageChoice>();

  useEffect(() => void loadLanguageChoice(secureStorage).then(setChoice), [secureStorage]);
  useLayoutEffect(() => {
    if (choice) applyLanguageChoice(choice, preferredLocales);
  }, [choice, preferredLocales]);

  async function changeChoice(newChoice: LanguageChoice): Promise<void> {
    await saveLanguageChoice(secureStorage, newChoice);
    setChoice(newChoice);
  }

  if (!choice) return null;
  return (
    <LanguageContext value={{ choice, changeChoice }}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
