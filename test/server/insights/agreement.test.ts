import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { sumMoney } from '../../../src/domain/money';
import { aLine, aProduct } from '../../support/samples';
import { createServerFixture } from '../support/fixture';
import { correctOrder, fetchInsights, fetchRecords, submitVisit } from './fixtures';

const fixture = createServerFixture();
const MONTH = '2026-12';

const buildLines = (qty, unitPrice) => [aLine(qty, aProduct({ unitPrice }))];

/** In `MONTH`, `rep` (UTC+7) has orders of 61.41, and `peer` (UTC-8) of 1,234,554,654.33. */
async function createScenario() {
  const { admin, manager, rep, peer, customer } = await fixture.createTeam();
  await admin.patch(`/members/${peer.id}`, { timeZone: 'America/Los_Angeles' });
  const submitOrder = (member, checkInAt, qty, unitPrice, status = 'submitted') =>
    submitVisit(member, customer, checkInAt, { orderLines: buildLines(qty, unitPrice), status });

  // The first and last minutes of the month, in each member's time zone.
  await submitOrder(rep, '2026-12-01T00:00:00+07:00', 3, '0.10');
  await submitOrder(rep, '2026-12-31T23:58:00+07:00', 3, '19.99');
  await submitOrder(peer, '2026-12-31T23:58:00-08:00', 99_999, '12345.67');

  // Outside the month, and not submitted.
  await submitOrder(rep, '2026-11-30T23:58:00+07:00', 1, '1000.00');
  await submitOrder(rep, '2027-01-01T00:00:00+07:00', 1, '2000.00');
  await submitOrder(peer, '2026-11-30T23:58:00-08:00', 1, '4000.00');
  await submitOrder(rep, '2026-12-09T09:00:00+07:00', 1, '8000.00', 'draft');

  const correctedVisit = await submitOrder(rep, '2026-12-10T09:00:00+07:00', 200, '0.57');
  await correctOrder(admin, correctedVisit, buildLines(20, '0.57'));
  await correctOrder(admin, correctedVisit, buildLines(2, '0.57'));
  const cancelledVisit = await submitOrder(peer, '2026-12-11T09:00:00-08:00', 1, '16000.00');
  await correctOrder(admin, cancelledVisit, []);
  return { admin, manager };
}

/** Returns the order value of `MONTH` that `viewer` gets from each source. */
async function fetchTotalsBySource(viewer) {
  const csv = await viewer.get(`/exports/orders.csv?from=${MONTH}-01&to=${MONTH}-31`);
  const exportRows = Papa.parse(csv.toString(), { header: true, skipEmptyLines: true }).data;
  const targets = await viewer.get(`/targets?month=${MONTH}`);
  const insights = await fetchInsights(viewer, { month: MONTH });
  const records = await fetchRecords(viewer, 'orders', { month: MONTH });
  return {
    export: sumMoney(exportRows.map((row) => row['Line total'])),
    targets: sumMoney(targets.items.map(({ actual }) => actual.orderAmount)),
    headline: insights.totals.orderTotal,
    members: sumMoney(insights.members.map(({ orderTotal }) => orderTotal)),
    days: sumMoney(insights.days.map(({ orderTotal }) => orderTotal)),
    products: sumMoney(insights.topProducts.map(({ amount }) => amount)),
    records: sumMoney(records.items.map(({ amount }) => amount)),
  };
}

test.each([
  ['manager', '61.41'],
  ['admin', '1234554715.74'],
])(
  'the order export, Insights and target progress agree to the cent for the %s',
  async (role, expectedTotal) => {
    const team = await createScenario();
    for (const [source, total] of Object.entries(await fetchTotalsBySource(team[role])))
      expect(total, source).toBe(expectedTotal);
  },
);
