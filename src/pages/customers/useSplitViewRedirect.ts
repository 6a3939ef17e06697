import { getFocusedRouteNameFromRoute, useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { ScreenProps } from '../navigation';

/**
 * In the wide layout, replaces a `Customer` route that was opened by a link or over the Customers
 * tab with that tab's split view. A route opened from any other screen stays, so Back returns there.
 */
export function useSplitViewRedirect({ route, navigation }: ScreenProps<'Customer'>): void {
  const isWide = useIsWideLayout();
  const isFocused = useIsFocused();
  useEffect(() => {
    const previousRoute = navigation.getState().routes.at(-2);
    if (!isWide || !isFocused || previousRoute?.name !== 'Tabs') return;
    const isOpenedByLink = route.path !== undefined;
    if (isOpenedByLink || getFocusedRouteNameFromRoute(previousRoute) === 'Customers')
      navigation.popTo('Tabs', { screen: 'Customers', params: route.params });
  }, [isWide, isFocused, navigation, route]);
}
