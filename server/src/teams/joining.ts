// The two ways into a team: founding it, and an invite.
import { randomInt, randomUUID } from 'node:crypto';
import { STARTING_CATEGORIES, STARTING_GRADES } from '../../../src/domain/catalogue';
import { DAY } from '../../../src/domain/clock';
import { toInstant, type Instant } from '../../../src/domain/days';
import type { Language } from '../../../src/domain/languages';
import { Problem } from '../../../src/domain/problems';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  type Invite,
  type Member,
  type Membership,
  type NewInvite,
  type NewTeam,
} from '../../../src/domain/teams';
import { lockAccount, type AccountRow } from '../accounts/profiles';
import { countAttempt } from '../accounts/throttles';
import type { Database } from '../database/tables';
import { runTeamTransaction, openLedger, type Ledger } from '../ledger/ledger';
import { saveLedger } from '../ledger/save';
import { getTranslator } from '../wording';
import { readRoster } from './roster';
import { findManagerProblem, requireSeat } from './members';

const INVITE_LIFE_MS = 7 * DAY;

async function enrol(
  ledger: Ledger,
  { id, name, email }: AccountRow,
  place: NewInvite,
): Promise<Member> {
  const { tx, teamId } = ledger;
  const member = { id, teamId, name, email, ...place, active: true, timeZone: null };
  ledger.members.put(member);
  await saveLedger(ledger);
  await tx.updateTable('accounts').set({ teamId }).where('id', '=', id).execute();
  return member;
}

export function createTeam(
  db: Database,
  userId: string,
  details: NewTeam,
  now: Instant,
  language: Language,
): Promise<Membership> {
  return db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, userId);
    if (account.teamId !== null) throw new Problem('already_in_team');

    const teamId = randomUUID();
    const team = { id: teamId, ...details, createdAt: now };
    await tx
      .insertInto('teams')
      .values({ ...team, version: 0 })
      .execute();
    await tx.insertInto('teamHeads').values({ teamId }).execute();

    const ledger = await openLedger(tx, teamId);
    ledger.teams.put(team);
    const t = getTranslator(language);
    for (const category of STARTING_CATEGORIES) {
      const name = t(`startingCategories:${category}`);
      ledger.categories.put({ id: randomUUID(), teamId, name, deleted: false });
    }
    for (const grade of STARTING_GRADES)
      ledger.grades.put({ id: randomUUID(), teamId, ...grade, deleted: false });
    return { team, user: await enrol(ledger, account, { role: 'admin', managerId: null }) };
  });
}

export async function createInvite(
  { tx, teamId }: Ledger,
  place: NewInvite,
  now: Instant,
): Promise<Invite> {
  const roster = await readRoster(tx, teamId);
  const problem = findManagerProblem(roster, place.managerId);
  if (problem) throw problem;
  requireSeat(roster);

  const expiresAt = toInstant(Date.parse(now) + INVITE_LIFE_MS);
  const letter = (): string => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  for (;;) {
    const code = Array.from({ length: INVITE_CODE_LENGTH }, letter).join('');
    const invite = await tx
      .insertInto('invites')
      .values({ teamId, code, ...place, expiresAt })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (invite) return invite;
  }
}

/** Someone who founded a team by mistake may leave it, while it has nobody else, no customer and no product. */
async function leaveEmptyTeam(tx: Database, teamId: string, userId: string): Promise<void> {
  const ledger = await openLedger(tx, teamId);
  const { customers, products } = ledger.head;
  if (customers > 0 || products > 0 || (await readRoster(tx, teamId)).length > 1)
    throw new Problem('already_in_team');
  for (const member of await ledger.members.find({ id: userId }))
    ledger.members.put({ ...member, active: false });
  await tx.deleteFrom('invites').where('teamId', '=', teamId).execute();
  await saveLedger(ledger);
}

export async function redeemInvite(
  db: Database,
  userId: string,
  code: string,
  now: Instant,
): Promise<Membership> {
  await countAttempt(db, [{ action: 'invite', subject: userId }], now);
  const readInvite = (from: Database): Promise<Invite> =>
    from
      .selectFrom('invites')
      .selectAll()
      .where('code', '=', code)
      .where('expiresAt', '>', now)
      .where((where) => where('usedBy', 'is', null).or('usedBy', '=', userId))
      .executeTakeFirstOrThrow(() => new Problem('wrong_invite'));
  const { teamId } = await readInvite(db);

  return runTeamTransaction(db, teamId, async (tx) => {
    const account = await lockAccount(tx, userId);
    const ledger = await openLedger(tx, teamId);
    const invite = await readInvite(tx);
    const team = await ledger.teams.one({ id: teamId });
    if (!team) throw new Problem('wrong_invite');

    const member = await ledger.members.one({ id: userId });
    // The answer to the first try was lost.
    if (member && invite.usedBy === userId) return { team, user: member };
    if (member) throw new Problem('already_in_team');
    if (account.teamId !== null) await leaveEmptyTeam(tx, account.teamId, userId);

    const roster = await readRoster(tx, teamId);
    requireSeat(roster);
    await tx.updateTable('invites').set({ usedBy: userId }).where('code', '=', code).execute();
    const managerId = findManagerProblem(roster, invite.managerId) ? null : invite.managerId;
    return { team, user: await enrol(ledger, account, { role: invite.role, managerId }) };
  });
}
