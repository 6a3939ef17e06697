import type { GuidancePreview } from '../../domain/guidance';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useRefetchAfterSync } from '../../hooks/useRefetchAfterSync';
import { useListUnreadRepliesQuery } from '../../redux/guidanceQueries';
import { readAccessScope } from '../../services/accessScope';
import { readGuidancePreviews } from '../../services/home/guidancePreviews';

/** Returns the user's unread comments, and their subordinates' unread replies. Undefined while loading. */
export function useUnreadGuidance(): GuidancePreview[] | undefined {
  const visibleIds = useLocal(readAccessScope, useIdentity().user.id);
  const hasSubordinates = visibleIds !== undefined && visibleIds.length > 1;
  const { currentData, refetch } = useListUnreadRepliesQuery(undefined, { skip: !hasSubordinates });
  useRefetchAfterSync(refetch, hasSubordinates);
  return useLocal(readGuidancePreviews, currentData);
}
