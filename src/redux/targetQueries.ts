import { HOUR, SECOND } from '../domain/clock';
import { type Month } from '../domain/days';
import type { TargetList } from '../domain/targets';
import type { Snapshot } from '../services/outbox/snapshots';
import { requestSnapshot, serverReads } from './serverReads';

const targetQueries = serverReads.injectEndpoints({
  endpoints: (build) => ({
    targetSnapshot: build.query<Snapshot<TargetList>, Month>({
      // Keeps the months that a manager has opened editable during a loss of connectivity.
      keepUnusedDataFor: HOUR / SECOND,
      query: (month) => requestSnapshot((backend) => backend.listTargets(month)),
    }),
  }),
});

export const { useTargetSnapshotQuery } = targetQueries;
