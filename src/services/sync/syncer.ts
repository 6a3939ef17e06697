import { BackendError } from '../../api/backendError';
import { DAY, SECOND } from '../../domain/clock';
import { backoffMs, BackoffList } from './backoff';
import type { SyncLink } from './link';
import { uploadPhotos } from './photoUploads';
import { queuePings } from './pingBatches';
import { Puller } from './puller';
import { Pusher } from './pusher';
import { deleteExpiredData, prepareReplay } from './retention';
import { coalesceRuns } from './coalesceRuns';

export interface SyncStatus {
  running: boolean;
  /** Why the last round stopped short: no way to the server, trouble there, trouble on this device, or an ended token. */
  obstacle: 'offline' | 'server' | 'device' | 'signed_out' | null;
  /** When a round last finished since the app opened. */
  syncedAt: number | null;
  /** Records that the running round has pulled. */
  pulled: number;
  /** Operations that the server has taken since the app opened. */
  accepted: number;
}

export const NOT_SYNCED_YET: SyncStatus = {
  running: false,
  obstacle: null,
  syncedAt: null,
  pulled: 0,
  accepted: 0,
};

const POLL_MS = 20 * SECOND;

/** Keeps one user's local database and the server in step. None of its calls reject: see `status`. */
export class Syncer {
  status = NOT_SYNCED_YET;

  private readonly listeners = new Set<(status: SyncStatus) => void>();
  private readonly backoffList: BackoffList;
  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private readonly syncRecords = coalesceRuns(() => this.round());
  private readonly syncPhotos = coalesceRuns(() => this.photoRound());
  private failures = 0;
  private tidiedAt = -Infinity;
  private polling = false;
  private cancelPoll?: () => void;

  constructor(private readonly link: SyncLink) {
    this.backoffList = new BackoffList(link.clock);
    this.pusher = new Pusher(link, this.backoffList);
    this.puller = new Puller(link);
  }

  /** Pushes, pulls, then uploads photos. Photos take turns of their own, so they never hold records up. */
  async run(): Promise<void> {
    await this.syncRecords();
    if (this.status.obstacle === null) await this.syncPhotos();
  }

  /** Like `run`, but the user asked, so what was set aside goes too. */
  runAll(): Promise<void> {
    this.backoffList.clear();
    return this.run();
  }

  /** Syncs now and every 20 s, sooner after a failure, until the returned function is called. */
  keepRunning(): () => void {
    this.polling = true;
    void this.run();
    return () => {
      this.polling = false;
      this.cancelPoll?.();
    };
  }

  /** Forgets what stood in the way of the token before this one. */
  reset(): void {
    this.backoffList.clear();
    this.report({ obstacle: null });
    if (this.polling) void this.run();
  }

  onStatus(listener: (status: SyncStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async round(): Promise<void> {
    this.cancelPoll?.();
    this.report({ running: true, pulled: 0 });
    const obstacle = await this.attempt(() => this.syncOrReplay());
    this.failures = obstacle ? this.failures + 1 : 0;
    this.report({
      running: false,
      obstacle,
      ...(!obstacle && { syncedAt: this.link.clock.now() }),
    });
    if (this.polling && obstacle !== 'signed_out') {
      this.cancelPoll = this.link.clock.after(
        obstacle ? backoffMs(this.failures, POLL_MS) : POLL_MS,
        () => void this.run(),
      );
    }
  }

  private async photoRound(): Promise<void> {
    const obstacle = await this.attempt(() => uploadPhotos(this.link, this.backoffList));
    if (obstacle) this.report({ obstacle });
  }

  private async syncOrReplay(): Promise<void> {
    try {
      await this.pushAndPull();
    } catch (error) {
      if (!(error instanceof BackendError) || error.body?.code !== 'history_changed') throw error;
      await this.link.db.write(prepareReplay);
      await this.pushAndPull();
    }
  }

  private async pushAndPull(): Promise<void> {
    try {
      await this.link.db.write((tx) => queuePings(tx, this.link));
    } finally {
      // On a full disk the pings cannot be queued, but the outbox can still be pushed.
      await this.pusher.pushAll((accepted) => {
        if (accepted > 0) this.report({ accepted: this.status.accepted + accepted });
      });
    }
    const serverNow = await this.puller.pullAll((records) => {
      if (records > 0) this.report({ pulled: this.status.pulled + records });
    });
    if (serverNow - this.tidiedAt > DAY) {
      this.tidiedAt = serverNow;
      await deleteExpiredData(this.link, serverNow);
    }
  }

  private async attempt(work: () => Promise<void>): Promise<SyncStatus['obstacle']> {
    const { backend } = this.link;
    try {
      await work();
      return null;
    } catch (error) {
      if (!(error instanceof BackendError)) {
        console.warn('Sync stopped on this device', error);
        return 'device';
      }
      // The end of an old token says nothing about the one that has replaced it meanwhile.
      if (error.failure === 'signed_out')
        return backend === this.link.backend ? 'signed_out' : 'offline';
      return error.body ? 'server' : 'offline';
    }
  }

  private report(change: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...change };
    this.listeners.forEach((listener) => listener(this.status));
  }
}
