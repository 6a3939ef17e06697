import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  aClockIn,
  aCustomer,
  aLine,
  aPing,
  aProduct,
  at,
  aVisit,
  SHOP,
  TODAY,
  ZONE,
} from '../support/samples';
import { buildArray, buildOperation, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();
let team;
beforeAll(async () => {
  team = await fixture.createTeam();
});

const ORDER_LINE = aLine(1, aProduct());
const buildVisitWithSecondLine = (fields) =>
  aVisit({ orderLines: [ORDER_LINE, { ...ORDER_LINE, ...fields }] });

test.each([
  ['/customers', 'name: This is required.', aCustomer({ name: undefined })],
  ['/customers', 'name: This must be of type string.', aCustomer({ name: 7 })],
  ['/customers', 'name: Use at most 80 characters.', aCustomer({ name: 'x'.repeat(81) })],
  ['/customers', 'phone: Use only digits', aCustomer({ phone: 'call me' })],
  ['/customers', 'lng: A pin is required', aCustomer({ lng: undefined })],
  ['/customers', 'createdAt: This must be', aCustomer({ createdAt: '2999-12-31T23:00:00-07:00' })],
  ['/customers', 'body: This must be of type object.', []],
  ['/products', 'unitPrice: This must be of type string.', aProduct({ unitPrice: 12.5 })],
  ['/attendance', 'inLat: This is required.', aClockIn({ inLat: undefined })],
  ['/attendance', 'outAt: The end cannot come before', aClockIn({ outAt: at('07:00') })],
  [
    '/visits',
    'orderLines.1.qty: The most allowed is 99,999.',
    buildVisitWithSecondLine({ qty: 100_000 }),
  ],
  [
    '/visits',
    'orderLines.1.unitPrice: Enter an amount',
    buildVisitWithSecondLine({ unitPrice: '-1' }),
  ],
  ['/visits', 'orderLines: At most 500', aVisit({ orderLines: Array(501).fill(ORDER_LINE) })],
  ['/visits', 'stockLines: At most 500', aVisit({ stockLines: Array(2e5).fill({}) })],
  [
    '/visits',
    'expenseLines.0.amount: ',
    aVisit({ expenseLines: [{ type: 'gift', amount: '100000.01' }] }),
  ],
  ['/visits', 'displayScore: ', aVisit({ displayScore: 6 })],
  ['/reports', 'date: This must be a date', { date: '2027-02-30' }],
  [
    '/plans',
    'skipReason: This is required.',
    { date: TODAY, customerId: randomUUID(), status: 'skipped' },
  ],
  [
    '/sync',
    'operations: At most 500',
    { operations: buildArray(501, () => buildOperation('pings', {})) },
  ],
  ['/teams', 'timeZone: ', { name: 'Sari Foods', timeZone: 'Jakarta', currency: 'IDR' }],
  ['/invites', 'role: Use one of: rep, manager, admin.', { role: 'owner' }],
  ['/auth/signup', 'password: Use at least 10', { email: 'a@example.com', password: 'short' }],
])('POST %s returns 400 "%s"', async (path, expectedMessage, body) => {
  expect(await team.admin.sendRequest('POST', path, body)).toMatchObject({
    status: 400,
    body: { code: 'invalid', message: expect.stringContaining(expectedMessage) },
  });
});

test('the error message names an invalid header', async () => {
  const { body } = await team.rep.sendRequest('POST', '/customers', aCustomer(), {
    'device-time': 'noon',
  });
  expect(body.message).toMatch(/^device-time: /);
});

describe('edge values cause no 5xx', () => {
  const EDGE_VALUES = [
    null,
    true,
    0,
    -1,
    0.5,
    5e-324,
    1e308,
    2 ** 31,
    '',
    '\0',
    '\ud83d',
    'constructor',
    '__proto__',
    'x'.repeat(5_000),
    '9'.repeat(30),
    '999999999999.99',
    '00000000-0000-0000-0000-000000000000',
    '0000-01-01',
    '1970-01-01',
    '2999-12-31',
    '2999-12',
    '1970-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59.999999999-23:59',
    '2027-01-21T23:59:60Z',
    [],
    [null],
    {},
  ];

  /** Returns copies of `value`, each with one field, at any depth, replaced by an edge value. */
  function buildMutations(value: unknown): unknown[] {
    if (typeof value !== 'object' || value === null) return EDGE_VALUES;
    const replaceField = (key: string, replacement: unknown) =>
      Array.isArray(value)
        ? value.with(Number(key), replacement)
        : { ...value, [key]: replacement };
    return [
      ...EDGE_VALUES,
      ...Object.entries(value).flatMap(([key, field]) =>
        buildMutations(field).map((mutation) => replaceField(key, mutation)),
      ),
    ];
  }

  // A placeholder, replaced by a new UUID in each mutation.
  const id = randomUUID();
  const RECORD_BUILDERS = {
    customers: () =>
      aCustomer({
        id,
        code: id,
        phone: '1',
        notes: '',
        gradeId: id,
        ownerId: team.rep.id,
        createdAt: at('09:00'),
        deleted: false,
      }),
    products: () => aProduct({ id, sku: id, unit: 'box', active: true }),
    attendance: () =>
      aClockIn({
        id,
        timeZone: ZONE,
        inAccuracyM: 5,
        inPhoto: id,
        outAt: at('11:00'),
        outLat: 0,
        outLng: 0,
      }),
    visits: () =>
      aVisit({
        id,
        customerId: id,
        customerName: 'Toko',
        customerLat: SHOP.lat,
        customerLng: SHOP.lng,
        timeZone: ZONE,
        checkInAccuracyM: 5,
        checkOutAt: at('10:00'),
        outOfRangeReason: 'Flood',
        displayPhotos: [id],
        displayScore: 3,
        orderLines: [ORDER_LINE],
        expenseLines: [{ type: 'gift', amount: '1', note: '' }],
      }),
    pings: () => ({ pings: [aPing(at('09:00'))] }),
    reports: () => ({ id, date: TODAY, status: 'draft', summary: '', countedAt: at('11:00') }),
    plans: () => ({
      id,
      userId: team.rep.id,
      date: TODAY,
      customerId: team.customer.id,
      seq: 1,
      skipReason: '',
      deleted: false,
    }),
    targets: () => ({ id, userId: team.rep.id, month: '2027-01', visits: 1, orderAmount: '1' }),
    flags: () => ({ id, status: 'seen' }),
    guidance: () => ({
      id,
      refType: 'visit',
      refId: repVisit.id,
      text: 'Good',
      read: false,
      createdAt: at('11:00'),
    }),
  };

  let repVisit;
  beforeAll(async () => {
    await team.admin.post('/attendance', aClockIn());
    repVisit = await team.rep.post('/visits', buildVisit(team.customer));
  });

  test.each(Object.entries(RECORD_BUILDERS))('in any field of %s', async (kind, buildRecord) => {
    const validRecord = buildRecord();
    await team.admin.post(`/${kind}`, validRecord);
    const operations = buildMutations(validRecord).map((mutation) =>
      buildOperation(kind, JSON.parse(JSON.stringify(mutation).replaceAll(id, randomUUID()))),
    );
    while (operations.length > 0) {
      const batch = operations.splice(0, 250);
      const statuses = await team.admin.pushOperations(...batch);
      expect(batch.filter((_, index) => statuses[index] >= 500)).toEqual([]);
    }
  });

  test.each([
    '/sync?since=',
    '/sync?mark=',
    '/sync?limit=',
    '/visits?from=',
    '/visits?after=',
    '/visits/',
    '/flags?after=',
    '/flags?category=',
    '/pin-moves/',
    '/guidance?refType=visit&refId=',
    '/photos/',
    '/attendance?month=',
  ])('in GET %s', async (prefix) => {
    const encodedValues = EDGE_VALUES.map((value) =>
      encodeURIComponent(String(value).toWellFormed()),
    );
    for (const value of [...encodedValues, '%', '%ED%A0%BD'])
      expect(await team.rep.fetchStatus('GET', prefix + value), value).toMatch(
        /^(200|4\d\d [a-z_]+)$/,
      );
  });
});
