import { visibleMemberIds } from '../domain/access';
import type { Member, MemberChange } from '../domain/teams';
import type { Book } from './book';
import type { Reader } from './store/database';
import { findRecords } from './store/records';
import { storeChanges } from './store/serverCopies';

/** Returns all members, deactivated ones included, sorted by name. */
export function readMembers(sql: Reader): Promise<Member[]> {
  return findRecords(sql, 'members', 'ORDER BY sort_name');
}

/** Like `readMembers`, limited to those that the access rule covers for `viewer`. */
export async function readVisibleMembers(sql: Reader, viewer: Member): Promise<Member[]> {
  const members = await readMembers(sql);
  const visibleIds = visibleMemberIds(viewer, members);
  return members.filter(({ id }) => visibleIds.has(id));
}

/** Needs the server. Stores the changed member at once, and pulls any reassigned subordinates. */
export async function changeMember(book: Book, id: string, change: MemberChange): Promise<void> {
  const member = await book.backend.changeMember(id, change);
  await book.db.write((tx) => storeChanges(tx, { members: [member] }));
  void book.sync.run();
}
