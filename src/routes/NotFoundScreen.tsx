import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../components/EmptyNote';
import { Page } from '../components/Page';
import type { ScreenProps } from '../pages/navigation';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('notFound.heading')}>
      <EmptyNote
        icon={Link21}
        title={t('notFound.title')}
        body={t('notFound.body')}
        action={{
          label: t('notFound.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    </Page>
  );
}
