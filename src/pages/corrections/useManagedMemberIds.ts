import { getManagedMemberIds } from '../../domain/access';
import type { Member } from '../../domain/teams';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import type { Reader } from '../../services/store/database';
import { findRecords } from '../../services/store/records';

async function readManagedMemberIds(sql: Reader, user: Member): Promise<Set<string>> {
  return getManagedMemberIds(user, await findRecords(sql, 'members'));
}

/** Returns the ids of the members whose records the user may correct. Undefined while loading. */
export function useManagedMemberIds(): ReadonlySet<string> | undefined {
  return useLocal(readManagedMemberIds, useIdentity().user);
}
