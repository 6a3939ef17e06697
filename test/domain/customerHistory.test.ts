import { expect, test } from 'vitest';
import { mergeHistory } from '../../src/domain/customerHistory';
import { at } from '../support/samples';

const VIEWER_ID = 'viewer';

const createVisit = (fields) => ({
  id: 'visit',
  userId: VIEWER_ID,
  status: 'submitted',
  checkInAt: at('09:00'),
  ...fields,
});

test('local and server visits are merged newest first', () => {
  const local = [createVisit({ id: 'middle', checkInAt: at('10:00') })];
  const remote = [
    createVisit({ id: 'oldest', checkInAt: at('09:00') }),
    createVisit({ id: 'newest', checkInAt: at('11:00') }),
  ];
  const ids = mergeHistory(local, remote, VIEWER_ID).map(({ id }) => id);
  expect(ids).toEqual(['newest', 'middle', 'oldest']);
});

test('the local copy of a visit overrides the server copy', () => {
  const local = [createVisit({ summary: 'local' })];
  expect(mergeHistory(local, [createVisit({ summary: 'server' })], VIEWER_ID)).toEqual(local);
});

test("the viewer's unfinished visit is omitted when only the server has it", () => {
  expect(mergeHistory([], [createVisit({ status: 'in_progress' })], VIEWER_ID)).toEqual([]);
});

test("another member's unfinished visit is included", () => {
  const remote = [createVisit({ userId: 'subordinate', status: 'in_progress' })];
  expect(mergeHistory([], remote, VIEWER_ID)).toEqual(remote);
});
