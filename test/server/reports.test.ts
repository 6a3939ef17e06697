import { expect, test } from 'vitest';
import { aClockIn, aPing, at, TODAY } from '../support/samples';
import { buildOperation, buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();
const REPORT = { date: TODAY, summary: 'A good day' };

test('a report counts the submitted visits and pings of the same push', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  await rep.pushOperations(
    buildOperation('reports', { date: TODAY, status: 'draft' }),
    buildOperation('visits', buildVisit(customer, { orderLines: buildOrderLines() })),
    buildOperation('visits', buildVisit(customer)),
    buildOperation('visits', buildVisit(customer, { status: 'in_progress' })),
    buildOperation('pings', { pings: [aPing(at('09:10'), 1_500)] }),
    buildOperation('reports', REPORT),
  );
  expect((await rep.pullChanges()).reports).toMatchObject([
    { status: 'submitted', visits: 2, orders: 1, orderTotal: '45.50', distanceKm: 1.5, hours: 4 },
  ]);
});

test('a resent report keeps the counts that it was submitted with', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const submittedReport = await rep.post('/reports', REPORT);
  await rep.post('/visits', buildVisit(customer));
  expect(await rep.post('/reports', REPORT)).toEqual(submittedReport);
});

test('a submitted report cannot be edited', async () => {
  const { rep } = await fixture.createSoloTeam();
  await rep.post('/reports', REPORT);
  expect(await rep.fetchStatus('POST', '/reports', { ...REPORT, summary: 'Changed' })).toBe(
    '409 report_locked',
  );
});

test('a report that arrives after later records counts only up to countedAt', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  for (const time of ['09:00', '10:30'])
    await rep.post('/visits', buildVisit(customer, { checkInAt: at(time) }));
  await rep.post('/attendance', aClockIn({ outAt: at('11:00') }));
  const report = await rep.post('/reports', { date: TODAY, countedAt: at('10:00') });
  expect(report).toMatchObject({ visits: 1, hours: 2 });
});

test('a countedAt in the future includes all visits but no future hours', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  await rep.post('/visits', buildVisit(customer, { checkInAt: at('12:30') }));
  const report = await rep.post('/reports', { date: TODAY, countedAt: at('13:00') });
  expect(report).toMatchObject({ visits: 1, hours: 4, countedAt: at('12:00') });
});
