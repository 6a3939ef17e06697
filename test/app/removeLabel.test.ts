import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { REASSIGN_CHUNK_SIZE } from '../../server/src/labels/removeLabel';
import { BackendError } from '../../src/api/backendError';
import { LIMITS } from '../../src/domain/limits';
import { removeLabel } from '../../src/services/labels/actions';
import { countCustomersByLabel } from '../../src/services/labels/reads';
import { findRecords } from '../../src/services/store/records';
import { operation } from '../support/calls';
import { fakeClock } from '../support/fakeClock';
import { openPhone, startTeam } from '../support/people';
import { realBackend } from '../support/realBackend';
import { aCustomer, at } from '../support/samples';

const CUSTOMER_COUNT = REASSIGN_CHUNK_SIZE + 1;

let backend;
beforeAll(async () => {
  backend = await realBackend(fakeClock(at('12:00')));
});
afterAll(() => backend.close());

const readGrades = (book) => book.db.read((sql) => findRecords(sql, 'grades'));

/** An admin's phone, and the removal of a grade that has more customers than one chunk. */
async function prepareRemoval() {
  const { admin } = await startTeam(backend);
  const { book } = await openPhone(admin);
  const [grade, replacement] = await readGrades(book);
  const operations = Array.from({ length: CUSTOMER_COUNT }, () =>
    operation('customers', aCustomer({ gradeId: grade.id })),
  );
  while (operations.length > 0)
    await admin.api.push({ operations: operations.splice(0, LIMITS.pushRecords) });
  return { book, removal: { collection: 'grades', id: grade.id, replacementId: replacement.id } };
}

test('moves every customer of a label that spans several chunks', async () => {
  const { book, removal } = await prepareRemoval();
  await removeLabel(book, removal, () => {});
  await book.sync.run();
  const counts = await book.db.read((sql) => countCustomersByLabel(sql, 'grades'));
  expect([...counts]).toEqual([[removal.replacementId, CUSTOMER_COUNT]]);
});

test('keeps the label if the connection fails after the first chunk', async () => {
  const { book, removal } = await prepareRemoval();
  const disconnectBackend = () =>
    vi.spyOn(book.backend, 'removeLabel').mockRejectedValue(new BackendError('unreachable'));
  await expect(removeLabel(book, removal, disconnectBackend)).rejects.toThrow('unreachable');
  await book.sync.run();
  expect((await readGrades(book)).map(({ id }) => id)).toContain(removal.id);
});
