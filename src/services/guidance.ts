import type { Guidance } from '../domain/guidance';
import type { Reader } from './store/database';
import { findRecords } from './store/records';

/** Newest first. */
export function readUnreadGuidance(sql: Reader): Promise<Guidance[]> {
  return findRecords(sql, 'guidance', 'WHERE read = 0 ORDER BY created_at DESC');
}
