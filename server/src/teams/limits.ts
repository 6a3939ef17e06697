import { LIMITS } from '../../../src/domain/limits';
import { Problem } from '../../../src/domain/problems';
import type { Ledger } from '../ledger/ledger';

/** Throws `team_full` if a team cannot have `recordCount` records of `field`. */
export function assertTeamLimit(
  field: 'members' | 'customers' | 'products' | 'categories',
  recordCount: number,
): void {
  if (recordCount > LIMITS[field]) throw new Problem('team_full', { field, limit: LIMITS[field] });
}

/** Throws `team_full` if the team, with its unsaved changes, cannot have another record of `field`. */
export function requireRoom(ledger: Ledger, field: 'customers' | 'products'): void {
  assertTeamLimit(field, ledger.head[field] + ledger[field].growth() + 1);
}
