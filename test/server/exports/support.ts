import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { at, TODAY } from '../../support/samples';
import { buildOrderLines, buildVisit } from '../support/builders';

/** Returns the rows of the CSV file at `path`, as objects by header. */
export async function fetchCsvRows(client, path: string) {
  const text = (await client.get(path)).toString();
  return Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

/** Returns the rows of the .xlsx file at `path`, as objects by header. */
export async function fetchWorkbookRows(client, path: string) {
  const [headers, ...rows] = await readSheet(await client.get(path));
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]])),
  );
}

/** Submits an order of 45.50 in two lines, unless `fields` has other `orderLines`. */
export const submitOrder = ({ rep, customer }, fields = {}) =>
  rep.post('/visits', buildVisit(customer, { orderLines: buildOrderLines(), ...fields }));

const postCorrection = (manager, visit, reason: string, orderLines) =>
  manager.post('/orderCorrections', { id: randomUUID(), visitId: visit.id, reason, orderLines });

/** Replaces the order of `visit` with `qty` of its first product. */
export const correctOrder = (manager, visit, qty = 2) =>
  postCorrection(manager, visit, 'Wrong quantity', [{ ...visit.orderLines[0], qty }]);

export const cancelOrder = (manager, visit) => postCorrection(manager, visit, 'Shop refused', []);

/**
 * Inserts `visitCount` orders of `linesPerVisit` lines with SQL. All have the same check-in time,
 * and the product name of each line is unique.
 */
export async function insertOrders(db, { rep, customer }, visitCount: number, linesPerVisit = 1) {
  await sql`
    with inserted as (
      insert into visits (team_id, id, user_id, customer_id, customer_name, date, status, outcome,
        check_in_at, check_in_lat, check_in_lng, check_in_mocked, check_in_weak, check_in_distance_m,
        out_of_range, out_of_range_reason, display_photos, summary, order_total, order_line_count,
        lines_length, flags, deleted, version)
      select ${customer.teamId}, gen_random_uuid(), ${rep.id}, ${customer.id}, '', ${TODAY},
        'submitted', 'visited', ${at('09:00')}, 0, 0, false, false, 0, false, '', '{}', '',
        ${linesPerVisit}, ${linesPerVisit}, ${linesPerVisit * 200}, '[]', false, 1
      from generate_series(1, ${visitCount})
      returning team_id, id
    )
    insert into order_lines
      (team_id, visit_id, seq, id, product_id, product_name, qty, list_price, unit_price, line_total)
    select team_id, id, seq, id, id, id || '/' || seq, 1, 1, 1, 1
    from inserted, generate_series(1, ${linesPerVisit}) as seq`.execute(db);
}
