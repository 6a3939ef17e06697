// Parsed JSON can take twenty times the memory of its text, and a validation issue far more.
import { expect, test } from 'vitest';
import { aCustomer, aLine, aProduct, aVisit } from '../../support/samples';
import { minutesAgo } from '../../support/teamOverHttp';
import { buildArray, buildOperation, buildVisit } from '../support/builders';
import { createCappedServerFixture } from './fixture';

const fixture = createCappedServerFixture();

const CONCURRENT_REQUEST_COUNT = 8;

const buildEmptyObjects = (count: number) => Array(count).fill({});

/** Sends the same push several times at once, and returns the highest status. */
async function pushConcurrently(admin, operations: object[]) {
  const body = Buffer.from(JSON.stringify({ operations }));
  const responses = await Promise.all(
    buildArray(CONCURRENT_REQUEST_COUNT, () =>
      admin.sendRequest('POST', '/sync', body, { 'content-type': 'application/json' }),
    ),
  );
  return Math.max(...responses.map(({ status }) => status));
}

test('concurrent pushes of 5 MB of order lines are accepted', async () => {
  const { admin, customer } = await fixture.createTeam();
  const orderLines = buildArray(500, () => aLine(1, aProduct()));
  const operations = buildArray(80, () =>
    buildOperation('visits', buildVisit(customer, { checkInAt: minutesAgo(60), orderLines })),
  );
  expect(await pushConcurrently(admin, operations)).toBe(200);
});

test.each([
  [
    '250,000 invalid ids',
    () => buildArray(500, () => buildOperation('pings', {}, { after: Array(500).fill('') })),
  ],
  [
    '150,000 invalid lines',
    () =>
      buildArray(300, () =>
        buildOperation('visits', aVisit({ orderLines: buildEmptyObjects(500) })),
      ),
  ],
  [
    '249,000 unused objects',
    () => [buildOperation('customers', aCustomer({ unused: buildEmptyObjects(249_000) }))],
  ],
  [
    '1,700,000 unused objects',
    () => [buildOperation('customers', aCustomer({ unused: buildEmptyObjects(1_700_000) }))],
  ],
])('concurrent pushes of %s cause no 5xx', async (_description, buildOperations) => {
  const { admin } = await fixture.createTeam();
  expect(await pushConcurrently(admin, buildOperations())).toBeLessThan(500);
});

test('25 MB of JSON objects in place of an import file cause no 5xx', async () => {
  const { admin } = await fixture.createTeam();
  const { status } = await admin.sendRequest(
    'POST',
    '/imports/customers',
    buildEmptyObjects(8_700_000),
  );
  expect(status).toBeLessThan(500);
});
