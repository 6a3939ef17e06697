import { describe, expect, onTestFinished, test } from 'vitest';
import { runScheduledWork } from '../../server/src/schedule';
import { serve } from '../../server/src/serve';
import { DAY, MINUTE } from '../../src/domain/clock';
import { aClockIn, at, TOMORROW } from '../support/samples';
import { buildArray } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

const AUTO_CLOSED_DAY = {
  state: 'out',
  outAt: at('23:59'),
  autoClosed: true,
  flags: [{ kind: 'no_clock_out' }],
};

function runScheduleAt(instant: string) {
  fixture.clock.set(instant);
  return runScheduledWork({ db: fixture.server.db, clock: fixture.clock }, (error) =>
    expect.fail(String(error)),
  );
}

/** Starts a second server on the fixture's database, with timers that `fixture.clock` fires. */
async function startServerWithTimers() {
  const { db, photoDir } = fixture.server;
  const mailer = { send: async () => {} };
  const server = await serve({
    db,
    photoDir,
    mailer,
    clock: fixture.clock,
    host: '127.0.0.1',
    port: 0,
  });
  onTestFinished(server.close);
}

describe('a day with a clock-in at 08:00 and no clock-out', () => {
  test('is still open at 23:58', async () => {
    const { rep } = await fixture.createSoloTeam();
    await runScheduleAt(at('23:58'));
    expect((await rep.pullChanges()).attendance).toMatchObject([{ state: 'in' }]);
  });

  test('is closed and flagged at 23:59', async () => {
    const { rep } = await fixture.createSoloTeam();
    const { cursor } = await rep.pullChanges();
    await runScheduleAt(at('23:59'));
    expect(await rep.pullChanges(cursor)).toMatchObject({
      attendance: [AUTO_CLOSED_DAY],
      travel: [],
    });
  });

  test('is flagged once when several runs overlap', async () => {
    const { rep } = await fixture.createSoloTeam();
    await Promise.all(buildArray(3, () => runScheduleAt(at('23:59'))));
    expect((await rep.pullChanges()).attendance).toMatchObject([AUTO_CLOSED_DAY]);
  });

  test('becomes 9.08 confirmed hours when the 17:05 clock-out arrives the next day', async () => {
    const { rep } = await fixture.createSoloTeam();
    await runScheduleAt(at('07:00', TOMORROW));
    await rep.post('/attendance', aClockIn({ outAt: at('17:05') }));
    expect((await rep.get('/attendance?month=2027-01')).items).toMatchObject([
      {
        attendance: { autoClosed: false, flags: [] },
        counts: { hours: 9.08, hoursUnconfirmed: false },
      },
    ]);
  });

  test('is closed on arrival when the clock-in syncs the next day', async () => {
    const rep = await fixture.createAdmin();
    fixture.clock.set(at('07:00', TOMORROW));
    expect(await rep.post('/attendance', aClockIn())).toMatchObject(AUTO_CLOSED_DAY);
  });

  test("is closed by a running server's timer", async () => {
    const { rep } = await fixture.createSoloTeam();
    const getState = async () => (await rep.pullChanges()).attendance[0].state;
    fixture.clock.set(at('23:57'));
    await startServerWithTimers();
    await fixture.clock.advance(2 * MINUTE);
    await expect.poll(getState, { timeout: 30_000 }).toBe('out');
  });

  test('is closed at startup when the server was down at 23:59', async () => {
    const { rep } = await fixture.createSoloTeam();
    fixture.clock.set(at('07:00', TOMORROW));
    await startServerWithTimers();
    expect((await rep.pullChanges()).attendance).toMatchObject([AUTO_CLOSED_DAY]);
  });
});

test.each(['tokens', 'mailedCodes', 'throttles'])(
  'expired rows of %s are deleted',
  async (table) => {
    const { email } = await fixture.createAccount();
    await fixture.anonymous.post('/auth/forgot', { email });
    await runScheduleAt(new Date(fixture.clock.now() + 100 * DAY).toISOString());
    expect(await fixture.server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  },
);
