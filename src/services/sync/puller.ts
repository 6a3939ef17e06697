import { BackendError } from '../../api/backendError';
import { PULL_PAGE_RECORDS, type PullPage } from '../../domain/feed';
import { readUnsent } from '../outbox/entries';
import type { Transaction } from '../store/database';
import { hasCompletedFirstPull, readEpoch, readNote, writeNote } from '../store/notes';
import { dropOverlays } from '../store/overlays';
import { getServerCopy, storeChanges, sweepEarlierEpochs } from '../store/serverCopies';
import { periodKey } from '../store/tables';
import { storeClockLag } from './clockLag';
import type { SyncLink } from './link';

const SMALLEST_PAGE = 25;
/** Enough for an action that reads and then writes, and for the screen's queries after it. */
const YIELDS_BETWEEN_PAGES = 3;

/** Reads the feed to its end. Each page and its cursor are stored together, so a cut pull resumes. */
export class Puller {
  private pageSize = PULL_PAGE_RECORDS;

  constructor(private readonly link: SyncLink) {}

  /** Answers with the server's clock. */
  async pullAll(onPage: (records: number) => void): Promise<number> {
    const { db } = this.link;
    let [since, mark] = await db.read(async (sql) => [
      await readNote(sql, 'cursor'),
      await readNote(sql, 'mark'),
    ]);
    let storing: Promise<void> = Promise.resolve();
    for (;;) {
      // The next page travels while the last one is stored.
      const [fetched, stored] = await Promise.allSettled([this.fetchPage(since, mark), storing]);
      if (stored.status === 'rejected') throw stored.reason;
      if (fetched.status === 'rejected') throw fetched.reason;

      const page = fetched.value;
      const moved = page.cursor !== since || page.mark !== mark;
      storing = db
        .write((tx) => this.storePage(tx, page, moved))
        .then(() =>
          onPage(Object.values(page.changes).reduce((sum, { length }) => sum + length, 0)),
        );
      if (!page.hasMore) return storing.then(() => Date.parse(page.now));
      storing = storing.then(() => this.yieldDatabase());
      ({ cursor: since, mark } = page);
    }
  }

  /** Goes to the back of the queue repeatedly, so that each step of an action does not wait for a page. */
  private async yieldDatabase(): Promise<void> {
    for (let count = 0; count < YIELDS_BETWEEN_PAGES; count++)
      await this.link.db.read((sql) => sql.all('SELECT 1'));
  }

  private async fetchPage(since?: string, mark?: string): Promise<PullPage> {
    try {
      const page = await this.link.backend.pull({ since, mark, limit: this.pageSize });
      this.pageSize = Math.min(PULL_PAGE_RECORDS, Math.ceil(this.pageSize * 1.25));
      return page;
    } catch (error) {
      if (error instanceof BackendError && error.failure === 'timed_out')
        this.pageSize = Math.max(SMALLEST_PAGE, Math.ceil(this.pageSize / 2));
      throw error;
    }
  }

  /** `hasAdvanced` is false if the cursor and the mark are unchanged, so an empty poll does not write. */
  private async storePage(tx: Transaction, page: PullPage, hasAdvanced: boolean): Promise<void> {
    if (hasAdvanced) {
      await storeChanges(tx, page.changes);
      await writeNote(tx, 'cursor', page.cursor);
      await writeNote(tx, 'mark', page.mark);
    }
    await storeClockLag(tx, this.link.clock.now(), Date.parse(page.now));
    if (page.hasMore) return;

    // Pushes and pulls never overlap, so the last page includes the effect of every sent operation.
    await dropOverlays(tx, "state = 'sent'");
    for (const travel of page.travel) await this.storeTravel(tx, travel);
    if (!(await hasCompletedFirstPull(tx))) await writeNote(tx, 'filled', 'yes');
    await this.sweepAfterRestore(tx);
  }

  /** What the server lost stays on show until this phone has given its own part back. */
  private async sweepAfterRestore(tx: Transaction): Promise<void> {
    const epoch = await readEpoch(tx);
    if (epoch <= Number((await readNote(tx, 'sweptEpoch')) ?? 0)) return;
    if ((await readUnsent(tx, 'replay = 1')).length > 0) return;
    await sweepEarlierEpochs(tx, epoch);
    await writeNote(tx, 'sweptEpoch', String(epoch));
  }

  private async storeTravel(tx: Transaction, travel: PullPage['travel'][number]): Promise<void> {
    const day = await getServerCopy(tx, 'attendance', periodKey(this.link.userId, travel.date));
    if (
      !day ||
      (day.distanceKm === travel.distanceKm && day.trackingStopped === travel.trackingStopped)
    )
      return;
    await storeChanges(tx, { attendance: [{ ...day, ...travel }] });
  }
}
