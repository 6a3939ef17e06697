import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { aClockIn, at, northOfShop, SHOP, TODAY } from '../support/samples';
import { buildArray, buildOperation, buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();
const YESTERDAY = '2027-01-20';
const OUT_OF_RANGE = { checkInLat: northOfShop(520).lat, outOfRangeReason: 'Flooded street' };

async function listKinds(viewer, query = '') {
  const { items } = await viewer.get(`/flags?${query}`);
  return items.map(({ flag }) => flag.kind);
}

/** Returns a team whose `rep` has an open `visit` with one flag, out_of_range, whose id is `flagId`. */
async function createTeamWithFlag() {
  const team = await fixture.createTeam();
  const visit = buildVisit(team.customer, { ...OUT_OF_RANGE, status: 'in_progress' });
  await team.rep.post('/visits', visit);
  const { items } = await team.manager.get('/flags');
  return { ...team, visit, flagId: items[0].id };
}

const buildDiscountedLines = () =>
  buildOrderLines().map((line) => ({ ...line, unitPrice: '1.00' }));

describe('GET /flags', () => {
  test('an item has its record, evidence, reason and names', async () => {
    const { manager, visit } = await createTeamWithFlag();
    expect((await manager.get('/flags')).items).toMatchObject([
      {
        recordType: 'visit',
        recordId: visit.id,
        flag: { kind: 'out_of_range', distanceM: 520 },
        reason: 'Flooded street',
        userName: 'Dewi',
        customerName: 'Toko Sari',
      },
    ]);
  });

  test('merges the four record types, newest first', async () => {
    const { manager, rep, customer } = await createTeamWithFlag();
    await rep.post('/attendance', aClockIn({ inAt: at('08:00', YESTERDAY) }));
    await rep.post(
      '/reports',
      { date: TODAY, countedAt: at('10:00') },
      { 'device-time': at('10:20') },
    );
    await rep.post('/customers', { id: customer.id, ...northOfShop(900) });
    expect((await manager.get('/flags')).items).toMatchObject([
      { recordType: 'pinMove', flag: { kind: 'pin_moved', distanceM: 900 } },
      { recordType: 'report', flag: { kind: 'wrong_clock', minutes: 100 } },
      { recordType: 'visit', flag: { kind: 'out_of_range' } },
      { recordType: 'attendance', flag: { kind: 'no_clock_out' }, date: YESTERDAY },
    ]);
  });

  test("groups a record's flags of one kind into one item", async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    await rep.post('/visits', buildVisit(customer, { orderLines: buildDiscountedLines() }));
    expect((await manager.get('/flags')).items).toMatchObject([
      { flag: { kind: 'price_changed', listPrice: '12.50' }, flagCount: 2 },
    ]);
  });

  test('category filters the items but not the counts', async () => {
    const { manager, rep, customer } = await createTeamWithFlag();
    await rep.post('/visits', buildVisit(customer, { checkInMocked: true }));
    expect(await manager.get('/flags?category=mockedFix')).toMatchObject({
      items: [{ flag: { kind: 'mocked_fix' } }],
      counts: { range: 1, mockedFix: 1 },
    });
  });

  test('paging returns each item once when their times are equal', async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    const visits = buildArray(60, () => buildVisit(customer, { checkInMocked: true }));
    await rep.pushOperations(...visits.map((visit) => buildOperation('visits', visit)));
    const firstPage = await manager.get('/flags');
    const lastPage = await manager.get(`/flags?after=${firstPage.next}`);
    const recordIds = [...firstPage.items, ...lastPage.items].map(({ recordId }) => recordId);
    expect(recordIds.sort()).toEqual(visits.map(({ id }) => id).sort());
  });

  test('a late clock-out removes no_clock_out', async () => {
    const { manager, rep } = await fixture.createTeam();
    const clockIn = aClockIn({ inAt: at('08:00', YESTERDAY) });
    await rep.post('/attendance', clockIn);
    await rep.post('/attendance', {
      ...clockIn,
      outAt: at('17:00', YESTERDAY),
      outLat: SHOP.lat,
      outLng: SHOP.lng,
    });
    expect(await listKinds(manager)).toEqual([]);
  });

  test('a correction removes no_clock_out, even if its batch also marks that flag as seen', async () => {
    const { manager, rep } = await fixture.createTeam();
    const { date, inAt } = await rep.post(
      '/attendance',
      aClockIn({ inAt: at('08:00', YESTERDAY) }),
    );
    const { items } = await manager.get('/flags');
    const correction = {
      id: randomUUID(),
      userId: rep.id,
      date,
      inAt,
      outAt: at('17:00', date),
      reason: 'Phone was flat',
    };
    await manager.pushOperations(
      buildOperation('attendanceCorrections', correction),
      buildOperation('flags', { id: items[0].id, status: 'seen' }),
    );
    expect([...(await listKinds(manager)), ...(await listKinds(manager, 'status=seen'))]).toEqual(
      [],
    );
  });

  test('discarding a visit removes its flags', async () => {
    const { manager, rep, visit } = await createTeamWithFlag();
    await rep.post('/visits', { id: visit.id, deleted: true });
    expect(await listKinds(manager)).toEqual([]);
  });
});

