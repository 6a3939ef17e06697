import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { readPendingStatuses, setFlagStatus } from '../../src/services/flagReviews';
import { fakeClock } from '../support/fakeClock';
import { memoryBackend } from '../support/memoryBackend';
import { openPhone, startTeam } from '../support/people';
import { at } from '../support/samples';

const FLAG_ID = randomUUID();
let phone;

beforeEach(async () => {
  const { admin } = await startTeam(memoryBackend(fakeClock(at('08:00'))));
  phone = await openPhone(admin);
});

async function getPendingStatus(requestedAt) {
  const statuses = await phone.book.db.read((sql) => readPendingStatuses(sql, requestedAt));
  return statuses.get(FLAG_ID);
}

test('the last of several unsent reviews applies', async () => {
  phone.device.line.fail('unreachable');
  await setFlagStatus(phone.book, [FLAG_ID], 'seen');
  await setFlagStatus(phone.book, [FLAG_ID], 'unseen');
  expect(await getPendingStatus(at('09:00'))).toBe('unseen');
});

test.each([
  ['07:59', 'seen'],
  ['08:01', undefined],
])('for a list requested at %s, a review sent at 08:00 gives %s', async (time, expectedStatus) => {
  await setFlagStatus(phone.book, [FLAG_ID], 'seen');
  await phone.book.sync.run();
  expect(await getPendingStatus(at(time))).toBe(expectedStatus);
});
