import type { FastifyRequest } from 'fastify';
import {
  inviteSchema,
  memberChangeSchema,
  memberSchema,
  membershipSchema,
  newInviteSchema,
  newTeamSchema,
  redemptionSchema,
} from '../../../src/domain/teams';
import { inTeam } from '../accounts/callers';
import { idParamsSchema } from '../http/validation';
import { writeTeam, type Ledger } from '../ledger/ledger';
import type { SubjectRoutes } from '../parts';
import { currentMember, requireAdmin } from './access';
import { createInvite, foundTeam, redeemInvite } from './joining';
import { changeMember } from './members';

export const teamRoutes: SubjectRoutes = async (app, { db }) => {
  async function asAdmin<T>(
    caller: FastifyRequest['caller'],
    write: (ledger: Ledger) => Promise<T>,
  ): Promise<T> {
    const { result } = await writeTeam(db, inTeam(caller).teamId, async (ledger) => {
      requireAdmin(await currentMember(ledger, caller.userId));
      return write(ledger);
    });
    return result;
  }

  app.post(
    '/teams',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Create a team and become its admin',
        body: newTeamSchema,
        response: { 200: membershipSchema },
      },
    },
    ({ caller, body, now }) => foundTeam(db, caller.userId, body, now),
  );

  app.post(
    '/invites',
    {
      schema: {
        summary: 'Create an invite (admins)',
        body: newInviteSchema,
        response: { 200: inviteSchema },
      },
    },
    ({ caller, body, now }) => asAdmin(caller, (ledger) => createInvite(ledger, body, now)),
  );

  app.post(
    '/invites/redeem',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Join a team',
        body: redemptionSchema,
        response: { 200: membershipSchema },
      },
    },
    ({ caller, body, now }) => redeemInvite(db, caller.userId, body.code, now),
  );

  app.patch(
    '/members/:id',
    {
      schema: {
        summary: 'Change a member (admins)',
        params: idParamsSchema,
        body: memberChangeSchema,
        response: { 200: memberSchema },
      },
    },
    ({ caller, params, body }) =>
      asAdmin(caller, (ledger) => changeMember(ledger, params.id, body)),
  );
};
