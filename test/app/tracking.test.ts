import { afterEach, describe, expect, test, vi } from 'vitest';
import { instantAt } from '../../src/domain/days';
import { forgetSession } from '../../src/services/session';
import { periodKey } from '../../src/services/store/tables';
import { processPositions } from '../../src/services/tracking';
import { fakeClock } from '../support/fakeClock';
import { memoryBackend } from '../support/memoryBackend';
import { openPhone, startTeam } from '../support/people';

const TODAY = '2026-02-02';
const METRES_PER_DEGREE = 111_195;

const toTimestamp = (localTime: string) => instantAt(TODAY, localTime, 'Asia/Jakarta');

function createPosition(localTime: string, northOffsetM: number, accuracyM: number | null = 10) {
  const lat = northOffsetM / METRES_PER_DEGREE;
  return { at: toTimestamp(localTime), lat, lng: 106.8, accuracyM, mocked: false };
}

/** Creates a signed-in rep with no attendance record, whose tracker is running at 12:00. */
async function createRep() {
  const clock = fakeClock(toTimestamp('08:00'));
  const person = await (await startTeam(memoryBackend(clock))).join();
  const { device, book } = await openPhone(person);
  device.tracking = true;
  clock.set(toTimestamp('12:00'));

  /** Writes a clock-in at 08:00 directly to the server, as a second device would. */
  async function pushAttendance(clockOut: { outAt?: string } = {}) {
    const record = { inAt: toTimestamp('08:00'), inLat: 0, inLng: 106.8, ...clockOut };
    const at = toTimestamp('12:00');
    await person.api.push({ operations: [{ id: book.newId(), kind: 'attendance', at, record }] });
  }

  async function readPingTimestamps() {
    const rows = await book.db.read((sql) =>
      sql.all<{ at: string }>('SELECT at FROM pings ORDER BY at'),
    );
    return rows.map((row) => row.at);
  }

  return { api: person.api, device, book, pushAttendance, readPingTimestamps };
}

async function createClockedInRep() {
  const rep = await createRep();
  await rep.pushAttendance();
  await rep.book.sync.run();
  return rep;
}

/** The rep worked from 08:00 to 11:00. */
async function createClockedOutRep() {
  const rep = await createRep();
  await rep.pushAttendance({ outAt: toTimestamp('11:00') });
  await rep.book.sync.run();
  return rep;
}

async function createSignedOutRep() {
  const rep = await createClockedInRep();
  await forgetSession(rep.device.secureStorage);
  return rep;
}

/** The rep never clocked out, and is offline at 23:59:30. */
async function createAutoClosedRep() {
  const rep = await createClockedInRep();
  rep.device.line.fail('unreachable');
  rep.device.clock.set(toTimestamp('23:59:30'));
  return rep;
}

afterEach(() => void vi.restoreAllMocks());

describe('ping storage', () => {
  test('stores a ping every 100 m from positions delivered in reverse order', async () => {
    const { device, readPingTimestamps } = await createClockedInRep();
    const positions = [0, 60, 120, 180, 240].map((northOffsetM, minute) =>
      createPosition(`09:0${minute}`, northOffsetM),
    );
    await processPositions(device, positions.reverse());
    expect(await readPingTimestamps()).toEqual(['09:00', '09:02', '09:04'].map(toTimestamp));
  });

  test('stores a ping every 5 minutes while stationary', async () => {
    const { device, readPingTimestamps } = await createClockedInRep();
    for (const localTime of ['09:00', '09:04', '09:05'])
      await processPositions(device, [createPosition(localTime, 0, null)]);
    expect(await readPingTimestamps()).toEqual(['09:00', '09:05'].map(toTimestamp));
  });

  test('stores an accurate position 20 m from a preceding inaccurate one', async () => {
    const { device, readPingTimestamps } = await createClockedInRep();
    await processPositions(device, [
      createPosition('09:00', 0),
      createPosition('09:01', 480, 1500),
    ]);
    await processPositions(device, [createPosition('09:02', 500)]);
    expect(await readPingTimestamps()).toContain(toTimestamp('09:02'));
  });

  test('stores a position that follows one with a future timestamp', async () => {
    const { device, readPingTimestamps } = await createClockedInRep();
    await processPositions(device, [createPosition('15:00', 0)]);
    await processPositions(device, [createPosition('09:00', 500)]);
    expect(await readPingTimestamps()).toContain(toTimestamp('09:00'));
  });

  test('stores only positions between clock-in and clock-out', async () => {
    const { device, readPingTimestamps } = await createClockedOutRep();
    await processPositions(device, [
      createPosition('07:59', 0),
      createPosition('10:59', 200),
      createPosition('11:01', 400),
    ]);
    expect(await readPingTimestamps()).toEqual([toTimestamp('10:59')]);
  });

  test('stores no position after the automatic clock-out at 23:59', async () => {
    const { device, readPingTimestamps } = await createAutoClosedRep();
    await processPositions(device, [createPosition('23:58', 0), createPosition('23:59:30', 500)]);
    expect(await readPingTimestamps()).toEqual([toTimestamp('23:58')]);
  });

  test.each([
    ['before clock-in', createRep],
    ['after sign-out', createSignedOutRep],
  ])('stores no position %s', async (_state, createFixture) => {
    const { device, readPingTimestamps } = await createFixture();
    await processPositions(device, [createPosition('09:00', 0)]);
    expect(await readPingTimestamps()).toEqual([]);
  });
});

