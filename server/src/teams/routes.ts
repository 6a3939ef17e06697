import {
  inviteListSchema,
  inviteSchema,
  memberChangeSchema,
  memberSchema,
  membershipSchema,
  newInviteSchema,
  newTeamSchema,
  redemptionSchema,
  teamChangeSchema,
  teamDetailsSchema,
  teamSchema,
} from '../../../src/domain/teams';
import { inTeam } from '../accounts/callers';
import { getRequestLanguage } from '../http/requestLanguage';
import { emptyAnswerSchema, idParamsSchema } from '../http/validation';
import { openTeamTables } from '../ledger/teamTables';
import type { SubjectRoutes } from '../dependencies';
import { changeTeam, hasOrders, loadTeam } from './details';
import { listOpenInvites, withdrawInvite } from './invites';
import { createInvite, createTeam, redeemInvite } from './joining';
import { changeMember } from './members';
import { authorizeAdmin, writeAsAdmin } from './roles';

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
    (request) => {
      const { caller, body, now } = request;
      return createTeam(db, caller.userId, body, now, getRequestLanguage(request));
    },
  );

  app.get(
    '/teams/current',
    { schema: { summary: 'Get your team', response: { 200: teamDetailsSchema } } },
    async ({ caller }) => {
      const { teamId } = inTeam(caller);
      const team = await loadTeam(openTeamTables(db, teamId), teamId);
      return { ...team, isCurrencyLocked: await hasOrders(db, teamId) };
    },
  );

  app.patch(
    '/teams/current',
    {
      schema: {
        summary: "Change the team's name, time zone or currency (admins)",
        body: teamChangeSchema,
        response: { 200: teamSchema },
      },
    },
    ({ caller, body }) => writeAsAdmin(db, caller, (ledger) => changeTeam(ledger, body)),
  );

  app.get(
    '/invites',
    { schema: { summary: 'List the open invites (admins)', response: { 200: inviteListSchema } } },
    async ({ caller, now }) => {
      const { teamId } = await authorizeAdmin(db, caller);
      return { items: await listOpenInvites(db, teamId, now) };
    },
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
    '/invites/withdraw',
    {
      schema: {
        summary: 'Withdraw an unused invite (admins)',
        body: redemptionSchema,
        response: { 200: emptyAnswerSchema },
      },
    },
    async ({ caller, body }) => {
      await writeAsAdmin(db, caller, (ledger) => withdrawInvite(ledger, body.code));
      return {};
    },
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
