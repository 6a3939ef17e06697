import { useDrawerStatus } from '@react-navigation/drawer';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../components/CountBadge';
import { InertView } from '../components/InertView';
import { Initials } from '../components/Initials';
import { Mark } from '../components/Mark';
import { Row } from '../components/Row';
import { HapticPressable } from '../components/HapticPressable';
import { ThemedText } from '../components/ThemedText';
import { useIdentity } from '../hooks/contexts';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { colors, radii, space } from '../theme/tokens';
import type { DrawerState } from './createSectionState';
import { getSectionsForRole, sectionInView, type AppSection } from './sections';
import { useSectionBadges } from './useSectionBadges';

interface DrawerMenuProps {
  state: DrawerState;
  onOpenSection(section: AppSection): void;
}

/** The drawer's content. The menu is mounted when it first becomes visible. */
export function DrawerMenu({ state, onOpenSection }: DrawerMenuProps): ReactNode {
  const isWide = useIsWideLayout();
  const isVisible = useDrawerStatus() === 'open' || isWide;
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);

  return (
    <InertView isInert={!isVisible}>
      {hasBeenVisible && (
        <SectionMenu currentSection={sectionInView(state)} onOpenSection={onOpenSection} />
      )}
    </InertView>
  );
}

interface SectionMenuProps extends Pick<DrawerMenuProps, 'onOpenSection'> {
  currentSection: AppSection | undefined;
}

const SectionMenu = memo(function SectionMenu({
  currentSection,
  onOpenSection,
}: SectionMenuProps): ReactNode {
  const { t } = useTranslation();
  const { user, team } = useIdentity();
  const insets = useSafeAreaInsets();
  const badges = useSectionBadges();

  return (
    <ScrollView
      contentContainerStyle={[
        styles.menu,
        { paddingTop: insets.top + space.sections, paddingBottom: insets.bottom + 8 },
      ]}
    >
      <View style={styles.brand}>
        <Mark size={38} />
        <ThemedText type="headline" color="heading">
          {t('appName')}
        </ThemedText>
      </View>
      <View role="navigation" aria-label={t('menu')} style={styles.sections}>
        {getSectionsForRole(user.role).map((section) => {
          const { screen, name, icon: Glyph } = section;
          const isSelected = section === currentSection;
          return (
            <HapticPressable
              key={screen}
              aria-label={t(`sections.${name}`)}
              aria-current={isSelected}
              onPress={() => onOpenSection(section)}
              style={[styles.section, isSelected && styles.selected]}
              hoverStyle={!isSelected && styles.hovered}
            >
              <Glyph size={21} color={isSelected ? colors.accentText : colors.secondary} />
              <ThemedText
                type="strong"
                color={isSelected ? 'accentText' : 'ink'}
                style={styles.name}
              >
                {t(`sections.${name}`)}
              </ThemedText>
              <CountBadge count={0} {...badges[screen]} />
            </HapticPressable>
          );
        })}
      </View>
      <Row leading={<Initials name={user.name} />} title={user.name} body={team.name} lines={1} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  menu: { flexGrow: 1, gap: space.sections, paddingHorizontal: 16 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  sections: { flexGrow: 1 },
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 46,
    paddingHorizontal: 12,
    borderRadius: radii.well,
  },
  selected: { backgroundColor: colors.accentWash },
  hovered: { backgroundColor: colors.field },
  name: { flex: 1 },
});
