import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { readHead } from '../../../server/src/ledger/ledger';
import { runScheduledWork } from '../../../server/src/schedule';
import { LIMITS } from '../../../src/domain/limits';
import { at } from '../../support/samples';
import { createServerFixture } from '../support/fixture';
import { createImportClient, parseRows } from './fixtures';

const fixture = createServerFixture();
const createAdmin = async () => createImportClient(fixture, await fixture.createAdmin());

const FILE = 'Code,Name,Category,Grade\n001,Sari,Bakery,A\n002,=Maju,Bakery,Z';

/** Imports `FILE` into a new team as a tracked run. */
async function createFinishedRun() {
  const admin = await createAdmin();
  const runId = randomUUID();
  const result = await admin.importCustomers(FILE, { runId });
  return { admin, result, runPath: `/imports/runs/${runId}` };
}

describe('the request', () => {
  test('columns accepts a header or a list of headers', async () => {
    const admin = await createAdmin();
    const columns = { name: 'rs', address: ['numvoie', 'voie'] };
    await admin.importCustomers('rs,numvoie,voie\nSoleil,12,Rue Haute', { columns });
    expect(await admin.listCustomers()).toMatchObject([
      { name: 'Soleil', address: '12 Rue Haute' },
    ]);
  });

  test.each([
    [{ columns: '{name' }, 'columns: This must be of type JSON.'],
    [{ columns: { cost: 'Price' } }, 'columns: Use one of: sku, name, unit, unitPrice, active.'],
    [{ columns: { sku: ['Name', 'Price'] } }, 'columns.sku: At most 1 are allowed.'],
  ])('the fields %j are rejected', async (fields, expectedMessage) => {
    const admin = await createAdmin();
    const { body } = await admin.upload('products', 'Name,Price\nTea,2', fields);
    expect(body.message).toBe(expectedMessage);
  });

  test('a request without a file is rejected', async () => {
    const admin = await createAdmin();
    const { body } = await admin.sendRequest('POST', '/imports/customers', {});
    expect(body.message).toBe('file: This is required.');
  });

  test('a file past the size limit is rejected with the limit', async () => {
    const admin = await createAdmin();
    const { body } = await admin.upload('customers', Buffer.alloc(LIMITS.importBytes + 1, 'a'));
    expect(body).toEqual({ code: 'too_large', message: 'That is over the limit of 25 MB.' });
  });

  test("the worker's rejection of a file is a 400", async () => {
    const admin = await createAdmin();
    const response = await admin.upload('customers/columns', Buffer.from('Name\nCafé', 'latin1'));
    expect(response).toMatchObject({ status: 400, body: { code: 'import_encoding' } });
  });
});

describe('a dry run', () => {
  test('returns the result of the import', async () => {
    const admin = await createAdmin();
    const dryRunResult = await admin.importCustomers(FILE, { dryRun: true });
    expect(await admin.importCustomers(FILE)).toEqual(dryRunResult);
  });

  test('writes no record', async () => {
    const admin = await createAdmin();
    const { cursor } = await admin.pullChanges();
    await admin.importCustomers(FILE, { dryRun: true });
    expect(await admin.pullChanges(cursor)).toMatchObject({ customers: [], categories: [] });
  });

  test('lists the old and new value of each changed field', async () => {
    const { admin } = await createFinishedRun();
    const { preview } = await admin.importCustomers(FILE.replace('Bakery', 'Kiosk'), {
      dryRun: true,
    });
    expect(preview.updated).toMatchObject([
      { row: 2, name: 'Sari', changes: [{ field: 'category', before: 'Bakery', after: 'Kiosk' }] },
    ]);
  });
});

describe('a run', () => {
  test("reports its row count while it waits for the team's lock", async () => {
    const admin = await createAdmin();
    const runId = randomUUID();
    const getRun = async () => (await admin.sendRequest('GET', `/imports/runs/${runId}`)).body;
    let pendingImport;
    await fixture.server.db.transaction().execute(async (tx) => {
      await readHead(tx, admin.teamId, true);
      pendingImport = admin.importCustomers(FILE, { runId });
      await expect
        .poll(getRun, { timeout: 25_000 })
        .toEqual({ status: 'running', rowCount: 2, processedCount: 0, result: null });
    });
    await pendingImport;
  });

  test('has the result once it is done', async () => {
    const { admin, result, runPath } = await createFinishedRun();
    expect(await admin.get(runPath)).toEqual({
      status: 'done',
      rowCount: 2,
      processedCount: 2,
      result,
    });
  });

  test('is failed if its file is rejected', async () => {
    const admin = await createAdmin();
    const runId = randomUUID();
    await admin.upload('customers', '\n', { runId });
    expect((await admin.get(`/imports/runs/${runId}`)).status).toBe('failed');
  });

  test('is deleted after an hour', async () => {
    const { admin, runPath } = await createFinishedRun();
    fixture.clock.set(at('13:01'));
    await runScheduledWork({ db: fixture.server.db, clock: fixture.clock }, expect.unreachable);
    expect(await admin.fetchStatus('GET', runPath)).toBe('404 not_found');
  });
});

describe('downloads', () => {
  test('the problem file of a run that is no longer stored says how to get it again', async () => {
    const admin = await createAdmin();
    const { body } = await admin.sendRequest('GET', `/imports/runs/${randomUUID()}/problems.csv`);
    expect(body.message).toContain('kept for an hour. Choose the same file again');
  });

  test('the CSV problem file has each row after its number and cause, with formulas escaped', async () => {
    const { admin, runPath } = await createFinishedRun();
    expect(String(await admin.get(`${runPath}/problems.csv`))).toBe(
      '\ufeffSource row,Problem,Code,Name,Category,Grade\r\n' +
        `3,The team has no grade “Z”.,002,"'=Maju",Bakery,Z\r\n`,
    );
  });

  test.each(['csv', 'xlsx'])(
    'the %s problem file parses to the original values',
    async (format) => {
      const { admin, runPath } = await createFinishedRun();
      const { rows } = await parseRows(
        'customers',
        await admin.get(`${runPath}/problems.${format}`),
      );
      expect(rows).toEqual([{ code: '002', name: '=Maju', category: 'Bakery', grade: 'Z' }]);
    },
  );

  test.each(['csv', 'xlsx'])('the %s template has a column for every field', async (format) => {
    const admin = await createAdmin();
    const template = await admin.get(`/imports/products/template.${format}`);
    const { body } = await admin.upload('products/columns', template);
    expect(Object.values(body.columns).flat()).toEqual([
      'SKU',
      'Name',
      'Unit',
      'Unit price',
      'Active',
    ]);
  });
});
