import type { Thread, ThreadKey, UnreadReplies } from '../domain/guidance';
import type { Snapshot } from '../services/outbox/snapshots';
import { requestSnapshot, serverReads } from './serverReads';

const guidanceQueries = serverReads.injectEndpoints({
  endpoints: (build) => ({
    getThread: build.query<Snapshot<Thread>, ThreadKey>({
      query: (key) => requestSnapshot((backend) => backend.getThread(key)),
    }),
    listUnreadReplies: build.query<Snapshot<UnreadReplies>, void>({
      query: () => requestSnapshot((backend) => backend.listUnreadReplies()),
    }),
  }),
});

export const { useGetThreadQuery, useListUnreadRepliesQuery } = guidanceQueries;
