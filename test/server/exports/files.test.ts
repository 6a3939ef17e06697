import { once } from 'node:events';
import { get as httpGet } from 'node:http';
import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildWorkbook } from '../../../server/src/exports/workbook';
import { LIMITS } from '../../../src/domain/limits';
import { aCustomer, TODAY } from '../../support/samples';
import { buildArray, buildVisit } from '../support/builders';
import { createServerFixture } from '../support/fixture';
import { fetchCsvRows, fetchWorkbookRows, insertOrders, submitOrder } from './support';

const fixture = createServerFixture();

const POOL_SIZE = 10;

async function createTeamWithCustomer(fields) {
  const admin = await fixture.createAdmin();
  await admin.post('/customers', aCustomer(fields));
  return admin;
}

describe('CSV', () => {
  test('the file is UTF-8 with a byte order mark', async () => {
    const admin = await createTeamWithCustomer({ name: 'Café 東京' });
    const bytes = await admin.get('/exports/customers.csv');
    expect(bytes.toString()).toMatch(/^\uFEFFCode,Name,.*\r\n,Café 東京,/);
  });

  test('separators, quotes and line breaks stay in their cell', async () => {
    const notes = 'One, "two";\nthree';
    const admin = await createTeamWithCustomer({ notes });
    expect(await fetchCsvRows(admin, '/exports/customers.csv')).toMatchObject([{ Notes: notes }]);
  });

  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\nsecond line'])(
    'the text %j gets a leading apostrophe',
    async (notes) => {
      const admin = await createTeamWithCustomer({ notes });
      const [row] = await fetchCsvRows(admin, '/exports/customers.csv');
      expect(row.Notes).toBe(`'${notes}`);
    },
  );

  test('a negative number gets no apostrophe', async () => {
    const admin = await createTeamWithCustomer({ lat: -6.2 });
    const [row] = await fetchCsvRows(admin, '/exports/customers.csv');
    expect(row.Latitude).toBe('-6.2');
  });

  test('the file name has the kind and the date range', async () => {
    const admin = await fixture.createAdmin();
    const path = '/exports/orders.csv?from=2027-01-01&to=2027-01-31';
    const { headers } = await admin.sendRequest('GET', path);
    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="orders_2027-01-01_2027-01-31.csv"',
    );
  });

  test.each(['identity', 'gzip'])(
    'a database error fails a download with the encoding %s',
    async (encoding) => {
      const team = await fixture.createSoloTeam();
      await submitOrder(team);
      const { db } = fixture.server;
      await sql`alter table order_lines rename to missing_lines`.execute(db);
      onTestFinished(() => sql`alter table missing_lines rename to order_lines`.execute(db));

      const headers = { 'accept-encoding': encoding };
      await expect(
        team.rep.sendRequest('GET', '/exports/orders.csv', undefined, headers),
      ).rejects.toMatchObject({ cause: { code: 'ECONNRESET' } });
    },
  );
});

describe('.xlsx', () => {
  test('an aborted build stops reading pages', async () => {
    const abortController = new AbortController();
    let pageCount = 0;
    async function* readPages() {
      while (pageCount < 10) {
        if (++pageCount === 2) abortController.abort();
        yield [];
      }
    }
    const build = buildWorkbook({ columns: [], readPages }, abortController.signal);
    await expect(build).rejects.toThrow('aborted');
    expect(pageCount).toBe(2);
  });

  test('amounts are numbers and dates are dates', async () => {
    const team = await fixture.createSoloTeam();
    await submitOrder(team);
    const [row] = await fetchWorkbookRows(team.rep, '/exports/orders.xlsx');
    expect(row).toMatchObject({ Date: new Date(TODAY), Quantity: 3, 'Line total': 37.5 });
  });

  test('text is stored verbatim, also if it resembles a formula, a number or markup', async () => {
    const admin = await createTeamWithCustomer({ code: '00417', name: '=1+1', notes: '<Café> &' });
    expect(await fetchWorkbookRows(admin, '/exports/customers.xlsx')).toMatchObject([
      { Code: '00417', Name: '=1+1', Notes: '<Café> &' },
    ]);
  });
});

describe('a team with more order lines than an .xlsx export holds', () => {
  const LINES_PER_VISIT = 10;
  const VISIT_COUNT = LIMITS.xlsxExportRows / LINES_PER_VISIT + 1;
  let team;
  beforeAll(async () => {
    team = await fixture.createSoloTeam();
    await insertOrders(fixture.server.db, team, VISIT_COUNT, LINES_PER_VISIT);
  });

  /** Resolves when the response headers arrive, and never reads the body. */
  async function startStalledDownload() {
    const request = httpGet(`${fixture.server.url}/exports/orders.csv`, {
      headers: { authorization: `Bearer ${team.rep.token}` },
    });
    onTestFinished(() => void request.destroy());
    await once(request, 'response');
  }

  test('.xlsx is refused with the limit', async () => {
    expect(await team.rep.sendRequest('GET', '/exports/orders.xlsx')).toMatchObject({
      status: 413,
      body: { code: 'export_too_large', message: expect.stringContaining('50,000') },
    });
  });

  test('CSV has every line exactly once, although all check-in times are equal', async () => {
    const rows = await fetchCsvRows(team.rep, '/exports/orders.csv');
    const expectedCount = VISIT_COUNT * LINES_PER_VISIT;
    expect(rows.length).toBe(expectedCount);
    expect(new Set(rows.map((row) => row.Product)).size).toBe(expectedCount);
  });

  test('a push succeeds while more downloads are stalled than the pool has connections', async () => {
    await Promise.all(buildArray(POOL_SIZE + 1, startStalledDownload));
    expect(await team.rep.fetchStatus('POST', '/visits', buildVisit(team.customer))).toBe('200');
  });
});
