import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IsSectionRootContext } from '../components/Page';
import { SECTIONS } from './sections';

/** Tells a stacked screen's <Page> whether it is a drawer section directly above the tabs. */
export function StackScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const { key, name } = useRoute();
  const section = SECTIONS.find(({ screen }) => screen === name);
  const isAboveTabs = useNavigationState(({ routes }) => routes[1]?.key === key);
  return (
    <IsSectionRootContext value={section !== undefined && isAboveTabs}>
      {children}
    </IsSectionRootContext>
  );
}
