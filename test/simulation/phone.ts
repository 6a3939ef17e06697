import { httpConnector } from '../../src/api/httpBackend';
import { SECOND } from '../../src/domain/clock';
import { dayOf, toInstant } from '../../src/domain/days';
import type { Member } from '../../src/domain/teams';
import type { Book } from '../../src/services/book';
import { readIdentity } from '../../src/services/identity';
import { loadSession, saveSession, type Session } from '../../src/services/session';
import { openBook } from '../../src/services/openBook';
import type { Reader } from '../../src/services/store/database';
import type { FakeClock } from '../support/fakeClock';
import { nodeDevice, sqlConnection, type NodeDevice } from '../support/nodeDevice';

/** One poll interval. A longer wait sets the clock instead, as if the app had been suspended. */
const MAX_TIMER_ADVANCE_MS = 20 * SECOND;

/** The app's real services and SQLite database, in a process that can be killed. */
export class SimulatedPhone {
  device: NodeDevice;
  book!: Book;
  isRunning = false;
  isOffline = false;
  isTokenRevoked = false;
  /** A photo that is stored but not yet attached to a record. Only the screen knows its id. */
  unattachedPhotoId: string | null = null;
  /** The first error that an action or a sync threw. */
  error: unknown = null;

  constructor(
    readonly name: string,
    readonly user: Member,
    readonly clock: FakeClock,
    private readonly createId: () => string,
  ) {
    this.device = nodeDevice(clock, httpConnector(clock));
  }

  /** Reads the database from outside the app's process, so a read never triggers a crash. */
  get sql(): Reader {
    const [database] = this.device.storage.databases.values();
    return sqlConnection(database);
  }

  async readToday() {
    const { zone } = await readIdentity(this.sql, this.user.id);
    return dayOf(this.clock.now(), zone);
  }

  async signIn(session: Session) {
    await saveSession(this.device.secureStorage, session);
    await openBook(this.device, session);
    this.isTokenRevoked = false;
  }

  async launchApp() {
    this.device.newId = this.createId;
    const session = await loadSession(this.device.secureStorage);
    this.book = (await openBook(this.device, session!))!;
    this.book.sync.onStatus(({ obstacle }) => {
      if (obstacle === 'device') this.error ??= new Error(`Sync threw on ${this.name}`);
    });
    this.book.sync.keepRunning();
    this.isRunning = true;
  }

  killApp() {
    this.device = this.device.restart();
    this.isRunning = false;
    this.unattachedPhotoId = null;
  }

  /** Does not await `action`: it never settles if the app is killed before it commits. */
  startAction(action: (book: Book) => Promise<unknown>) {
    action(this.book).catch((error) => (this.error ??= error));
  }

  async advanceClock(durationMs: number) {
    const timerMs = Math.min(durationMs, MAX_TIMER_ADVANCE_MS);
    this.clock.set(toInstant(this.clock.now() + durationMs - timerMs));
    await this.clock.advance(timerMs);
  }

  closeDatabase() {
    this.killApp();
    for (const database of this.device.storage.databases.values()) database.close();
  }
}
