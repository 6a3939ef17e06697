import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leadsPeople } from '../domain/access';
import { useIdentity } from '../hooks/contexts';
import { EmptyNote } from './EmptyNote';
import { Page } from './Page';

interface ManagerGuardProps {
  /** The title of the page that a rep sees. */
  title: string;
  children: ReactNode;
}

/** Renders `children` for managers and admins only. A rep can arrive by deep link or by demotion. */
export function ManagerGuard({ title, children }: ManagerGuardProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useIdentity();
  if (leadsPeople(user)) return children;
  return (
    <Page title={title}>
      <EmptyNote icon={Lock} title={t('managersOnly.title')} body={t('managersOnly.body')} />
    </Page>
  );
}
