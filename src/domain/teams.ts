import { z } from 'zod';
import * as field from './fields';
import { breaks } from './rules';

export const roleSchema = z.enum(['rep', 'manager', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  createdAt: z.string(),
});
export type Team = z.infer<typeof teamSchema>;

export const memberSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  name: z.string(),
  email: z.string(),
  role: roleSchema,
  managerId: z.string().nullable(),
  active: z.boolean(),
  timeZone: z.string().nullable().describe("Null means the team's zone."),
});
export type Member = z.infer<typeof memberSchema>;

export const membershipSchema = z.object({ team: teamSchema, user: memberSchema });
export type Membership = z.infer<typeof membershipSchema>;

export function zoneOf(member: Pick<Member, 'timeZone'>, team: Pick<Team, 'timeZone'>): string {
  return member.timeZone ?? team.timeZone;
}

export const newTeamSchema = z.object({
  name: field.name,
  timeZone: field.timeZone,
  currency: field.currency,
});
export type NewTeam = z.infer<typeof newTeamSchema>;

export const teamChangeSchema = newTeamSchema.partial();
export type TeamChange = z.infer<typeof teamChangeSchema>;

export const teamDetailsSchema = teamSchema.extend({
  isCurrencyLocked: z.boolean().describe('True once the team has an order.'),
});
export type TeamDetails = z.infer<typeof teamDetailsSchema>;

export const memberChangeSchema = z
  .object({
    role: roleSchema,
    managerId: field.id.nullable(),
    active: z.boolean(),
    timeZone: field.timeZone.nullable(),
    subordinatesTo: field.id
      .nullable()
      .describe("The new manager of the member's direct reports; null for none."),
  })
  .partial();
export type MemberChange = z.infer<typeof memberChangeSchema>;

/** Without 0, O, 1, I and L, which are misread when a code is passed on. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

export const newInviteSchema = z.object({
  role: roleSchema,
  managerId: field.id.nullable().default(null),
});
export type NewInvite = z.infer<typeof newInviteSchema>;

export const inviteSchema = z.object({
  code: z.string(),
  teamId: z.string(),
  role: roleSchema,
  managerId: z.string().nullable(),
  expiresAt: z.string(),
  usedBy: z.string().nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteListSchema = z.object({ items: z.array(inviteSchema) });
export type InviteList = z.infer<typeof inviteListSchema>;

export const redemptionSchema = z.object({
  code: z
    .string()
    .overwrite((value) =>
      value
        .normalize('NFKC')
        .replace(/[^A-Za-z0-9]/g, '')
        .toUpperCase(),
    )
    .refine((value) => value.length === INVITE_CODE_LENGTH, breaks('inviteCode')),
});
