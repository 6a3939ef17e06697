import { sql } from 'kysely';
import type { Database } from './tables';

/**
 * Turns JIT compilation off until `tx` ends. PostgreSQL overestimates the cost of correlated
 * subqueries, and then spends a second compiling a statement that runs in a tenth of that.
 */
export async function disableJit(tx: Database): Promise<void> {
  await sql`set local jit = off`.execute(tx);
}
