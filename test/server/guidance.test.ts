import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../src/domain/limits';
import { at, TODAY } from '../support/samples';
import { buildArray, buildOperation, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

/** Returns a team whose `rep` has a visit, with a builder for comments on that visit. */
async function createTeamWithVisit() {
  const team = await fixture.createTeam();
  const { id: refId } = await team.rep.post('/visits', buildVisit(team.customer));
  return {
    ...team,
    threadPath: `/guidance?refType=visit&refId=${refId}`,
    buildComment: (fields = {}) => ({
      id: randomUUID(),
      refType: 'visit',
      refId,
      text: 'Ask about rice',
      ...fields,
    }),
  };
}

/** Adds a `comment` by the manager and a `reply` by the rep. */
async function createTeamWithReply() {
  const team = await createTeamWithVisit();
  const comment = await team.manager.post('/guidance', team.buildComment());
  const reply = await team.rep.post('/guidance', team.buildComment({ text: 'Will do' }));
  return { ...team, comment, reply };
}

async function listReplyIds(viewer) {
  const { items } = await viewer.get('/guidance/replies');
  return items.map(({ id }) => id);
}

describe('a comment', () => {
  test("goes unread to the visit's owner, regardless of the userId sent", async () => {
    const { manager, rep, peer, buildComment } = await createTeamWithVisit();
    const { id } = await manager.post('/guidance', buildComment({ userId: peer.id }));
    expect((await rep.pullChanges()).guidance).toMatchObject([
      { id, authorId: manager.id, read: false },
    ]);
  });

  test("on a report goes to the report's owner", async () => {
    const { manager, rep } = await fixture.createTeam();
    const report = await rep.post('/reports', { date: TODAY });
    const comment = { id: randomUUID(), refType: 'report', refId: report.id, text: 'Good' };
    expect((await manager.post('/guidance', comment)).userId).toBe(rep.id);
  });

  test.each([
    ['rep', true],
    ['manager', false],
    ['admin', false],
    ['peer', false],
  ])('marked as read by %s has read: %s', async (sender, expectedValue) => {
    const team = await createTeamWithVisit();
    const { id } = await team.manager.post('/guidance', team.buildComment());
    await team[sender].sendRequest('POST', '/guidance', { id, read: true });
    expect((await team.manager.get(team.threadPath)).items).toMatchObject([
      { read: expectedValue },
    ]);
  });

  test('cannot be reworded by its recipient', async () => {
    const { rep, comment } = await createTeamWithReply();
    expect((await rep.post('/guidance', { id: comment.id, text: 'Perfect' })).text).toBe(
      comment.text,
    );
  });

  test('is rejected beyond LIMITS.commentsPerThread', async () => {
    const { manager, buildComment } = await createTeamWithVisit();
    await manager.pushOperations(
      ...buildArray(LIMITS.commentsPerThread, () => buildOperation('guidance', buildComment())),
    );
    expect(await manager.fetchStatus('POST', '/guidance', buildComment())).toBe('409 thread_full');
  });
});

describe('a reply', () => {
  test('is listed for the commenter, with the names of its author and customer', async () => {
    const { manager } = await createTeamWithReply();
    expect((await manager.get('/guidance/replies')).items).toMatchObject([
      { text: 'Will do', authorName: 'Dewi', customerName: 'Toko Sari' },
    ]);
  });

  test("on a report is listed with the report's date", async () => {
    const { manager, rep, buildComment } = await createTeamWithVisit();
    const { id: refId } = await rep.post('/reports', { date: TODAY });
    for (const author of [manager, rep])
      await author.post('/guidance', buildComment({ refType: 'report', refId }));
    expect((await manager.get('/guidance/replies')).items).toMatchObject([{ reportDate: TODAY }]);
  });

  test('is not listed for a superior who did not comment', async () => {
    const { admin } = await createTeamWithReply();
    expect(await listReplyIds(admin)).toEqual([]);
  });

  test('leaves the list of the manager who reads it', async () => {
    const { manager, reply } = await createTeamWithReply();
    await manager.post('/guidance', { id: reply.id, read: true });
    expect(await listReplyIds(manager)).toEqual([]);
  });

  test('stays unread for the commenter when another superior reads it', async () => {
    const { admin, manager, reply } = await createTeamWithReply();
    await admin.post('/guidance', { id: reply.id, read: true });
    expect(await listReplyIds(manager)).toEqual([reply.id]);
  });

  test("to a former manager's comment goes to the current manager", async () => {
    const { admin, rep, buildComment } = await createTeamWithReply();
    await admin.patch(`/members/${rep.id}`, { managerId: admin.id });
    const { id } = await rep.post('/guidance', buildComment());
    expect(await listReplyIds(admin)).toEqual([id]);
  });

  test('from a slow clock is still last in the thread', async () => {
    const { rep, buildComment, threadPath } = await createTeamWithReply();
    const { id } = await rep.post('/guidance', buildComment({ createdAt: at('06:00') }));
    expect((await rep.get(threadPath)).items.at(-1).id).toBe(id);
  });
});

describe('GET /guidance', () => {
  test.each([
    ['rep', 'comment'],
    ['manager', 'reply'],
  ])('unreadIds of %s has only the %s', async (viewer, unreadItem) => {
    const team = await createTeamWithReply();
    expect((await team[viewer].get(team.threadPath)).unreadIds).toEqual([team[unreadItem].id]);
  });

  test("a report with the id of another member's visit has its own thread", async () => {
    const { peer, comment } = await createTeamWithReply();
    await peer.post('/reports', { id: comment.refId, date: TODAY });
    expect((await peer.get(`/guidance?refType=report&refId=${comment.refId}`)).items).toEqual([]);
  });
});
