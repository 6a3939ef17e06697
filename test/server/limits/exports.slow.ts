import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { insertOrders } from '../exports/support';
import { createCappedServerFixture, expectLimitError } from './fixture';

const fixture = createCappedServerFixture();

/** Exports `rowCount` order lines, each with a unique non-ASCII product name of `nameLength` characters. */
async function exportOrderLines(rowCount: number, nameLength: number) {
  const { admin, customer, teamId } = await fixture.createTeam();
  const team = { rep: admin, customer };
  await insertOrders(fixture.db, team, Math.floor(rowCount / 10), 10);
  await insertOrders(fixture.db, team, rowCount % 10, 1);
  await sql`
    update order_lines set product_name = rpad(product_name, ${nameLength}, '茶&')
    where team_id = ${teamId}`.execute(fixture.db);
  return admin.sendRequest('GET', '/exports/orders.xlsx');
}

test('a workbook of 50,000 order lines is exported', async () => {
  expect((await exportOrderLines(50_000, 80)).status).toBe(200);
});

test('a workbook of 50,001 order lines is refused with the limit', async () => {
  expectLimitError(await exportOrderLines(50_001, 80), '50,000');
});

test('a workbook of 50,000 customers with notes of 4,000 characters is exported', async () => {
  const { admin, customer } = await fixture.createTeam();
  // One character outside Latin-1 doubles the memory of a string.
  await admin.post('/customers', { id: customer.id, notes: '茶'.padEnd(4_000, 'x') });
  await fixture.insertCopies('customers', customer, 50_000 - 1);
  expect(await admin.fetchStatus('GET', '/exports/customers.xlsx')).toBe('200');
});
