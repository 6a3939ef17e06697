import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { IMPORT_KINDS } from '../../domain/imports';
import { LABEL_COLLECTIONS } from '../../domain/labels';
import { ImportSettingRow } from '../imports/entryRows';
import { LABEL_ICONS } from '../labels/labelIcons';
import { useScreens } from '../navigation';
import { SettingRow } from './rows';

const LABEL_SCREENS = { categories: 'Categories', grades: 'Grades' } as const;

const PEOPLE_ENTRIES = [
  { name: 'members', screen: 'Members', icon: Profile2User, isAdminOnly: true },
  { name: 'invites', screen: 'Invites', icon: UserAdd, isAdminOnly: true },
  { name: 'handover', screen: 'CustomerHandover', icon: ArrowSwapHorizontal, isAdminOnly: false },
] as const;

export function PeopleGroup({ isAdmin }: { isAdmin: boolean }): ReactNode {
  const { t } = useTranslation('settings');
  const screens = useScreens();
  const entries = PEOPLE_ENTRIES.filter(({ isAdminOnly }) => isAdmin || !isAdminOnly);
  return (
    <Section title={t('people.title')}>
      <RowGroup>
        {entries.map(({ name, screen, icon }) => (
          <SettingRow
            key={name}
            icon={icon}
            aria-label={t(`people.${name}.title`)}
            title={t(`people.${name}.title`)}
            body={t(`people.${name}.body`)}
            onPress={() => screens.navigate(screen)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function CatalogueGroup(): ReactNode {
  const { t } = useTranslation(['settings', 'labels']);
  const screens = useScreens();
  return (
    <Section title={t('catalogue.title')}>
      <RowGroup>
        <SettingRow
          icon={Box}
          aria-label={t('catalogue.products')}
          title={t('catalogue.products')}
          body={t('catalogue.productsBody')}
          onPress={() => screens.navigate('Products')}
        />
        {LABEL_COLLECTIONS.map((collection) => (
          <SettingRow
            key={collection}
            icon={LABEL_ICONS[collection]}
            aria-label={t(`labels:${collection}.title`)}
            title={t(`labels:${collection}.title`)}
            body={t(`labels:${collection}.description`)}
            onPress={() => screens.navigate(LABEL_SCREENS[collection])}
          />
        ))}
        {IMPORT_KINDS.map((kind) => (
          <ImportSettingRow key={kind} kind={kind} />
        ))}
      </RowGroup>
    </Section>
  );
}
