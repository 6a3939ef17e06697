import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { BackendError } from '../../src/api/backendError';
import { addDays } from '../../src/domain/days';
import { LIMITS } from '../../src/domain/limits';
import { deactivateMember, handOverCustomers, handOverStops } from '../../src/services/handover';
import { addStops } from '../../src/services/plans/actions';
import { operation } from '../support/calls';
import { fakeClock } from '../support/fakeClock';
import { openPhone, startTeam } from '../support/people';
import { realBackend } from '../support/realBackend';
import { aCustomer, at, TODAY } from '../support/samples';

const CUSTOMER_COUNT = LIMITS.handoverChunk + 1;
const EXPECTED_COUNTS = { customerCount: CUSTOMER_COUNT, stopCount: 2 * CUSTOMER_COUNT };

let backend;
beforeAll(async () => {
  backend = await realBackend(fakeClock(at('12:00')));
});
afterAll(() => backend.close());

/** An admin's phone, and a rep who owns `customerCount` customers with two stops each. */
async function createScenario(customerCount = CUSTOMER_COUNT) {
  const { admin, join } = await startTeam(backend);
  const rep = await join();
  const customers = Array.from({ length: customerCount }, () => aCustomer());
  const operations = customers.flatMap((customer, index) => [
    operation('customers', customer),
    ...[1, 11].map((dayOffset) =>
      operation('plans', {
        customerId: customer.id,
        date: addDays(TODAY, dayOffset + (index % 10)),
      }),
    ),
  ]);
  while (operations.length > 0)
    await rep.api.push({ operations: operations.splice(0, LIMITS.pushRecords) });
  const { book } = await openPhone(admin);
  return { book, admin, rep, customerIds: customers.map(({ id }) => id) };
}

test('deactivateMember moves customers and stops that span several chunks', async () => {
  const { book, admin, rep } = await createScenario();
  await deactivateMember(book, rep.id, { customersTo: admin.id, stopsTo: admin.id });
  expect(await admin.api.getAssignments(admin.id, {})).toMatchObject(EXPECTED_COUNTS);
});

test('handOverCustomers resumes after a connection failure between chunks', async () => {
  const { book, admin, customerIds } = await createScenario();
  const request = { customerIds, ownerId: admin.id };
  const failNextRequest = () =>
    vi
      .spyOn(book.backend, 'handOverCustomers')
      .mockRejectedValueOnce(new BackendError('unreachable'));
  await expect(handOverCustomers(book, request, failNextRequest)).rejects.toThrow('unreachable');
  await handOverCustomers(book, request);
  expect(await admin.api.getAssignments(admin.id, {})).toMatchObject(EXPECTED_COUNTS);
});

test('handOverStops includes a stop that is still in the outbox', async () => {
  const { book, admin, rep, customerIds } = await createScenario(1);
  const pushSpy = vi.spyOn(book.backend, 'push').mockRejectedValue(new BackendError('unreachable'));
  await addStops(book, { userId: rep.id, dates: [TODAY], customerIds });
  await book.sync.run();
  pushSpy.mockRestore();
  const request = { userId: rep.id, recipientId: admin.id, from: TODAY, to: TODAY };
  expect((await handOverStops(book, request)).stopCount).toBe(1);
});
