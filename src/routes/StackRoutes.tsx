import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashNotice } from '../components/CrashNotice';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { CustomersScreen } from '../pages/customers/CustomersScreen';
import { TodayScreen } from '../pages/home/TodayScreen';
import type { ScreenParams, TabParams } from '../pages/navigation';
import { PlanScreen } from '../pages/plan/PlanScreen';
import { useReopenVisit } from '../pages/visit/useReopenVisit';
import { PillBar } from './PillBar';
import { STACKED_SCREENS, type StackedName } from './screens';
import { StackScreenLayout } from './StackScreenLayout';

const Stack = createNativeStackNavigator<ScreenParams>();
const Tabs = createBottomTabNavigator<TabParams>();

/** Confines a render error to one tab, so that the tab bar and the drawer stay usable. */
function TabErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      renderFallback={(reset) => <CrashNotice action={{ label: t('retry'), onPress: reset }} />}
    >
      {children}
    </ErrorBoundary>
  );
}

function TabRoutes(): ReactNode {
  const isWide = useIsWideLayout();
  useReopenVisit();
  return (
    <Tabs.Navigator
      tabBar={(props) => !isWide && <PillBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabErrorBoundary>{children}</TabErrorBoundary>}
    >
      <Tabs.Screen name="Home" component={TodayScreen} />
      <Tabs.Screen name="Plan" component={PlanScreen} />
      <Tabs.Screen name="Customers" component={CustomersScreen} />
    </Tabs.Navigator>
  );
}

/** The tabs, and the screens that are pushed over them. */
export function StackRoutes(): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <Stack.Navigator
      // Screens are transparent in the wide layout, so a transition would superimpose them.
      screenOptions={{ headerShown: false, animation: isWide ? 'none' : 'default' }}
      screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
    >
      <Stack.Screen name="Tabs" component={TabRoutes} />
      {Object.entries(STACKED_SCREENS).map(([name, { component }]) => (
        <Stack.Screen
          key={name}
          name={name as StackedName}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
