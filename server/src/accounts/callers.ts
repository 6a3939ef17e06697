import type { FastifyInstance, FastifyRequest } from 'fastify';
import { toInstant, type Instant } from '../../../src/domain/days';
import { Problem } from '../../../src/domain/problems';
import { runPrepared } from '../database/prepared';
import type { Database } from '../database/tables';
import type { Parts } from '../parts';
import { hashToken, noteTokenUse, oldestLivingUse } from './tokens';

interface Caller {
  userId: string;
  teamId: string | null;
  tokenHash: string;
}

/** A caller who belongs to a team. Their role is read where it is needed, so that it is current. */
export interface TeamCaller {
  userId: string;
  teamId: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * Who may call, if not just the members of a team: anyone, or any account.
     * With `own check` the route calls `identify` itself.
     */
    access?: 'anyone' | 'account' | 'own check';
  }
  interface FastifyRequest {
    caller: Caller;
    /** When the request arrived. */
    now: Instant;
  }
}

/** What a route wants to read in the same statement as the token. Its values start at `$2`. */
interface ReadAlong {
  columns: string;
  joins: string;
  values: unknown[];
}

/** Finds whose token the request carries. */
export async function identify<Along = unknown>(
  db: Database,
  { headers, now }: FastifyRequest,
  along?: ReadAlong,
): Promise<Caller & Along> {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Problem('unauthorized');

  const [found] = await runPrepared<Caller & Along & { usedAt: Instant }>(
    db,
    `select tokens.hash as token_hash, tokens.used_at, accounts.id as user_id, accounts.team_id
       ${along ? `, ${along.columns}` : ''}
     from tokens
     join accounts on accounts.id = tokens.account_id
     left join members on members.team_id = accounts.team_id and members.id = accounts.id
     ${along?.joins ?? ''}
     where tokens.hash = $1 and members.active is not false`,
    [hashToken(token), ...(along?.values ?? [])],
  );
  if (!found || found.usedAt < oldestLivingUse(now)) throw new Problem('unauthorized');
  await noteTokenUse(db, { hash: found.tokenHash, usedAt: found.usedAt }, now);
  return found;
}

export function inTeam({ userId, teamId }: Caller): TeamCaller {
  if (teamId === null) throw new Problem('no_team');
  return { userId, teamId };
}

/** Makes every route of `app` ask for a member's token, before its body is read, unless it says otherwise. */
export function requireTokens(app: FastifyInstance, { db, clock }: Parts): void {
  app.decorateRequest('caller');
  app.decorateRequest('now', '');
  app.addHook('onRequest', async (request) => {
    request.now = toInstant(clock.now());
    const { access } = request.routeOptions.config;
    if (access === 'anyone' || access === 'own check') return;
    request.caller = await identify(db, request);
    if (access !== 'account') inTeam(request.caller);
  });
}
