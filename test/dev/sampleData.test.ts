import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSeedFixture, type SeedFixture } from './seedFixture';

describe.each([
  { label: 'just after midnight on a Sunday', today: '2026-03-08', time: '00:05' },
  { label: 'late on a Tuesday', today: '2026-03-10', time: '23:50' },
])('a sample seeded $label', ({ today, time }) => {
  const now = `${today}T${time}:00Z`;
  let fixture: SeedFixture;

  beforeAll(async () => {
    fixture = await createSeedFixture();
    await fixture.runSeeder(now);
  });
  afterAll(() => fixture.cleanUp());

  test('has a rep with both completed and remaining stops today', async () => {
    const rows = await fixture.queryRows(
      `SELECT DISTINCT plans.status FROM plans JOIN accounts ON accounts.id = user_id
       WHERE email = 'dewi@example.com' AND date = '${today}'`,
    );

    expect(rows).toEqual(expect.arrayContaining([{ status: 'visited' }, { status: 'planned' }]));
  });

  test('has no activity later than the seed time', async () => {
    const rows = await fixture.queryRows(
      `SELECT id FROM visits WHERE greatest(check_in_at, check_out_at) > '${now}'
       UNION SELECT id FROM attendance WHERE greatest(in_at, out_at) > '${now}'`,
    );

    expect(rows).toEqual([]);
  });

  test('has plans for future days', async () => {
    expect(await fixture.queryRows(`SELECT id FROM plans WHERE date > '${today}'`)).not.toEqual([]);
  });

  test('reports upToDate on a second run that day', async () => {
    expect(await fixture.runSeeder(now)).toBe('upToDate');
  });
});
