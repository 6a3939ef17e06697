import type { Backend, Connection } from '../api/backend';
import type { Clock } from '../domain/clock';
import { dayOf, toInstant, type Day, type Instant } from '../domain/days';
import type { Membership } from '../domain/teams';
import { readIdentity, type Identity } from './identity';
import { enqueue, type Outgoing } from './outbox/enqueue';
import { enqueueBatch, type BatchOperation } from './outbox/enqueueBatch';
import type { Device, PhotoFolder } from './platform';
import type { LocalDatabase, Transaction } from './store/database';
import { QueryCache } from './store/queryCache';
import { storeChanges } from './store/serverCopies';
import { queuePings } from './sync/pingBatches';
import { Syncer } from './sync/syncer';

/** What an action works with, inside its transaction. */
export interface Action extends Identity {
  tx: Transaction;
  now: Instant;
  /** The date in the member's zone. */
  today: Day;
  /** Puts an operation in the outbox. */
  send(outgoing: Outgoing): Promise<void>;
  /** Puts many operations in the outbox at once; see `enqueueBatch`. */
  sendBatch(batch: readonly BatchOperation[]): Promise<void>;
}

/** Everything that one user has on this device for one server: records, outbox, photos, and their sync. */
export class Book {
  readonly clock: Clock;
  readonly queryCache: QueryCache;
  readonly sync: Syncer;
  readonly newPhotoIds = new Set<string>();
  backend: Backend;

  constructor(
    private readonly device: Device,
    readonly userId: string,
    readonly db: LocalDatabase,
    readonly photos: PhotoFolder,
    private connection: Connection,
  ) {
    this.clock = device.clock;
    this.backend = device.connect(connection);
    this.queryCache = new QueryCache(db);
    this.sync = new Syncer(this);
  }

  newId(): string {
    return this.device.newId();
  }

  /** Runs something that the user did as one transaction, and starts a sync if it sent anything. */
  async act<T>(work: (action: Action) => Promise<T>): Promise<T> {
    let hasEnqueued = false;
    const result = await this.db.write(async (tx) => {
      const identity = await readIdentity(tx, this.userId);
      const now = toInstant(this.clock.now());
      const send = async (outgoing: Outgoing): Promise<void> => {
        hasEnqueued = true;
        // The server counts a report's distance from the pings that reach it first.
        await queuePings(tx, this);
        await enqueue(tx, outgoing, { id: this.newId(), now });
      };
      const sendBatch = async (batch: readonly BatchOperation[]): Promise<void> => {
        if (batch.length === 0) return;
        hasEnqueued = true;
        await enqueueBatch(tx, batch, { createId: () => this.newId(), now });
      };
      return work({ ...identity, tx, now, today: dayOf(now, identity.zone), send, sendBatch });
    });
    if (hasEnqueued) void this.sync.run();
    return result;
  }

  /** Stores the user and their team from an answer of the server, ahead of the next pull. */
  remember({ user, team }: Membership): Promise<void> {
    return this.db.write((tx) => storeChanges(tx, { members: [user], teams: [team] }));
  }

  /** Takes up the token of a new sign-in. */
  connectAs(connection: Connection): void {
    if (connection.token === this.connection.token) return;
    this.connection = connection;
    this.backend = this.device.connect(connection);
    this.sync.reset();
  }
}
