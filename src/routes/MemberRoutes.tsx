import {
  createDrawerNavigator,
  useDrawerStatus,
  type DrawerNavigationOptions,
} from '@react-navigation/drawer';
import { useNavigationContainerRef, type InitialState } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { InertView } from '../components/InertView';
import { useFocusRestoration } from '../hooks/useFocusRestoration';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { colors, radii, space } from '../theme/tokens';
import { createSectionState, type DrawerState } from './createSectionState';
import { DrawerMenu } from './DrawerMenu';
import { linking, type DrawerParams } from './linking';
import { NavigationFrame } from './NavigationFrame';
import type { AppSection } from './sections';
import { StackRoutes } from './StackRoutes';

const Drawer = createDrawerNavigator<DrawerParams>();

const MODAL_DRAWER_OPTIONS: DrawerNavigationOptions = {
  drawerType: 'front',
  drawerPosition: 'right',
  overlayColor: colors.scrim,
  drawerStyle: {
    width: 280,
    borderTopLeftRadius: radii.sheet,
    borderBottomLeftRadius: radii.sheet,
  },
};

const PERMANENT_DRAWER_OPTIONS: DrawerNavigationOptions = {
  drawerType: 'permanent',
  drawerPosition: 'left',
  drawerStyle: {
    width: 232,
    marginVertical: space.sections,
    marginLeft: space.sections,
    marginRight: 4,
    borderRadius: radii.headline,
    borderRightWidth: 0,
  },
};

/** The routes of a signed-in member. `initialState` takes precedence over the current URL. */
export function MemberRoutes({ initialState }: { initialState?: InitialState }): ReactNode {
  const isWide = useIsWideLayout();
  const navigationRef = useNavigationContainerRef<DrawerParams>();

  const openSection = useCallback(
    (section: AppSection) => {
      const rootState = navigationRef.getRootState() as DrawerState;
      navigationRef.resetRoot(createSectionState(rootState, section));
    },
    [navigationRef],
  );

  return (
    <NavigationFrame ref={navigationRef} linking={linking} initialState={initialState}>
      <Drawer.Navigator
        drawerContent={({ state }) => <DrawerMenu state={state} onOpenSection={openSection} />}
        screenLayout={({ children }) => <DrawerScreenLayout>{children}</DrawerScreenLayout>}
        screenOptions={{
          headerShown: false,
          swipeEnabled: false,
          ...(isWide ? PERMANENT_DRAWER_OPTIONS : MODAL_DRAWER_OPTIONS),
        }}
      >
        <Drawer.Screen name="Screens" component={StackRoutes} />
      </Drawer.Navigator>
    </NavigationFrame>
  );
}

/** Keeps the keyboard focus out of the screens while the modal drawer is open. */
function DrawerScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  const isObscured = useDrawerStatus() === 'open' && !isWide;
  useFocusRestoration(isObscured);
  return <InertView isInert={isObscured}>{children}</InertView>;
}
