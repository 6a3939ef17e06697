import { visibleMemberIds } from '../../../src/domain/access';
import type { Instant } from '../../../src/domain/days';
import type { Flag } from '../../../src/domain/flags';
import { Problem } from '../../../src/domain/problems';
import type { Member } from '../../../src/domain/teams';
import type { Ledger } from './ledger';

/** One operation's setting. A handler throws its refusals before it changes anything. */
export interface Write {
  ledger: Ledger;
  user: Member;
  zone: string;
  now: Instant;
  /** When the user did it. */
  at: Instant;
  replay: boolean;
  clockFlags(recordedAt?: Instant): Flag[];
}

export function sees({ ledger, user }: Pick<Write, 'ledger' | 'user'>, userId: string) {
  return visibleMemberIds(user, ledger.all('members')).has(userId);
}

export function mustSee(write: Write, userId: string) {
  if (!sees(write, userId)) throw new Problem('not_found', { field: 'userId' });
}

export function mustBeOwn({ user }: Write, userId = user.id, field = 'userId') {
  if (userId !== user.id) throw new Problem('not_found', { field });
}

/** A photo belongs to whoever first names it in a record. */
export function claimPhotos({ ledger, user }: Write, ids: (string | null)[]) {
  for (const id of ids)
    if (id && !ledger.photos.has(id)) ledger.photos.set(id, { userId: user.id });
}

/** The fields of an edit that take effect: all of them, but in a replay none that were set later. */
export function standingFields<T extends { id: string }>({ ledger, at, replay }: Write, edit: T) {
  const standing = Object.entries(edit).filter(
    ([field]) => !replay || (ledger.editedAt.get(`${edit.id}/${field}`) ?? '') <= at,
  );
  for (const [field] of standing) ledger.editedAt.set(`${edit.id}/${field}`, at);
  return { ...Object.fromEntries(standing), id: edit.id } as T;
}
