import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { exportKindSchema } from '../../../src/domain/exports';
import { aCustomer, aLine, aProduct, TODAY } from '../../support/samples';
import { SPECIAL_NAMES } from '../../support/specialNames';
import { fetchCsvRows, fetchWorkbookRows } from '../exports/support';
import { buildVisit } from '../support/builders';
import { createServerFixture, PASSWORD } from '../support/fixture';

const fixture = createServerFixture();

describe('a team whose every name and note is a formula with markup', () => {
  const name = `=1+1 <img src=x> 100%_ O'Brien "{{name}}" $t(rules:id)`;
  const batchId = randomUUID();
  const DOWNLOADS = [
    ...exportKindSchema.options.map((kind) => [`${kind}.csv`, `/exports/${kind}.csv`]),
    ['order-batch-1.csv', `/order-batches/${batchId}.csv`],
  ];
  let admin;

  beforeAll(async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    admin = rep;
    await admin.patch('/me', { name });
    await admin.patch('/teams/current', { name });
    await admin.post('/customers', {
      id: customer.id,
      name,
      contact: name,
      address: name,
      notes: name,
    });
    const lines = [aLine(1, await admin.post('/products', aProduct({ name })))];
    const expenseLines = [{ type: 'gift', amount: '1', note: name }];
    await admin.post(
      '/visits',
      buildVisit(customer, { summary: name, orderLines: lines, stockLines: lines, expenseLines }),
    );
    await admin.post('/reports', { date: TODAY, summary: name, problems: name, tomorrow: name });
    await admin.post('/order-batches', { id: batchId });
  });

  test.each(DOWNLOADS)('%s has that text only after an apostrophe', async (_fileName, path) => {
    const cells = (await fetchCsvRows(admin, path)).flatMap(Object.values);
    expect(new Set(cells.filter((cell) => cell.includes('1+1')))).toEqual(new Set([`'${name}`]));
  });

  test.each(DOWNLOADS)('%s has none of that text in its file name', async (fileName, path) => {
    const { headers } = await admin.sendRequest('GET', path);
    expect(headers.get('content-disposition')).toBe(`attachment; filename="${fileName}"`);
  });
});

test('a workbook has each special name verbatim', async () => {
  const admin = await fixture.createAdmin();
  for (const name of SPECIAL_NAMES) await admin.post('/customers', aCustomer({ name }));
  const rows = await fetchWorkbookRows(admin, '/exports/customers.xlsx');
  expect(new Set(rows.map((row) => row.Name))).toEqual(new Set(SPECIAL_NAMES));
});

test('the sign-up mail does not contain the name from the form', async () => {
  const email = 'sari@example.com';
  await fixture.anonymous.post('/auth/signup', {
    email,
    password: PASSWORD,
    name: '<img src=x>\r\nBcc: other@example.com',
  });
  const { subject, text } = fixture.server.mails.find(({ to }) => to === email);
  expect(subject + text).not.toMatch(/img|Bcc/);
});
