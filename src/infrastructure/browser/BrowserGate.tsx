import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Unlock from 'iconsax-react-nativejs/dist/esm/Unlock';
import type { ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { UiProviders } from '../../components/UiProviders';
import { Notice } from '../../components/Notice';
import { useOnlyTab } from './useOnlyTab';
import { secureStorage } from './secureStorage';

const ICONS = { insecure: Unlock, otherTab: Copy };

/** Mounts its children once this tab can use the local database, and until then says why not. */
export function BrowserGate({ children }: { children: ReactNode }): ReactNode {
  return window.isSecureContext ? <OnlyTab>{children}</OnlyTab> : <Obstacle kind="insecure" />;
}

function OnlyTab({ children }: { children: ReactNode }): ReactNode {
  const turn = useOnlyTab();
  if (turn === 'asking') return null;
  return turn === 'ours' ? children : <Obstacle kind="otherTab" />;
}

function Obstacle({ kind }: { kind: keyof typeof ICONS }): ReactNode {
  return (
    <UiProviders secureStorage={secureStorage}>
      <Translation ns="device">
        {(t) => <Notice icon={ICONS[kind]} title={t(`${kind}.title`)} body={t(`${kind}.body`)} />}
      </Translation>
    </UiProviders>
  );
}
