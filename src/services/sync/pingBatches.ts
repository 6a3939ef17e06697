import { toInstant } from '../../domain/days';
import { LIMITS } from '../../domain/limits';
import { pingSchema } from '../../domain/trail';
import { enqueue } from '../outbox/enqueue';
import { readUnsent, subjectOf } from '../outbox/entries';
import type { Transaction } from '../store/database';
import { periodKey } from '../store/tables';
import type { SyncLink } from './link';

/**
 * Moves new pings into the outbox, behind their day's clock-in. They fill up the day's last unsent
 * batch, so that a day without signal is a few operations and not hundreds.
 */
export async function queuePings(tx: Transaction, link: SyncLink): Promise<void> {
  const rows = await tx.all<{ date: string; data: string }>(
    'SELECT date, data FROM pings WHERE queued = 0 ORDER BY at',
  );
  if (rows.length === 0) return;

  for (const date of new Set(rows.map((row) => row.date))) {
    const key = periodKey(link.userId, date);
    // One impossible reading would have the server refuse its whole batch.
    const pings = rows
      .filter((row) => row.date === date)
      .flatMap(({ data }) => pingSchema.safeParse(JSON.parse(data)).data ?? []);

    const last = (await readUnsent(tx, 'subject = ?', [subjectOf('pings', key)])).pop();
    if (last?.kind === 'pings') {
      const { pings: earlier } = last.record;
      const filled = [...earlier, ...pings.splice(0, LIMITS.pingsPerRecord - earlier.length)];
      // It keeps its place ahead of a report that counts it. The server may already know its old id.
      await tx.run(
        "UPDATE outbox SET id = ?, record = ?, state = 'waiting', error = NULL WHERE seq = ?",
        [link.newId(), JSON.stringify({ pings: filled }), last.seq],
      );
    }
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
}
