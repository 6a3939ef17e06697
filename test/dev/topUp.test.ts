import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSeedFixture, type SeedFixture } from './seedFixture';

const SEED_TIME = '2026-03-10T10:00:00Z';
const TOP_UP_TIME = '2026-03-11T14:00:00Z';
const SUBMITTED_VISITS_QUERY = `SELECT id, check_in_at, order_total FROM visits WHERE status = 'submitted'`;

describe('a top-up on the next day', () => {
  let fixture: SeedFixture;
  let visitsBeforeTopUp: unknown[];

  beforeAll(async () => {
    fixture = await createSeedFixture();
    await fixture.runSeeder(SEED_TIME);
    visitsBeforeTopUp = await fixture.queryRows(SUBMITTED_VISITS_QUERY);
    await fixture.withSession('arif@example.com', SEED_TIME, ({ client }) =>
      client.postJson('/attendance', {
        id: randomUUID(),
        inAt: SEED_TIME,
        inLat: -6.92,
        inLng: 107.61,
        inAccuracyM: 8,
      }),
    );
    await fixture.runSeeder(TOP_UP_TIME);
  });
  afterAll(() => fixture.cleanUp());

  function listVisits(email: string, day: string) {
    return fixture.queryRows(
      `SELECT visits.status FROM visits JOIN accounts ON accounts.id = user_id
       WHERE email = '${email}' AND date = '${day}'`,
    );
  }

  test('adds visits for the new day', async () => {
    expect(await listVisits('dewi@example.com', '2026-03-11')).toContainEqual({
      status: 'submitted',
    });
  });

  test('submits the visit that was in progress at the previous seed time', async () => {
    const visits = await listVisits('eko@example.com', '2026-03-10');

    expect(visits).toContainEqual({ status: 'submitted' });
    expect(visits).not.toContainEqual({ status: 'in_progress' });
  });

  test('leaves submitted visits unchanged', async () => {
    expect(await fixture.queryRows(SUBMITTED_VISITS_QUERY)).toEqual(
      expect.arrayContaining(visitsBeforeTopUp),
    );
  });

  test('keeps exactly one corrected and one cancelled order', async () => {
    const rows = await fixture.queryRows(
      `SELECT correction ->> 'type' AS type
       FROM visits, jsonb_array_elements(order_corrections) AS correction ORDER BY type`,
    );

    expect(rows).toEqual([{ type: 'cancelled' }, { type: 'corrected' }]);
  });

  test('creates no duplicate visits', async () => {
    const duplicates = await fixture.queryRows(
      'SELECT customer_id, date FROM visits GROUP BY customer_id, date HAVING count(*) > 1',
    );

    expect(duplicates).toEqual([]);
  });

  test('adds no visits to a day on which the user clocked in manually', async () => {
    expect(await listVisits('arif@example.com', '2026-03-10')).toEqual([]);
  });
});
