import { getDrawerStatusFromState } from '@react-navigation/drawer';
import {
  findFocusedRoute,
  type DrawerNavigationState,
  type NavigationState,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { AppSection } from './sections';

export type DrawerState = DrawerNavigationState<ParamListBase>;
type NestedState = PartialState<NavigationState>;
type NestedRoute = NestedState['routes'][number];

/**
 * Returns the root state in which `section` replaces all stacked screens. Resetting to it runs their
 * `usePreventRemove` guards, which navigating through nested `screen` parameters would skip.
 */
export function createSectionState(rootState: DrawerState, section: AppSection): DrawerState {
  const addedEntries = Array(getAddedHistoryCount(rootState, section)).fill(rootState.history[0]);
  return {
    ...rootState,
    // Removing the entry of type `drawer` closes the drawer.
    history: [...rootState.history.filter(({ type }) => type !== 'drawer'), ...addedEntries],
    routes: rootState.routes.map(({ key, name, state }) => ({
      key,
      name,
      state: createStackState(state as NestedState, section),
    })),
  };
}

function createStackState({ routes }: NestedState, { screen, tab }: AppSection): NestedState {
  const [tabsRoute = { name: 'Tabs' }] = routes;
  if (!tab) return { routes: [tabsRoute, createRoute(screen, routes)] };

  const tabRoutes = tabsRoute.state?.routes ?? [];
  const otherTabRoutes = tabRoutes.filter(({ name }) => name !== screen);
  const state = { index: 0, routes: [createRoute(screen, tabRoutes), ...otherTabRoutes] };
  return { routes: [{ ...createRoute('Tabs', routes), state }] };
}

/** Returns a route without parameters. Reusing the key in `currentRoutes` keeps its screen mounted. */
function createRoute(name: string, currentRoutes: NestedRoute[]): NestedRoute {
  return { name, key: currentRoutes.find((route) => route.name === name)?.key };
}

/**
 * React Navigation pushes a browser history entry only if the state's `history` grows. On browser
 * Back it dispatches `goBack` for a difference of one entry, and restores the recorded state for a
 * larger one, which a replaced section needs. An open drawer has already pushed an entry to reuse.
 */
function getAddedHistoryCount(rootState: DrawerState, { screen }: AppSection): number {
  if (Platform.OS !== 'web' || findFocusedRoute(rootState)?.name === screen) return 0;
  return getDrawerStatusFromState(rootState) === 'open' ? 1 : 2;
}
