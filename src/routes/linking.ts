import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { ScreenParams } from '../pages/navigation';
import { hasValidParams } from './linkParams';
import { STACKED_SCREENS } from './screens';

export type DrawerParams = { Screens: NavigatorScreenParams<ScreenParams> };

type LinkState = ReturnType<typeof getStateFromPath>;

/** The path prefix of the browser build. */
const BASE_PATH = process.env.EXPO_BASE_URL ?? '';

/** Captures the path and query of a web URL or a `roundbook://` URL. */
const URL_PATTERN = /^(?:https?:\/\/[^/]+|roundbook:\/)(\/[^#]*)/;

/** The paths of the account screens. For a member, they open Home. */
export const GUEST_PATHS = {
  SignUp: '/sign-up',
  ForgotPassword: '/forgot-password',
  CreateTeam: '/create-team',
};

export const removeBasePath = (path: string): string =>
  path.startsWith(BASE_PATH) ? path.slice(BASE_PATH.length) : path;

/** Maps every member screen to a URL, for deep links and the browser's history. */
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
  getStateFromPath: parsePath,
  getPathFromState: (state, config) => BASE_PATH + getPathFromState(state, config),
};

/** Returns the state for `fullPath`, or NotFound's for an unknown path or a malformed parameter. */
function parsePath(fullPath: string): LinkState {
  const path = removeBasePath(fullPath);
  if (Object.values(GUEST_PATHS).includes(path)) return parsePath(`${BASE_PATH}/`);

  const state = getStateFromPath(path, linking.config);
  const route = state && findFocusedRoute(state);
  if (!route || !hasValidParams(route))
    return parsePath(`${BASE_PATH}/${STACKED_SCREENS.NotFound.path}`);

  // React Navigation writes `route.path` to the address bar, so it must include BASE_PATH.
  Object.assign(route, { path: fullPath });
  return state;
}

/** Returns the navigation state for `url`, or undefined if its scheme is not one of the app's. */
export function parseUrl(url: string | null): LinkState {
  const path = url?.match(URL_PATTERN)?.[1];
  return path ? parsePath(path) : undefined;
}
