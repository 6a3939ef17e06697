import { useEffect, useState } from 'react';
import { SECOND } from '../../domain/clock';

const LOCK = 'roundbook.tab';
/** On a reload, the page before this one may hold the lock a moment longer. */
const HANDOVER_MS = SECOND;

type Turn = 'asking' | 'ours' | 'another_tab';

/** Waits until no other tab has the app open, since only one can use the local database. */
export function useOnlyTab(): Turn {
  const [turn, setTurn] = useState<Turn>('asking');

  useEffect(() => {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    void navigator.locks.request(LOCK, () => {
      setTurn('ours');
      return released;
    });

    const timer = setTimeout(async () => {
      // A page that is slow to start may have the lock already, and not have heard so yet.
      const { pending = [] } = await navigator.locks.query();
      if (pending.some(({ name }) => name === LOCK))
        setTurn((now) => (now === 'asking' ? 'another_tab' : now));
    }, HANDOVER_MS);

    return () => {
      clearTimeout(timer);
      release();
    };
  }, []);

  return turn;
}
