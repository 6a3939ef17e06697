// The access scope is the set of members whose records the user may read.
import { visibleMemberIds } from '../domain/access';
import type { Reader, Transaction } from './store/database';
import { readNote, writeNote } from './store/notes';
import { findRecords } from './store/records';

/** Returns the sorted member ids of the scope, according to the pulled reporting lines. */
export async function readAccessScope(sql: Reader, userId: string): Promise<string[]> {
  const members = await findRecords(sql, 'members');
  const user = members.find(({ id }) => id === userId);
  return user ? [...visibleMemberIds(user, members)].sort() : [];
}

/** Returns the member ids of the last `saveAccessScope` call. */
export async function readSavedAccessScope(sql: Reader): Promise<string[]> {
  return JSON.parse((await readNote(sql, 'accessScope')) ?? '[]') as string[];
}

export function saveAccessScope(tx: Transaction, memberIds: readonly string[]): Promise<void> {
  return writeNote(tx, 'accessScope', JSON.stringify(memberIds));
}
