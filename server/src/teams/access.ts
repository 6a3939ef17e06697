import { visibleMemberIds } from '../../../src/domain/access';
import { Problem } from '../../../src/domain/problems';
import type { TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';
import { readReportingLines, readRoster, type ZonedMember } from './roster';

type MembersById = Map<string, ZonedMember>;

function filterVisibleMembers(members: readonly ZonedMember[], viewerId: string): MembersById {
  const viewer = members.find(({ id }) => id === viewerId);
  if (!viewer) return new Map();
  const visibleIds = visibleMemberIds(viewer, members);
  const visibleMembers = members.filter(({ id }) => visibleIds.has(id));
  return new Map(visibleMembers.map((member) => [member.id, member]));
}

/**
 * The members whose records `viewer` may access during one request: the viewer and everyone below,
 * deactivated members included.
 */
export class AccessScope {
  private allMembers?: MembersById;
  private firstLookup?: { userId: string; members: MembersById };

  constructor(
    private readonly db: Database,
    private readonly viewer: TeamCaller,
  ) {}

  async listMembers(): Promise<ZonedMember[]> {
    return [...(await this.loadAllMembers()).values()];
  }

  async listSubordinates(): Promise<ZonedMember[]> {
    return (await this.listMembers()).filter(({ id }) => id !== this.viewer.userId);
  }

  async listSubordinateIds(): Promise<string[]> {
    return (await this.listSubordinates()).map(({ id }) => id);
  }

  /** Returns the ids that a request's optional `userId` filter selects, or throws `not_found`. */
  async resolveUserFilter(userId: string | undefined): Promise<string[]> {
    if (userId === undefined) return [...(await this.loadAllMembers()).keys()];
    await this.require({ userId }, 'userId');
    return [userId];
  }

  /** Reads only the reporting line of the first `userId`. A request for several reads the roster once. */
  async findMember(userId: string): Promise<ZonedMember | undefined> {
    this.firstLookup ??= { userId, members: await this.loadReportingLine(userId) };
    if (userId === this.firstLookup.userId) return this.firstLookup.members.get(userId);
    return (await this.loadAllMembers()).get(userId);
  }

  async hasMember(userId: string): Promise<boolean> {
    return userId === this.viewer.userId || (await this.findMember(userId)) !== undefined;
  }

  /** Returns `record`. Throws the same `not_found` for `field` if it is missing or inaccessible. */
  async require<T extends { userId: string }>(record: T | null, field: string): Promise<T> {
    if (record && (await this.hasMember(record.userId))) return record;
    throw new Problem('not_found', { field });
  }

  private async loadAllMembers(): Promise<MembersById> {
    const { teamId, userId: viewerId } = this.viewer;
    this.allMembers ??= filterVisibleMembers(await readRoster(this.db, teamId), viewerId);
    return this.allMembers;
  }

  private async loadReportingLine(userId: string): Promise<MembersById> {
    const { teamId, userId: viewerId } = this.viewer;
    const members = await readReportingLines(this.db, teamId, [viewerId, userId]);
    return filterVisibleMembers(members, viewerId);
  }
}