describe('background sync', () => {
  test('sends no request when no ping is due', async () => {
    const { device } = await createClockedInRep();
    await processPositions(device, [createPosition('09:00', 0)]);
    const requestCount = device.line.calls.length;
    await processPositions(device, [createPosition('09:04', 5)]);
    expect(device.line.calls).toHaveLength(requestCount);
  });

  test('pushes a position once when it is delivered twice concurrently', async () => {
    const { device } = await createClockedInRep();
    const pings = [createPosition('09:00', 0)];
    await Promise.all([processPositions(device, pings), processPositions(device, pings)]);
    expect(device.line.sent('push')).toMatchObject([{ operations: [{ record: { pings } }] }]);
  });

  test('pushes queued operations after a headless restart', async () => {
    const { api, device, book } = await createClockedInRep();
    device.line.fail('unreachable');
    const record = { date: TODAY, status: 'submitted', summary: 'Two shops were closed' } as const;
    await book.act(({ send }) =>
      send({ kind: 'reports', key: periodKey(book.userId, TODAY), record }),
    );

    const restartedDevice = device.restart();
    restartedDevice.line.mend();
    await processPositions(restartedDevice, [createPosition('12:00', 0)]);
    expect((await api.pull({})).changes.reports).toMatchObject([record]);
  });
});

describe('the tracker', () => {
  test.each([
    ['before clock-in', createRep],
    ['after clock-out', createClockedOutRep],
    ['after sign-out', createSignedOutRep],
    ['offline after the automatic clock-out at 23:59', createAutoClosedRep],
  ])('stops %s', async (_state, createFixture) => {
    const { device } = await createFixture();
    await processPositions(device, [createPosition('09:00', 0)]);
    expect(device.tracking).toBe(false);
  });

  test('stops when the sync pulls a clock-out from another device', async () => {
    const { device, pushAttendance } = await createClockedInRep();
    await pushAttendance({ outAt: toTimestamp('11:00') });
    await processPositions(device, [createPosition('12:00', 0)]);
    expect(device.tracking).toBe(false);
  });

  test('keeps running when the sync pulls a clock-in from another device', async () => {
    const { device, pushAttendance } = await createRep();
    await pushAttendance();
    await processPositions(device, [createPosition('09:00', 0)]);
    expect(device.tracking).toBe(true);
  });

  test('stops when the local database has a newer schema', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { device } = await createClockedInRep();
    for (const database of device.storage.databases.values())
      database.pragma('user_version = 9999');
    const restartedDevice = Object.assign(device.restart(), { tracking: true });
    await processPositions(restartedDevice, [createPosition('09:00', 0)]);
    expect(restartedDevice.tracking).toBe(false);
  });

  test('keeps running when a ping insert fails on a full disk', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { device } = await createClockedInRep();
    device.beforeSql = (sql) => {
      if (sql.includes('INTO pings')) throw new Error('database or disk is full');
    };
    await processPositions(device, [createPosition('09:00', 0)]);
    expect(device.tracking).toBe(true);
  });
});