describe('POST /flags', () => {
  test('moves a flag to the seen list of every superior', async () => {
    const { admin, manager, flagId } = await createTeamWithFlag();
    await manager.post('/flags', { id: flagId, status: 'seen' });
    expect(await listKinds(admin)).toEqual([]);
    expect(await listKinds(admin, 'status=seen')).toEqual(['out_of_range']);
  });

  test('a seen flag can be marked as unseen', async () => {
    const { manager, flagId } = await createTeamWithFlag();
    for (const status of ['seen', 'unseen']) await manager.post('/flags', { id: flagId, status });
    expect(await listKinds(manager)).toEqual(['out_of_range']);
  });

  test('only the later flag of a seen record is unseen', async () => {
    const { manager, rep, visit, flagId } = await createTeamWithFlag();
    await manager.post('/flags', { id: flagId, status: 'seen' });
    await rep.post('/visits', {
      ...visit,
      status: 'submitted',
      orderLines: buildDiscountedLines(),
    });
    expect(await listKinds(manager)).toEqual(['price_changed']);
  });

  test('a flag stays seen when a correction changes the time of its record', async () => {
    const { admin, peer } = await fixture.createTeam();
    await peer.post('/attendance', aClockIn({ inAccuracyM: 400 }));
    const [{ id }] = (await admin.get('/flags')).items;
    await admin.post('/flags', { id, status: 'seen' });
    await admin.post('/attendanceCorrections', {
      id: randomUUID(),
      userId: peer.id,
      date: TODAY,
      inAt: at('07:30'),
      reason: 'Phone was flat',
    });
    expect((await admin.get('/flags?status=seen')).items).toMatchObject([{ id, at: at('07:30') }]);
  });

  test('changed evidence makes a seen flag unseen', async () => {
    const { manager, rep, visit, flagId } = await createTeamWithFlag();
    await manager.post('/flags', { id: flagId, status: 'seen' });
    await rep.post('/visits', { ...visit, checkInLat: northOfShop(4_000).lat });
    expect((await manager.get('/flags')).items).toMatchObject([{ flag: { distanceM: 4_000 } }]);
  });

  test('a replay does not overwrite a later review', async () => {
    const { admin, manager, flagId } = await createTeamWithFlag();
    await admin.post('/flags', { id: flagId, status: 'unseen' });
    const review = { id: flagId, status: 'seen' };
    await manager.pushOperations(
      buildOperation('flags', review, { at: at('10:00'), replay: true }),
    );
    expect(await listKinds(manager)).toEqual(['out_of_range']);
  });

  test('accepts the review of a flag that no longer exists', async () => {
    const admin = await fixture.createAdmin();
    expect(await admin.fetchStatus('POST', '/flags', { id: randomUUID(), status: 'seen' })).toBe(
      '200',
    );
  });
});
