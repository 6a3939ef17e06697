import { z } from 'zod';
import type { BrokenRule } from './rules';
import type { problems } from './wording/en';

export type ProblemCode = keyof typeof problems;

/** The HTTP status of each coded error. */
export const PROBLEM_STATUS: Record<ProblemCode, number> = {
  invalid: 400,
  malformed: 400,
  wrong_code: 400,
  wrong_invite: 400,
  wrong_password: 400,
  not_an_image: 400,
  import_encoding: 400,
  import_unreadable: 400,
  import_empty: 400,
  import_quotes: 400,
  import_column_missing: 400,
  import_column_ambiguous: 400,
  import_column_unknown: 400,
  unauthorized: 401,
  wrong_login: 401,
  deactivated: 403,
  no_team: 403,
  admins_only: 403,
  managers_only: 403,
  not_found: 404,
  no_such_route: 404,
  import_expired: 404,
  already_in_team: 409,
  team_full: 409,
  reporting_loop: 409,
  not_a_manager: 409,
  last_admin: 409,
  inactive_recipient: 409,
  invite_used: 409,
  currency_locked: 409,
  taken: 409,
  customer_has_visits: 409,
  label_taken: 409,
  label_in_use: 409,
  not_clocked_in: 409,
  visit_locked: 409,
  not_an_order: 409,
  no_waiting_orders: 409,
  replay_pending: 409,
  too_many_corrections: 409,
  report_locked: 409,
  plan_full: 409,
  thread_full: 409,
  history_changed: 409,
  photo_file_missing: 410,
  export_too_large: 413,
  import_too_many_rows: 413,
  import_too_many_columns: 413,
  import_too_many_cells: 413,
  import_unpacked_size: 413,
  too_large: 413,
  too_many_values: 413,
  too_many_tries: 429,
  server_error: 500,
  mail_unavailable: 503,
  unavailable: 503,
  storage_full: 507,
};

/** A refusal before it is put into words. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly values: Record<string, string | number> = {},
  ) {
    super(code);
  }
}

/** The refusal of one field's value. */
export class FieldProblem extends Problem {
  constructor(
    readonly field: string,
    readonly broken: BrokenRule,
  ) {
    super('invalid', { field });
  }
}

/** Looks a sentence up in the catalogues of `wording/`, in the reader's language. */
export type Wording = (
  key: `rules:${BrokenRule['rule']}` | `problems:${ProblemCode}`,
  values: Record<string, unknown>,
) => string;

export function ruleMessage({ rule, limit }: BrokenRule, say: Wording): string {
  return say(`rules:${rule}`, { limit });
}

export function problemMessage(problem: Problem, say: Wording): string {
  const reason = problem instanceof FieldProblem ? ruleMessage(problem.broken, say) : undefined;
  return say(`problems:${problem.code}`, { ...problem.values, reason });
}

/** The body of every error answer. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The request field that caused the error, for the codes whose `message` does not name it. */
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Every answer of the server carries this header, which tells it from a proxy's or a Wi-Fi login page's. */
export const SERVER_HEADER = 'roundbook-api';
