import type { Icon } from 'iconsax-react-nativejs';
import Chart from 'iconsax-react-nativejs/dist/esm/Chart';
import ChartSquare from 'iconsax-react-nativejs/dist/esm/ChartSquare';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import type { Role } from '../domain/teams';
import type { common } from '../i18n/en/common';
import type { TabParams } from '../pages/navigation';
import type { StackedName } from './screens';

export interface AppSection {
  screen: keyof TabParams | StackedName;
  name: keyof typeof common.sections;
  icon: Icon;
  /** It is on the tab bar as well as in the drawer. */
  tab?: boolean;
  /** The roles whose drawer lists it. Default: every role. */
  roles?: readonly Role[];
}

/** The drawer's entries, in order. */
export const SECTIONS: readonly AppSection[] = [
  { screen: 'Home', name: 'home', icon: Home2, tab: true },
  { screen: 'Team', name: 'team', icon: People, roles: ['manager', 'admin'] },
  { screen: 'Insights', name: 'insights', icon: ChartSquare },
  { screen: 'Targets', name: 'targets', icon: Chart, roles: ['manager', 'admin'] },
  { screen: 'Plan', name: 'plan', icon: Routing, tab: true },
  { screen: 'Customers', name: 'customers', icon: Shop, tab: true },
  { screen: 'Nearby', name: 'nearby', icon: Map1 },
  { screen: 'Attendance', name: 'attendance', icon: Clock },
  { screen: 'DailyReport', name: 'report', icon: DocumentText },
  { screen: 'Exports', name: 'exports', icon: DocumentDownload, roles: ['manager', 'admin'] },
  { screen: 'Sync', name: 'sync', icon: Refresh2 },
  { screen: 'Settings', name: 'settings', icon: Setting2 },
];

export function getSectionsForRole(role: Role): AppSection[] {
  return SECTIONS.filter(({ roles }) => !roles || roles.includes(role));
}

interface NestedState {
  index?: number;
  routes: readonly { name: string; state?: NestedState }[];
}

/** The names of the screens up to and including the one in view, outermost first. */
function trailOfScreens({ routes, index = routes.length - 1 }: NestedState): string[] {
  return routes
    .slice(0, index + 1)
    .flatMap(({ name, state }) => [name, ...(state ? trailOfScreens(state) : [])]);
}

/** The section of the screen in view, or the one that it was opened from. */
export function sectionInView(state: NestedState): AppSection | undefined {
  const passed = trailOfScreens(state).flatMap((name) =>
    SECTIONS.filter(({ screen }) => screen === name),
  );
  return passed.at(-1) ?? SECTIONS[0];
}
