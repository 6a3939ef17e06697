import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../services/platform';
import { sqlConnection } from '../common/sqlConnection';

export async function openDatabase(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(`${name}.db`);
  // FULL, so that a saved order also outlives a battery that dies the moment after.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return sqlConnection((work) => work(database));
}
