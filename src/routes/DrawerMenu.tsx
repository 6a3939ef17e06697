import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../components/CountBadge';
import { Initials } from '../components/Initials';
import { Mark } from '../components/Mark';
import { Row } from '../components/Row';
import { Touch } from '../components/Touch';
import { Words } from '../components/Words';
import { useIdentity } from '../hooks/contexts';
import { colors, radii, space } from '../theme/tokens';
import { getSectionsForRole, sectionInView, type AppSection } from './sections';
import { useSectionBadges } from './useSectionBadges';

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const { t } = useTranslation();
  const { user, team } = useIdentity();
  const insets = useSafeAreaInsets();
  const badges = useSectionBadges();
  const closed = useDrawerStatus() === 'closed';
  const current = sectionInView(state);

  function open({ screen, tab }: AppSection): void {
    navigation.navigate(
      'Screens',
      tab ? { screen: 'Tabs', params: { screen }, pop: true } : { screen, pop: true },
    );
    navigation.closeDrawer();
  }

  return (
    <ScrollView
      aria-hidden={closed}
      contentContainerStyle={[
        styles.menu,
        { paddingTop: insets.top + space.sections, paddingBottom: insets.bottom + 8 },
      ]}
    >
      <View style={styles.brand}>
        <Mark size={38} />
        <Words type="headline" color="heading">
          {t('appName')}
        </Words>
      </View>
      <View role="navigation" aria-label={t('menu')} style={styles.sections}>
        {getSectionsForRole(user.role).map((section) => {
          const { screen, name, icon: Glyph } = section;
          const selected = section === current;
          return (
            <Touch
              key={screen}
              aria-label={t(`sections.${name}`)}
              aria-current={selected}
              tabIndex={closed ? -1 : 0}
              onPress={() => open(section)}
              style={[styles.section, selected && styles.selected]}
            >
              <Glyph size={21} color={selected ? colors.accentText : colors.secondary} />
              <Words type="strong" color={selected ? 'accentText' : 'ink'} style={styles.name}>
                {t(`sections.${name}`)}
              </Words>
              <CountBadge count={0} {...badges[screen]} />
            </Touch>
          );
        })}
      </View>
      <Row leading={<Initials name={user.name} />} title={user.name} body={team.name} lines={1} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, gap: space.sections, paddingHorizontal: 16 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  sections: { flexGrow: 1 },
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: radii.well,
  },
  selected: { backgroundColor: colors.accentWash },
  name: { flex: 1 },
});
