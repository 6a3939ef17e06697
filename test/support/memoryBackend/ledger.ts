import { randomUUID } from 'node:crypto';
import { addDays, dayOf, type Instant } from '../../../src/domain/days';
import {
  COLLECTIONS,
  PULL_PAGE_RECORDS,
  type Changes,
  type Collection,
  type PullQuery,
  type Records,
} from '../../../src/domain/feed';
import { LOCAL_HISTORY_DAYS } from '../../../src/domain/limits';
import { Problem } from '../../../src/domain/problems';
import { zoneOf, type Member } from '../../../src/domain/teams';
import type { Ping } from '../../../src/domain/trail';

interface Row {
  collection: Collection;
  record: Records[Collection];
  version: number;
  removed: boolean;
}

/** One team's records, in the order of their last change. */
export class Ledger {
  /** The operations that succeeded, as `<user>/<operation>`. */
  readonly done = new Set<string>();
  /** By attendance id, then by time. */
  readonly pings = new Map<string, Map<Instant, Ping>>();
  readonly photos = new Map<string, { userId: string; jpeg?: Uint8Array }>();
  /** When each field was last set, as `<record>/<field>`. */
  readonly editedAt = new Map<string, Instant>();
  private readonly rows = new Map<string, Row>();
  private readonly tags = [randomUUID()];

  get team() {
    return this.all('teams')[0]!;
  }

  get mark() {
    return this.markAt(this.tags.length - 1);
  }

  get<C extends Collection>(collection: C, id: string, { removed = false } = {}) {
    const row = this.rows.get(`${collection}/${id}`);
    return row?.removed === removed ? (row.record as Records[C]) : null;
  }

  /** The records that have every field of `like`. */
  all<C extends Collection>(collection: C, like: Partial<Records[C]> = {}) {
    const fields = Object.keys(like) as (keyof Records[C])[];
    return [...this.rows.values()]
      .filter((row) => row.collection === collection && !row.removed)
      .map(({ record }) => record as Records[C])
      .filter((record) => fields.every((field) => record[field] === like[field]));
  }

  find<C extends Collection>(collection: C, like: Partial<Records[C]>): Records[C] | null {
    return this.all(collection, like)[0] ?? null;
  }

  put<C extends Collection>(collection: C, record: Records[C], { removed = false } = {}) {
    const key = `${collection}/${record.id}`;
    const version = this.tags.push(randomUUID()) - 1;
    this.rows.delete(key);
    this.rows.set(key, { collection, record, version, removed });
    return record;
  }

  /** The version that a mark or a cursor names. */
  versionOf(mark: string | undefined) {
    if (!mark) return 0;
    const version = parseInt(mark, 10);
    if (mark !== this.markAt(version)) throw new Problem('history_changed');
    return version;
  }

  page(reader: Member, { since, mark, limit = PULL_PAGE_RECORDS }: PullQuery, now: Instant) {
    this.versionOf(mark);
    const from = this.versionOf(since);
    const firstDay = addDays(dayOf(now, zoneOf(reader, this.team)), -LOCAL_HISTORY_DAYS);
    const due = [...this.rows.values()].filter(
      ({ record, version }) =>
        version > from &&
        (!('userId' in record) || record.userId === reader.id) &&
        (!('date' in record) || record.date >= firstDay),
    );
    const rows = due.slice(0, limit);
    const changes = COLLECTIONS.map((name) => [
      name,
      rows
        .filter(({ collection }) => collection === name)
        .map(({ record, removed }) => (removed ? { id: record.id, deleted: true } : record)),
    ]);
    const hasMore = due.length > limit;
    return {
      changes: Object.fromEntries(changes) as Changes,
      cursor: hasMore ? this.markAt(rows.at(-1)!.version) : this.mark,
      mark: this.mark,
      hasMore,
    };
  }

  private markAt(version: number) {
    return `${version}.${this.tags[version]}`;
  }
}
