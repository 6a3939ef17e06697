import type { Thread, ThreadKey, UnreadReplies } from '../domain/guidance';

export interface GuidanceCalls {
  getThread(key: ThreadKey): Promise<Thread>;
  listUnreadReplies(): Promise<UnreadReplies>;
}

export function createGuidanceCalls(
  get: <T>(url: string, params?: object) => Promise<T>,
): GuidanceCalls {
  return {
    getThread: (key) => get('/guidance', key),
    listUnreadReplies: () => get('/guidance/replies'),
  };
}
