import { HOUR, SECOND } from '../domain/clock';
import { toInstant, type Month } from '../domain/days';
import type { TargetList } from '../domain/targets';
import type { Device } from '../services/platform';
import type { TargetSnapshot } from '../services/targets/reads';
import { serverReads } from './serverReads';

const targetQueries = serverReads.injectEndpoints({
  endpoints: (build) => ({
    targetSnapshot: build.query<TargetSnapshot, Month>({
      // Keeps the months that a manager has opened editable during a loss of connectivity.
      keepUnusedDataFor: HOUR / SECOND,
      async queryFn(month, { extra }, _options, baseQuery) {
        const requestedAt = toInstant((extra as Device).clock.now());
        const { data, error } = await baseQuery((backend) => backend.listTargets(month));
        return error ? { error } : { data: { ...(data as TargetList), requestedAt } };
      },
    }),
  }),
});

export const { useTargetSnapshotQuery } = targetQueries;
