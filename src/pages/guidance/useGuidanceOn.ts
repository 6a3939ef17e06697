import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBook } from '../../hooks/contexts';
import { useInFront } from '../../hooks/useInFront';
import { useLocal } from '../../hooks/useLocal';
import { markGuidanceRead, readGuidanceOn, type SignedGuidance } from '../../services/guidance';

/** The comments on a visit or a report. They count as read once their screen is in view. */
export function useGuidanceOn(refId: string): SignedGuidance[] {
  const book = useBook();
  const focused = useIsFocused();
  const inFront = useInFront();
  const comments = useLocal(readGuidanceOn, refId) ?? [];
  const unread = comments.filter(({ read }) => !read).length;

  useEffect(() => {
    if (unread > 0 && focused && inFront) markGuidanceRead(book, refId).catch(console.warn);
  }, [unread, focused, inFront, book, refId]);

  return comments;
}
