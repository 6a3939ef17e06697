import { useLocal } from '../hooks/useLocal';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { readUnreadGuidance } from '../services/guidance';
import type { AppSection } from './sections';

/** What wants attention in each section. */
export function useSectionBadges(): Partial<
  Record<AppSection['screen'], { count: number; urgent?: boolean }>
> {
  const unread = useLocal(readUnreadGuidance);
  const { waiting, failed } = useSyncSummary();
  return {
    Home: { count: unread?.length ?? 0 },
    Sync: { count: failed || waiting, urgent: failed > 0 },
  };
}
