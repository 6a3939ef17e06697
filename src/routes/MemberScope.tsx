import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBackground } from '../components/ScreenBackground';
import { Notice } from '../components/Notice';
import { getErrorMessage } from '../feedback/getErrorMessage';
import { BookContext, FormatsContext, IdentityContext, usePlatform } from '../hooks/contexts';
import { useAccessRevocation } from '../hooks/useAccessRevocation';
import { useFileCacheCleanup } from '../hooks/useFileCacheCleanup';
import { useLocal } from '../hooks/useLocal';
import { useSyncDriver } from '../hooks/useSyncDriver';
import { useTrackingDriver } from '../hooks/useTrackingDriver';
import { createFormats } from '../i18n/formats';
import type { Book } from '../services/book';
import { readIdentity } from '../services/identity';
import type { Session } from '../services/session';
import { openBook } from '../services/openBook';
import { NewerDataError } from '../services/store/migrations';

interface ScopeProps {
  session: Session;
  children: ReactNode;
}

/** Opens the member's book, keeps it in sync, and provides it to the screens. */
export function MemberScope({ session, children }: ScopeProps): ReactNode {
  const { t } = useTranslation();
  const platform = usePlatform();
  const [opened, setOpened] = useState<{ book: Book } | { failure: string }>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    openBook(platform, session).then(
      (book) => book && setOpened({ book }),
      (error: unknown) =>
        setOpened({
          failure: error instanceof NewerDataError ? t('cannotOpen.newer') : getErrorMessage(error),
        }),
    );
  }, [platform, session, attempt, t]);

  if (!opened) return <ScreenBackground />;
  if ('failure' in opened) {
    return (
      <Notice
        icon={Danger}
        tone="error"
        title={t('cannotOpen.title')}
        body={opened.failure}
        action={{ label: t('retry'), icon: Refresh, onPress: () => setAttempt(attempt + 1) }}
      />
    );
  }
  return (
    <BookContext value={opened.book}>
      <IdentityScope session={session}>{children}</IdentityScope>
    </BookContext>
  );
}

function IdentityScope({ session, children }: ScopeProps): ReactNode {
  const { t, i18n } = useTranslation();
  const locale = i18n.language;
  const identity = useLocal(readIdentity, session.user.id);
  const [currency, zone] = [identity?.team.currency, identity?.zone];
  const formats = useMemo(
    () => (currency && zone ? createFormats({ locale, currency, zone }, t) : null),
    [locale, currency, zone, t],
  );

  if (!identity) return <ScreenBackground />;
  return (
    <IdentityContext value={identity}>
      <FormatsContext value={formats}>
        <BackgroundWork session={session} />
        {children}
      </FormatsContext>
    </IdentityContext>
  );
}

function BackgroundWork({ session }: { session: Session }): null {
  useSyncDriver(session);
  useTrackingDriver();
  useAccessRevocation();
  useFileCacheCleanup();
  return null;
}
