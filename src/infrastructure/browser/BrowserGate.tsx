import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Unlock from 'iconsax-react-nativejs/dist/esm/Unlock';
import type { ReactNode } from 'react';
import { Appearance } from '../../components/Appearance';
import { Notice } from '../../components/Notice';
import { i18n } from '../../i18n';
import { useOnlyTab } from './useOnlyTab';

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
    <Appearance>
      <Notice
        icon={ICONS[kind]}
        title={i18n.t(`device:${kind}.title`)}
        body={i18n.t(`device:${kind}.body`)}
      />
    </Appearance>
  );
}
