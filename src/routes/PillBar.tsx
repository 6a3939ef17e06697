import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DrawerActions } from '@react-navigation/native';
import HamburgerMenu from 'iconsax-react-nativejs/dist/esm/HamburgerMenu';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CountBadge } from '../components/CountBadge';
import { springTo, useMotionValue } from '../components/motion';
import { HapticPressable } from '../components/HapticPressable';
import { ThemedText } from '../components/ThemedText';
import { colors, radii, shadows, sizes } from '../theme/tokens';
import { SECTIONS } from './sections';
import { useSectionBadges } from './useSectionBadges';

const TABS = SECTIONS.filter(({ tab }) => tab);
const RIM = 5;

/** The floating tab bar with its sliding indicator, and the round button that opens the drawer. */
export function PillBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const badges = useSectionBadges();
  const calm = useReducedMotion();
  const current = TABS.findIndex(({ screen }) => screen === state.routeNames[state.index]);
  const place = useMotionValue(current);
  const [tabWidth, setTabWidth] = useState(0);

  useEffect(() => {
    if (calm) place.setValue(current);
    else springTo(place, current);
  }, [calm, place, current]);

  return (
    <View style={[styles.bar, { bottom: Math.max(insets.bottom, sizes.tabBarInset) }]}>
      <View
        role="tablist"
        style={styles.pill}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setTabWidth((layout.width - 2 * RIM) / TABS.length)
        }
      >
        <Animated.View
          style={[
            styles.indicator,
            { width: tabWidth, transform: [{ translateX: Animated.multiply(place, tabWidth) }] },
          ]}
        />
        {TABS.map(({ screen, name, icon: Glyph }, index) => (
          <HapticPressable
            key={screen}
            role="tab"
            aria-label={t(`sections.${name}`)}
            aria-selected={index === current}
            onPress={() => navigation.navigate<string>(screen)}
            style={styles.tab}
          >
            <View>
              <Glyph
                size={22}
                color={colors.onAction}
                variant={index === current ? 'Bold' : 'Linear'}
              />
              <CountBadge count={0} {...badges[screen]} style={styles.tabBadge} />
            </View>
            <ThemedText type="tiny" color="onAction" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`sections.${name}`)}
            </ThemedText>
          </HapticPressable>
        ))}
      </View>
      <HapticPressable
        aria-label={t('menu')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        style={styles.menu}
      >
        <HamburgerMenu size={24} color={colors.onAction} />
        {badges.Sync?.urgent && <CountBadge {...badges.Sync} style={styles.menuBadge} />}
      </HapticPressable>
    </View>
  );
}

const floating = {
  height: sizes.tabBar,
  borderRadius: radii.pill,
  backgroundColor: colors.action,
  boxShadow: shadows.floating,
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: sizes.tabBarInset,
    pointerEvents: 'box-none',
  },
  pill: { ...floating, flex: 1, flexDirection: 'row', padding: RIM },
  indicator: {
    position: 'absolute',
    top: RIM,
    bottom: RIM,
    left: RIM,
    borderRadius: radii.pill,
    backgroundColor: colors.onActionWash,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  tabBadge: { position: 'absolute', top: -6, left: 16 },
  menu: { ...floating, width: sizes.tabBar, alignItems: 'center', justifyContent: 'center' },
  menuBadge: { position: 'absolute', top: 0, right: 0 },
});
