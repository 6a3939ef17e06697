import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { SECOND } from '../../src/domain/clock';
import { addDays, toInstant } from '../../src/domain/days';
import {
  markCommentsRead,
  saveCommentDraft,
  sendComment,
} from '../../src/services/guidance/actions';
import { readCommentDraft, readThread } from '../../src/services/guidance/reads';
import { readGuidancePreviews } from '../../src/services/home/guidancePreviews';
import { findRecords } from '../../src/services/store/records';
import { save } from '../support/calls';
import { fakeClock } from '../support/fakeClock';
import { openPhone, restartPhone, startTeam } from '../support/people';
import { realBackend } from '../support/realBackend';
import { at, TODAY } from '../support/samples';

const clock = fakeClock(at('08:00'));
let backend, manager, rep, managerPhone, repPhone, threadKey, target;
let reportDate = TODAY;

beforeAll(async () => {
  backend = await realBackend(clock);
  const team = await startTeam(backend);
  manager = team.admin;
  rep = await team.join();
});
afterAll(() => backend.close());

beforeEach(async () => {
  await backend.sql('DELETE FROM guidance');
  [managerPhone, repPhone] = await Promise.all([openPhone(manager), openPhone(rep)]);
  reportDate = addDays(reportDate, -1);
  const { id } = await save(rep, 'reports', { id: repPhone.book.newId(), date: reportDate });
  threadKey = { refType: 'report', refId: id };
  target = { ...threadKey, ownerId: rep.id };
});

const loadThread = ({ book }, snapshot = null) =>
  book.db.read((sql) => readThread(sql, book.userId, threadKey, snapshot));

const loadDraft = ({ book }) => book.db.read((sql) => readCommentDraft(sql, threadKey.refId));

async function createSnapshot(response) {
  clock.set(toInstant(clock.now() + SECOND));
  return { requestedAt: toInstant(clock.now()), ...(await response) };
}

/** Sends `text` from `book`, and delivers it to the rep's phone. */
async function deliverComment({ book }, text) {
  await sendComment(book, target, text);
  await book.sync.run();
  await repPhone.book.sync.run();
}

test("a manager's offline comment follows the snapshot's comments", async () => {
  await deliverComment(managerPhone, 'First');
  const snapshot = await createSnapshot(manager.api.getThread(threadKey));
  managerPhone.device.line.fail('unreachable');
  await sendComment(managerPhone.book, target, 'Second');
  expect((await loadThread(managerPhone, snapshot)).comments).toMatchObject([
    { text: 'First' },
    { text: 'Second' },
  ]);
});

test('a sent comment stays in the thread while the snapshot predates it', async () => {
  const snapshot = await createSnapshot(manager.api.getThread(threadKey));
  await deliverComment(managerPhone, 'First');
  expect((await loadThread(managerPhone, snapshot)).comments).toMatchObject([{ text: 'First' }]);
});

test('a comment in both the outbox and the snapshot is listed once', async () => {
  managerPhone.device.line.fail('answer_lost');
  await deliverComment(managerPhone, 'First');
  const snapshot = await createSnapshot(manager.api.getThread(threadKey));
  expect((await loadThread(managerPhone, snapshot)).comments).toHaveLength(1);
});

test("a manager's comment is not stored in their guidance table", async () => {
  await deliverComment(managerPhone, 'First');
  expect(await managerPhone.book.db.read((sql) => findRecords(sql, 'guidance'))).toEqual([]);
});

test("a rep's offline reply is in the thread after a restart", async () => {
  await deliverComment(managerPhone, 'First');
  repPhone.device.line.fail('unreachable');
  await deliverComment(repPhone, 'Will do');
  expect((await loadThread(await restartPhone(repPhone))).comments).toMatchObject([
    { text: 'First' },
    { text: 'Will do' },
  ]);
});

test("a rep's previews omit their own reply", async () => {
  await deliverComment(managerPhone, 'First');
  await deliverComment(repPhone, 'Will do');
  expect(await repPhone.book.db.read(readGuidancePreviews)).toMatchObject([{ text: 'First' }]);
});

test("a manager's previews omit a reply that was opened offline", async () => {
  await deliverComment(managerPhone, 'First');
  await deliverComment(repPhone, 'Will do');
  const replies = await createSnapshot(manager.api.listUnreadReplies());
  managerPhone.device.line.fail('unreachable');
  await markCommentsRead(managerPhone.book, [replies.items[0].id]);
  expect(await managerPhone.book.db.read((sql) => readGuidancePreviews(sql, replies))).toEqual([]);
});

test('a draft survives a restart', async () => {
  await saveCommentDraft(managerPhone.book, threadKey.refId, 'Half a thou');
  expect(await loadDraft(await restartPhone(managerPhone))).toBe('Half a thou');
});

test('sending deletes the draft', async () => {
  await saveCommentDraft(managerPhone.book, threadKey.refId, 'First');
  await deliverComment(managerPhone, 'First');
  expect(await loadDraft(managerPhone)).toBe('');
});
