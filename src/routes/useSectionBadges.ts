import { useSyncSummary } from '../hooks/useSyncSummary';
import { useUnreadGuidance } from '../pages/guidance/useUnreadGuidance';
import type { AppSection } from './sections';

/** Returns the badge of each section that has one. */
export function useSectionBadges(): Partial<
  Record<AppSection['screen'], { count: number; urgent?: boolean }>
> {
  const unreadComments = useUnreadGuidance();
  const { waiting, failed } = useSyncSummary();
  return {
    Home: { count: unreadComments?.length ?? 0 },
    Sync: { count: failed || waiting, urgent: failed > 0 },
  };
}
