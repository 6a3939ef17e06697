import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CustomerListScreen } from '../pages/customers/CustomerListScreen';
import { TodayScreen } from '../pages/home/TodayScreen';
import type { ScreenParams, TabParams } from '../pages/navigation';
import { PlanScreen } from '../pages/plan/PlanScreen';
import { useReopenVisit } from '../pages/visit/useReopenVisit';
import { colors, radii } from '../theme/tokens';
import { DrawerMenu } from './DrawerMenu';
import { linking, type DrawerParams } from './linking';
import { NavigationFrame } from './NavigationFrame';
import { PillBar } from './PillBar';
import { STACKED_SCREENS, type StackedName } from './screens';

const SideMenu = createDrawerNavigator<DrawerParams>();
const ScreenStack = createNativeStackNavigator<ScreenParams>();
const PillTabs = createBottomTabNavigator<TabParams>();

function TabbedScreens(): ReactNode {
  useReopenVisit();
  return (
    <PillTabs.Navigator
      tabBar={(props) => <PillBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <PillTabs.Screen name="Home" component={TodayScreen} />
      <PillTabs.Screen name="Plan" component={PlanScreen} />
      <PillTabs.Screen name="Customers" component={CustomerListScreen} />
    </PillTabs.Navigator>
  );
}

function StackedScreens(): ReactNode {
  return (
    <ScreenStack.Navigator screenOptions={{ headerShown: false }}>
      <ScreenStack.Screen name="Tabs" component={TabbedScreens} />
      {Object.entries(STACKED_SCREENS).map(([name, { component }]) => (
        <ScreenStack.Screen
          key={name}
          name={name as StackedName}
          component={component as ComponentType}
        />
      ))}
    </ScreenStack.Navigator>
  );
}

/** The screens of a signed-in member. With `fromHome` they ignore the address that the page has. */
export function MemberRoutes({ fromHome }: { fromHome: boolean }): ReactNode {
  return (
    <NavigationFrame
      linking={linking}
      initialState={fromHome ? { routes: [{ name: 'Screens' }] } : undefined}
    >
      <SideMenu.Navigator
        drawerContent={(props) => <DrawerMenu {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerPosition: 'right',
          swipeEnabled: false,
          overlayColor: colors.scrim,
          drawerStyle: styles.drawer,
        }}
      >
        <SideMenu.Screen name="Screens" component={StackedScreens} />
      </SideMenu.Navigator>
    </NavigationFrame>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 280, borderTopLeftRadius: radii.sheet, borderBottomLeftRadius: radii.sheet },
});
