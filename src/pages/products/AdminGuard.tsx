import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { useIdentity } from '../../hooks/contexts';

/** Renders `children` for admins only. Other roles can arrive by deep link or by demotion. */
export function AdminGuard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('products');
  const { user } = useIdentity();
  if (user.role === 'admin') return children;
  return (
    <Page title={t('title')}>
      <EmptyNote icon={Lock} title={t('adminsOnly.title')} body={t('adminsOnly.body')} />
    </Page>
  );
}
