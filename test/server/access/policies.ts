// A policy maps each caller to the expected result: ALLOWED, an error, or NO_EFFECT.

/** A 2xx response that returns the owner's data, or changes the team's. */
export const ALLOWED = 'allowed';
/** A 2xx response that does neither: a filtered list, or a write to the caller's own team. */
export const NO_EFFECT = '200';

export const NOT_FOUND = '404 not_found';
export const MANAGERS_ONLY = '403 managers_only';

/** The owner's teammates who are not above the owner. */
const NON_SUPERIORS = ['peer', 'subordinate', 'formerManager'];
const SUPERIORS = ['manager', 'director', 'admin'];

/** The callers who belong to a team, and must not be able to tell the owner's ids from unknown ones. */
export const UNAUTHORIZED_MEMBERS = ['otherTeamAdmin', ...NON_SUPERIORS];

const assignResult = (callerNames: string[], result: string) =>
  Object.fromEntries(callerNames.map((callerName) => [callerName, result]));

export const assignToNonSuperiors = (result: string) => assignResult(NON_SUPERIORS, result);
export const assignToSuperiors = (result: string) => assignResult(SUPERIORS, result);

/** Returns the policy of a route that needs a team. Members not in `allowedNames` get `otherResult`. */
export const allowMembers = (allowedNames: string[], otherResult: string) => ({
  ...assignResult(['nobody', 'deactivated'], '401 unauthorized'),
  teamless: '403 no_team',
  ...assignResult([...UNAUTHORIZED_MEMBERS, 'owner', ...SUPERIORS], otherResult),
  ...assignResult(allowedNames, ALLOWED),
});

export const ANY_MEMBER = allowMembers([], ALLOWED);
export const ANY_ACCOUNT = { ...ANY_MEMBER, teamless: ALLOWED };
export const PUBLIC = { ...ANY_ACCOUNT, nobody: ALLOWED, deactivated: ALLOWED };
export const SIGN_IN = { ...PUBLIC, deactivated: '403 deactivated' };
export const TEAMLESS = allowMembers(['teamless'], '409 already_in_team');

export const TEAM = { ...ANY_MEMBER, otherTeamAdmin: NOT_FOUND };
export const OWNER = allowMembers(['owner'], NOT_FOUND);
export const OWNER_AND_ABOVE = allowMembers(['owner', ...SUPERIORS], NOT_FOUND);
export const ABOVE_OWNER = { ...OWNER_AND_ABOVE, owner: MANAGERS_ONLY };
export const ADMIN = { ...allowMembers(['admin'], '403 admins_only'), otherTeamAdmin: NOT_FOUND };

// In a scoped policy, the request of an unauthorized member applies to that member's own scope.
export const TEAM_SCOPED = { ...TEAM, otherTeamAdmin: NO_EFFECT };
export const OWNER_SCOPED = allowMembers(['owner'], NO_EFFECT);
export const OWNER_AND_ABOVE_SCOPED = allowMembers(['owner', ...SUPERIORS], NO_EFFECT);
export const ABOVE_OWNER_SCOPED = allowMembers(SUPERIORS, NO_EFFECT);
export const ADMIN_SCOPED = { ...ADMIN, otherTeamAdmin: NO_EFFECT };
