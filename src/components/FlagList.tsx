import FlagIcon from 'iconsax-react-nativejs/dist/esm/Flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Flag } from '../domain/flags';
import { useFormats } from '../hooks/contexts';
import { flagText } from '../i18n/flagText';
import { Banner } from './Banner';

/** What was flagged on a record, a line each. A rep sees the same words as their manager. */
export function FlagList({ flags }: { flags: readonly Flag[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  if (flags.length === 0) return null;
  // Bullets separate the flags when their texts wrap.
  const bullet = flags.length > 1 ? '• ' : '';
  return (
    <Banner
      tone="warning"
      icon={FlagIcon}
      message={flags.map((flag) => bullet + flagText(flag, t, format)).join('\n')}
    />
  );
}
