import {
  inviteSchema,
  memberChangeSchema,
  memberSchema,
  membershipSchema,
  newInviteSchema,
  newTeamSchema,
  redemptionSchema,
} from '../../../src/domain/teams';
import { idParamsSchema } from '../http/validation';
import type { SubjectRoutes } from '../parts';
import { createInvite, foundTeam, redeemInvite } from './joining';
import { changeMember } from './members';
import { writeAsAdmin } from './writeAsAdmin';

export const teamRoutes: SubjectRoutes = async (app, { db }) => {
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
    ({ caller, body, now }) =>
      writeAsAdmin(db, caller, (ledger) => createInvite(ledger, body, now)),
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
      writeAsAdmin(db, caller, (ledger) => changeMember(ledger, params.id, body)),
  );
};
