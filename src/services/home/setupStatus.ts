import type { Reader } from '../store/database';
import { hasCompletedFirstPull } from '../store/notes';

export type SetupSteps = Record<'product' | 'customer' | 'member' | 'clockIn', boolean>;

interface SetupStatus {
  /** Until the first pull completes, an empty table does not imply an empty team. */
  isFirstSyncComplete: boolean;
  /** Completion of each step; null before the first sync and after setup is complete. */
  steps: SetupSteps | null;
}

export async function readSetupStatus(sql: Reader): Promise<SetupStatus> {
  if (!(await hasCompletedFirstPull(sql))) return { isFirstSyncComplete: false, steps: null };
  const hasRows = async (table: string, minRowCount = 1): Promise<boolean> =>
    (await sql.all(`SELECT 1 FROM ${table} LIMIT ?`, [minRowCount])).length === minRowCount;
  const steps = {
    product: await hasRows('products'),
    customer: await hasRows('customers'),
    member: await hasRows('members', 2),
    clockIn: await hasRows('attendance'),
  };
  // An office-based admin may never clock in, and a sole rep may never invite anyone.
  const isSetupComplete = steps.product && steps.customer && (steps.clockIn || steps.member);
  return { isFirstSyncComplete: true, steps: isSetupComplete ? null : steps };
}
