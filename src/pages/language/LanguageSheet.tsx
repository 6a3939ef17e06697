import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { useLanguageSetting } from '../../components/LanguageProvider';
import { LANGUAGES, type LanguageChoice } from '../../domain/languages';
import { useAction } from '../../hooks/useAction';

const CHOICES: LanguageChoice[] = ['device', ...LANGUAGES];

export function LanguageSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('language');
  const { choice, changeChoice } = useLanguageSetting();
  const change = useAction(changeChoice);
  return (
    <ChoiceSheet
      title={t('title')}
      options={CHOICES.map((value) => ({ value, label: t(`choices.${value}`) }))}
      value={choice}
      onChange={change.run}
      onClose={onClose}
    />
  );
}
