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

/** Exports `rowCount` customers, each with a unique non-ASCII note of 4,000 characters. */
async function exportLongNotes(rowCount: number) {
  const { admin, customer, teamId } = await fixture.createTeam();
  await fixture.insertCopies('customers', customer, rowCount - 1);
  await sql`
    update customers set notes = id || repeat('茶&', 1982)
    where team_id = ${teamId}`.execute(fixture.db);
  return admin.sendRequest('GET', '/exports/customers.xlsx');
}

test('a workbook of 50,000 order lines is exported', async () => {
  expect((await exportOrderLines(50_000, 80)).status).toBe(200);
});

test('a workbook of 50,001 order lines is refused with the limit', async () => {
  expectLimitError(await exportOrderLines(50_001, 80), '50,000');
});

test('a workbook of just under 20,000,000 characters is exported', async () => {
  expect((await exportLongNotes(4_900)).status).toBe(200);
});

test('a workbook of just over 20,000,000 characters is refused with the limit', async () => {
  expectLimitError(await exportLongNotes(5_000), '20,000,000');
});
