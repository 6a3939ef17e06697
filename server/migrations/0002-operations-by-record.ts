import { sql, type Kysely } from 'kysely';

// Serves `isDeletedWithoutRow`. The first migration explains why secondary indexes are partial.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create index on operations (team_id, user_id, record_id) where record_id is not null`.execute(
    db,
  );
}
