import { randomInt, randomUUID } from 'node:crypto';
import { leadsPeople } from '../../../src/domain/access';
import { STARTING_CATEGORIES, STARTING_GRADES } from '../../../src/domain/catalogue';
import { DAY, type Clock } from '../../../src/domain/clock';
import { toInstant } from '../../../src/domain/days';
import { Problem } from '../../../src/domain/problems';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  type Invite,
  type Membership,
  type NewInvite,
  type NewTeam,
} from '../../../src/domain/teams';
import { accountOf, type Login } from './accounts';
import { Ledger } from './ledger';

export function membershipOf({ id, ledger }: Login) {
  if (!ledger) throw new Problem('no_team');
  return { ledger, user: ledger.get('members', id)! };
}

function isEmpty(ledger: Ledger) {
  const work = (['customers', 'products', 'attendance'] as const).map((name) => ledger.all(name));
  return ledger.all('members').length === 1 && work.flat().length === 0;
}

function enrol(login: Login, ledger: Ledger, { role, managerId }: NewInvite): Membership {
  const { team } = ledger;
  const user = ledger.put('members', { ...accountOf(login), teamId: team.id, role, managerId });
  login.ledger = ledger;
  return { team, user };
}

export class Teams {
  private readonly invites = new Map<string, { invite: Invite; ledger: Ledger }>();

  constructor(private readonly clock: Clock) {}

  create(login: Login, details: NewTeam) {
    if (login.ledger) throw new Problem('already_in_team');
    const ledger = new Ledger();
    const teamId = randomUUID();
    ledger.put('teams', { id: teamId, ...details, createdAt: toInstant(this.clock.now()) });
    for (const name of STARTING_CATEGORIES)
      ledger.put('categories', { id: randomUUID(), teamId, name });
    for (const grade of STARTING_GRADES)
      ledger.put('grades', { id: randomUUID(), teamId, ...grade });
    return enrol(login, ledger, { role: 'admin', managerId: null });
  }

  invite(login: Login, details: NewInvite) {
    const { ledger, user } = membershipOf(login);
    if (user.role !== 'admin') throw new Problem('admins_only');
    if (details.managerId) {
      const manager = ledger.get('members', details.managerId);
      if (!manager) throw new Problem('not_found', { field: 'managerId' });
      if (!leadsPeople(manager)) throw new Problem('not_a_manager', { field: 'managerId' });
    }
    const letter = () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)];
    const invite: Invite = {
      ...details,
      code: Array.from({ length: INVITE_CODE_LENGTH }, letter).join(''),
      teamId: user.teamId,
      expiresAt: toInstant(this.clock.now() + 7 * DAY),
      usedBy: null,
    };
    this.invites.set(invite.code, { invite, ledger });
    return invite;
  }

  redeem(login: Login, code: string) {
    const found = this.invites.get(code);
    if (!found || found.invite.usedBy || found.invite.expiresAt <= toInstant(this.clock.now()))
      throw new Problem('wrong_invite');
    if (login.ledger && (login.ledger === found.ledger || !isEmpty(login.ledger)))
      throw new Problem('already_in_team');
    found.invite.usedBy = login.id;
    return enrol(login, found.ledger, found.invite);
  }
}
