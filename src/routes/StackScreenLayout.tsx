import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IsSectionRootContext } from '../components/Page';
import { useFocusRestoration } from '../hooks/useFocusRestoration';
import { ScreenErrorBoundary } from '../pages/ScreenErrorBoundary';
import { SECTIONS } from './sections';

/** Wraps every stacked screen: provides `IsSectionRootContext`, catches errors and restores the focus. */
export function StackScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const { key, name } = useRoute();
  const section = SECTIONS.find(({ screen }) => screen === name);
  const isAboveTabs = useNavigationState(({ routes }) => routes[1]?.key === key);
  useFocusRestoration(!useIsFocused());
  return (
    <IsSectionRootContext value={section !== undefined && isAboveTabs}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </IsSectionRootContext>
  );
}
