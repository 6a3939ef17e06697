// Registers the sample users and their team through the account and invite routes.
import type { SignedIn } from '../../src/domain/accounts';
import type { Invite } from '../../src/domain/teams';
import { ApiError, type ApiClient, type Snapshot } from './apiClient';
import { ADMIN, SAMPLE_PASSWORD, SAMPLE_USERS, type SampleUser } from './users';

export interface UserSession {
  user: SampleUser;
  userId: string;
  client: ApiClient;
  /** The user's records at sign-in. */
  snapshot: Snapshot;
}

interface RegistrationOptions {
  timeZone: string;
  /** Resolves with the text of the next mail that the server sends. */
  waitForMail(): Promise<string>;
}

/** Returns null if the server rejects the login. */
async function signInUser(
  anonymousClient: ApiClient,
  { email }: SampleUser,
): Promise<SignedIn | null> {
  try {
    return await anonymousClient.postJson('/auth/login', { email, password: SAMPLE_PASSWORD });
  } catch (error) {
    if (error instanceof ApiError && error.statusCode < 500) return null;
    throw error;
  }
}

/** Omits users who have changed their password or been deactivated. */
export async function openSessions(anonymousClient: ApiClient): Promise<UserSession[]> {
  const sessions = await Promise.all(
    SAMPLE_USERS.map(async (user) => {
      const account = await signInUser(anonymousClient, user);
      if (!account?.team) return null;
      const client = anonymousClient.withToken(account.token);
      return { user, userId: account.user.id, client, snapshot: await client.pullSnapshot() };
    }),
  );
  return sessions.filter((session) => session !== null);
}

/** Idempotent: skips the accounts and memberships that an interrupted run created. */
export async function registerTeam(
  anonymousClient: ApiClient,
  { timeZone, waitForMail }: RegistrationOptions,
): Promise<void> {
  async function signUpUser({ name, email }: SampleUser): Promise<SignedIn> {
    const credentials = { email, password: SAMPLE_PASSWORD };
    const [mailText] = await Promise.all([
      waitForMail(),
      anonymousClient.postJson('/auth/signup', { ...credentials, name }),
    ]);
    const code = /\b\d{6}\b/.exec(mailText)?.[0];
    return anonymousClient.postJson('/auth/verify', { ...credentials, code });
  }

  const userIds = new Map<SampleUser, string>();
  let adminClient = anonymousClient;
  for (const user of SAMPLE_USERS) {
    const account = (await signInUser(anonymousClient, user)) ?? (await signUpUser(user));
    const client = anonymousClient.withToken(account.token);
    userIds.set(user, account.user.id);
    if (user === ADMIN) adminClient = client;
    if (account.team) continue;

    if (user.manager) {
      const invite = await adminClient.postJson<Invite>('/invites', {
        role: user.role,
        managerId: userIds.get(user.manager),
      });
      await client.postJson('/invites/redeem', { code: invite.code });
    } else {
      await client.postJson('/teams', { name: 'Sinar Pagi Trading', timeZone, currency: 'USD' });
    }
  }
}
