import type { Visit } from './visits';

/**
 * A customer's visits, newest first: this phone's, and the others that the server lets the viewer
 * see. An unfinished visit of the viewer's own that the phone lacks has been discarded on it.
 */
export function mergeHistory(
  local: readonly Visit[],
  served: readonly Visit[],
  viewerId: string,
): Visit[] {
  const standing = served.filter(
    ({ userId, status }) => userId !== viewerId || status === 'submitted',
  );
  const byId = new Map([...standing, ...local].map((visit) => [visit.id, visit]));
  return [...byId.values()].sort((a, b) => Date.parse(b.checkInAt) - Date.parse(a.checkInAt));
}
