import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdentity } from '../hooks/contexts';
import { EmptyNote } from './EmptyNote';
import { Page } from './Page';

interface AdminGuardProps {
  /** The i18n namespace whose `title` and `adminsOnly` texts other roles see. */
  namespace: 'imports' | 'labels' | 'products' | 'settings';
  children: ReactNode;
}

/** Renders `children` for admins only. Other roles can arrive by deep link or by demotion. */
export function AdminGuard({ namespace, children }: AdminGuardProps): ReactNode {
  const { t } = useTranslation(namespace);
  const { user } = useIdentity();
  if (user.role === 'admin') return children;
  return (
    <Page title={t('title')}>
      <EmptyNote icon={Lock} title={t('adminsOnly.title')} body={t('adminsOnly.body')} />
    </Page>
  );
}
