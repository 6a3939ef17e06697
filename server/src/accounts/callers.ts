import DataLoader from 'dataloader';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { toInstant, type Instant } from '../../../src/domain/days';
import { Problem } from '../../../src/domain/problems';
import { runPrepared } from '../database/prepared';
import type { Database } from '../database/tables';
import { buildColumnValue } from '../ledger/columnJson';
import type { ServerDependencies } from '../dependencies';
import { hashToken, noteTokenUse, getTokenExpiryCutoff } from './tokens';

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
     * With `own check` the route authenticates the request itself.
     */
    access?: 'anyone' | 'account' | 'own check';
  }
  interface FastifyRequest {
    caller: Caller;
    /** When the request arrived. */
    now: Instant;
  }
}

/** What a route reads in the same statement as the token. */
interface LookupExtension {
  /** The definitions of the route's own columns of `input`, such as `version bigint`. */
  inputs: readonly string[];
  columns: string;
  joins: string;
}

/** Returns the owner of the request's token, or throws `unauthorized`. */
export type Authenticate<Extra = unknown> = (
  request: FastifyRequest,
  inputs?: Record<string, unknown>,
) => Promise<Caller & Extra>;

function buildLookupQuery(extension?: LookupExtension): string {
  const inputs = ['index integer', 'hash text', ...(extension?.inputs ?? [])];
  // `offset 0` makes the planner look up each token by index.
  return `select input.index, found.* from json_to_recordset($1) as input (${inputs})
    cross join lateral (
      select tokens.hash as token_hash, ${buildColumnValue('tokens', 'usedAt')} as used_at,
        accounts.id as user_id, accounts.team_id ${extension ? `, ${extension.columns}` : ''}
      from tokens
      join accounts on accounts.id = tokens.account_id
      left join members on members.team_id = accounts.team_id and members.id = accounts.id
      ${extension?.joins ?? ''}
      where tokens.hash = input.hash and members.active is not false offset 0) as found`;
}

/**
 * Requests that arrive in one turn of the event loop share a statement. Nothing is cached, and the
 * statement starts after they arrived, so a revoked token is refused at once.
 */
export function createAuthenticator<Extra = unknown>(
  db: Database,
  extension?: LookupExtension,
): Authenticate<Extra> {
  type Row = Caller & Extra & { index: number; usedAt: Instant };
  const query = buildLookupQuery(extension);

  async function runBatch(batch: readonly object[]): Promise<(Row | undefined)[]> {
    const inputs = JSON.stringify(batch.map((input, index) => ({ index, ...input })));
    const rows = await runPrepared<Row>(db, query, [inputs]);
    const rowsByIndex = new Map(rows.map((row) => [row.index, row]));
    return batch.map((_, index) => rowsByIndex.get(index));
  }
  const loader = new DataLoader(runBatch, { cache: false, batchScheduleFn: setImmediate });

  return async ({ headers, now }, inputs) => {
    const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
    if (!token) throw new Problem('unauthorized');
    const found = await loader.load({ hash: hashToken(token), ...inputs });
    if (!found || found.usedAt < getTokenExpiryCutoff(now)) throw new Problem('unauthorized');
    await noteTokenUse(db, { hash: found.tokenHash, usedAt: found.usedAt }, now);
    return found;
  };
}

export function inTeam({ userId, teamId }: Caller): TeamCaller {
  if (teamId === null) throw new Problem('no_team');
  return { userId, teamId };
}

/** Makes every route of `app` ask for a member's token, before its body is read, unless it says otherwise. */
export function requireTokens(app: FastifyInstance, { db, clock }: ServerDependencies): void {
  const authenticate = createAuthenticator(db);
  app.decorateRequest('caller');
  app.decorateRequest('now', '');
  app.addHook('onRequest', async (request) => {
    request.now = toInstant(clock.now());
    const { access } = request.routeOptions.config;
    if (access === 'anyone' || access === 'own check') return;
    request.caller = await authenticate(request);
    if (access !== 'account') inTeam(request.caller);
  });
}
