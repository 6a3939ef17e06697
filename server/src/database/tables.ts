import type { Generated, Kysely } from 'kysely';
import type { Day, Instant } from '../../../src/domain/days';
import type { Collection, Records } from '../../../src/domain/feed';
import type { FlagEntry } from '../../../src/domain/flagReview';
import type { Flag } from '../../../src/domain/flags';
import type { Point } from '../../../src/domain/geo';
import type { BatchEntry, OrderBatch } from '../../../src/domain/orderBatches';
import type { ImportColumns, ImportKind, ImportRun } from '../../../src/domain/imports';
import type { Invite } from '../../../src/domain/teams';
import type { Ping } from '../../../src/domain/trail';
import type { Visit } from '../../../src/domain/visits';

/** A removed record stays as a tombstone, so that the feed can tell the phones. */
type Removable = { deleted: boolean };

/** A deleted category or grade has the id of the one that took its customers, if any did. */
type RemovableLabel = Removable & { replacementId?: string | null };

/** When each field was last set, by the editor's own account. */
export type EditTimes = Record<string, Instant>;

/** A customer's name, address and pin in the first imported row that matched it. */
export interface ImportState extends Pick<
  Records['customers'],
  'name' | 'address' | 'lat' | 'lng'
> {
  /** The latest pin in a file that differed from the stored pin, whether or not it replaced it. */
  lastPin: Point | null;
}

export type LineTable = 'orderLines' | 'expenseLines' | 'stockLines';

/** The fields of a submitted visit that are copied to its lines. All are null before submission. */
export interface LineVisitColumns {
  visitUserId: string | null;
  visitCustomerId: string | null;
  visitDate: Visit['date'] | null;
  visitCheckInAt: Instant | null;
}
type LineRows = {
  [T in LineTable]: Visit[T][number] & LineVisitColumns & { visitId: string; seq: number };
};

/** The rows of the tables that a team's ledger writes. */
export interface Rows extends LineRows {
  teams: Records['teams'];
  members: Records['members'];
  categories: Records['categories'] & RemovableLabel;
  grades: Records['grades'] & RemovableLabel;
  products: Records['products'] & { skuKey: string | null; editTimes: EditTimes };
  customers: Records['customers'] &
    Removable & {
      codeKey: string | null;
      editTimes: EditTimes;
      /** Oldest first. */
      earlierPins: (Point & { until: Instant })[];
      /** Made from the name and pin that a visit carried; its own record has not arrived yet. */
      fromVisit: boolean;
      importState?: ImportState | null;
    };
  attendance: Records['attendance'];
  visits: Omit<Visit, LineTable> &
    Removable & {
      orderLineCount: number;
      /** The characters that its lines and order corrections take as JSON; 0 when it has none. */
      linesLength: number;
    };
  reports: Records['reports'];
  plans: Records['plans'] & Removable & { editedAt: Instant };
  targets: Records['targets'] & { editedAt: Instant };
  guidance: Records['guidance'] & {
    updatedAt: Instant;
    /** The ids of the managers who have yet to open this reply. Empty for a manager's comment. */
    unreadBy: string[];
  };
  pinMoves: Records['pinMoves'];
  /** `updateFlagIndex` inserts and deletes these rows. Handlers only set their review columns. */
  flags: FlagEntry & {
    customerId: string | null;
    kind: Flag['kind'];
    reviewedBy: string | null;
    reviewedAt: Instant | null;
  };
  orderBatches: OrderBatch;
  orderBatchEntries: BatchEntry & { batchId: string };
  pings: Ping & { userId: string; date: Day };
  photos: { id: string; userId: string; isUploaded: boolean };
  operations: {
    userId: string;
    id: string;
    collection: Collection | 'flags';
    recordId: string;
    receivedAt: Instant;
  };
  marks: { version: number; tag: string };
  /** The version of the latest change to each member's own records. */
  memberHeads: { userId: string; ownVersion: number };
}

/** The row that every write of a team locks first. */
export interface TeamHead {
  version: number;
  tag: string;
  /** The version of the latest change that every member receives. */
  sharedVersion: number;
  customers: number;
  products: number;
}

type LedgerTables = {
  [T in keyof Rows]: Rows[T] & { teamId: string } & (T extends Collection
      ? { version: number }
      : unknown);
};

export interface Tables extends Omit<LedgerTables, 'teams'> {
  teams: Rows['teams'] & { version: number };
  teamHeads: { teamId: string } & { [K in keyof TeamHead]: Generated<TeamHead[K]> };
  databaseIdentity: { value: string };
  invites: Invite;
  importRuns: ImportRun & {
    teamId: string;
    id: string;
    kind: ImportKind;
    columns: ImportColumns;
    /** The uploaded file, kept only if it has problem rows to download. */
    file: Uint8Array | null;
    updatedAt: Instant;
  };
  accounts: {
    id: string;
    email: string;
    name: string;
    passwordHash: string;
    teamId: string | null;
    lastSyncedAt: Instant | null;
    createdAt: Instant;
  };
  tokens: {
    hash: string;
    accountId: string;
    usedAt: Instant;
    lastSyncedAt: Instant | null;
    /** Whether the token's device has yet to sync after a restore. */
    isReplayPending: Generated<boolean>;
  };
  mailedCodes: {
    email: string;
    purpose: 'signup' | 'reset';
    hash: string;
    name: string;
    tries: number;
    expiresAt: Instant;
  };
  throttles: { action: string; subject: string; tries: number; expiresAt: Instant };
}

export type Database = Kysely<Tables>;
