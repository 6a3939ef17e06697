import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { ScreenParams } from '../pages/navigation';
import { STACKED_SCREENS } from './screens';

export type DrawerParams = { Screens: NavigatorScreenParams<ScreenParams> };

/** The folder that the browser build is served from. */
const BASE_PATH = process.env.EXPO_BASE_URL ?? '';

/** Gives every screen an address, so that back, reload and links work in a browser. */
export const linking: LinkingOptions<DrawerParams> = {
  prefixes: ['roundbook://'],
  config: {
    screens: {
      Screens: {
        initialRouteName: 'Tabs',
        screens: {
          Tabs: { screens: { Home: '', Plan: 'plan', Customers: 'customers' } },
          ...Object.fromEntries(
            Object.entries(STACKED_SCREENS).map(([name, { path }]) => [name, path]),
          ),
        },
      },
    },
  },
  getStateFromPath: (path, config) =>
    getStateFromPath(path.startsWith(BASE_PATH) ? path.slice(BASE_PATH.length) : path, config),
  getPathFromState: (state, config) => BASE_PATH + getPathFromState(state, config),
};
