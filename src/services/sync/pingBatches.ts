import { toInstant } from '../../domain/days';
import { LIMITS } from '../../domain/limits';
import type { Ping } from '../../domain/trail';
import { enqueue } from '../outbox/enqueue';
import { readUnsent, subjectOf } from '../outbox/entries';
import { discardOperations } from '../outbox/failures';
import { periodKey } from '../store/tables';
import type { SyncLink } from './link';

/**
 * Moves new pings into the outbox, behind their day's clock-in. They join the day's last unsent
 * batch, so that a day without signal is a few operations and not hundreds.
 */
export function queuePings(link: SyncLink): Promise<void> {
  return link.db.write(async (tx) => {
    const rows = await tx.all<{ date: string; data: string }>(
      'SELECT date, data FROM pings WHERE queued = 0 ORDER BY at',
    );
    if (rows.length === 0) return;

    for (const date of new Set(rows.map((row) => row.date))) {
      const key = periodKey(link.userId, date);
      const lastBatch = (await readUnsent(tx, 'subject = ?', [subjectOf('pings', key)])).slice(-1);
      await discardOperations(tx, lastBatch);
      const pings = [
        ...lastBatch.flatMap((entry) => (entry.kind === 'pings' ? entry.record.pings : [])),
        ...rows.filter((row) => row.date === date).map(({ data }) => JSON.parse(data) as Ping),
      ];
      while (pings.length > 0) {
        await enqueue(
          tx,
          {
            kind: 'pings',
            key,
            record: { pings: pings.splice(0, LIMITS.pingsPerRecord) },
            needs: [subjectOf('attendance', key)],
          },
          { id: link.newId(), now: toInstant(link.clock.now()) },
        );
      }
    }
    await tx.run('UPDATE pings SET queued = 1 WHERE queued = 0');
  });
}
