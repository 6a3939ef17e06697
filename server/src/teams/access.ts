import { visibleMemberIds } from '../../../src/domain/access';
import { Problem } from '../../../src/domain/problems';
import type { Member } from '../../../src/domain/teams';
import type { TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';

export type Roster = Pick<Member, 'id' | 'role' | 'managerId' | 'active'>[];

export function readRoster(db: Database, teamId: string): Promise<Roster> {
  return db
    .selectFrom('members')
    .select(['id', 'role', 'managerId', 'active'])
    .where('teamId', '=', teamId)
    .execute();
}

/** The access rule for one caller, during one request. The roster is read only when it is needed. */
export class Sight {
  private visible?: Set<string>;

  constructor(
    private readonly db: Database,
    private readonly viewer: TeamCaller,
  ) {}

  async memberIds(): Promise<Set<string>> {
    if (!this.visible) {
      const roster = await readRoster(this.db, this.viewer.teamId);
      const viewer = roster.find(({ id }) => id === this.viewer.userId);
      this.visible = viewer ? visibleMemberIds(viewer, roster) : new Set();
    }
    return this.visible;
  }

  /** Returns the ids of everyone below the viewer, deactivated members included. */
  async listSubordinateIds(): Promise<string[]> {
    return [...(await this.memberIds())].filter((id) => id !== this.viewer.userId);
  }

  /** The record, if it is the viewer's or of someone below. Any other is refused like one that does not exist. */
  async require<T extends { userId: string }>(record: T | null, field: string): Promise<T> {
    if (record?.userId === this.viewer.userId) return record;
    if (record && (await this.memberIds()).has(record.userId)) return record;
    throw new Problem('not_found', { field });
  }
}
