import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashNotice } from '../components/CrashNotice';
import type { EmptyNoteProps } from '../components/EmptyNote';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useScreens } from './navigation';

/** Confines a render error to one stacked screen, so that navigation and sync keep running. */
export function ScreenErrorBoundary({
  secondaryAction,
  children,
}: Pick<EmptyNoteProps, 'secondaryAction'> & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const screens = useScreens();

  function renderFallback(reset: () => void): ReactNode {
    const openHome = (): void => {
      screens.popTo('Tabs', { screen: 'Home' });
      reset();
    };
    return (
      <CrashNotice
        action={{ label: t('crash.action'), onPress: openHome }}
        secondaryAction={secondaryAction}
      />
    );
  }

  return <ErrorBoundary renderFallback={renderFallback}>{children}</ErrorBoundary>;
}
