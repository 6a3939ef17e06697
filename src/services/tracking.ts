import { withinHours, type Attendance } from '../domain/attendance';
import { dayOf, toInstant, type Day } from '../domain/days';
import { GOOD_ACCURACY_M, isInaccurate } from '../domain/geo';
import { isPingDue, type Ping } from '../domain/trail';
import type { Book } from './book';
import { readIdentity } from './identity';
import type { Device, LocationReading } from './platform';
import { loadSession } from './session';
import { openBook } from './openBook';
import type { Reader } from './store/database';
import { NewerDataError } from './store/migrations';
import { readAttendance } from './workday';

/**
 * Handles the tracker's positions, also in the headless background task. A due ping starts a sync,
 * which pushes the outbox. Stops the tracker if nobody is clocked in, or if the schema is newer.
 */
export async function processPositions(device: Device, readings: LocationReading[]): Promise<void> {
  try {
    const book = await signedInBook(device);
    if (book) {
      // If the insert fails, as on a full disk, the outbox is still pushed.
      const storedCount = await keepPings(book, readings).catch((error: unknown) => {
        console.warn('Failed to store pings', error);
        return null;
      });
      if (storedCount === 0 && (await isClockedIn(book))) return;
      // The sync precedes `tracker.stop`, after which the system may suspend the app.
      await book.sync.run();
    }
    // Read again, because the session or the attendance may have changed during the sync.
    if (!(await isClockedIn(await signedInBook(device)))) await device.tracker.stop();
  } catch (error) {
    console.warn('The location task failed', error);
    if (error instanceof NewerDataError) await device.tracker.stop();
  }
}

async function signedInBook(device: Device): Promise<Book | null> {
  const session = await loadSession(device.secureStorage);
  return session && openBook(device, session);
}

async function readToday(sql: Reader, { userId, clock }: Book): Promise<Attendance | null> {
  const now = toInstant(clock.now());
  const { zone } = await readIdentity(sql, userId);
  return readAttendance(sql, userId, dayOf(now, zone), now);
}

async function isClockedIn(book: Book | null): Promise<boolean> {
  const today = await book?.db.read((sql) => readToday(sql, book));
  return today?.state === 'in';
}

/** Stores the readings within today's hours that are due as pings, and answers with how many. */
function keepPings(book: Book, readings: readonly LocationReading[]): Promise<number> {
  return book.db.write(async (tx) => {
    const today = await readToday(tx, book);
    if (!today) return 0;
    const isWorkTime = withinHours(today);
    const atWork = readings
      .filter(({ at }) => isWorkTime(at))
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

    let kept = 0;
    for (const reading of atWork) {
      if (!isPingDue(await pingBefore(tx, today.date, reading), reading)) continue;
      await tx.run('INSERT OR REPLACE INTO pings (at, date, data) VALUES (?, ?, ?)', [
        reading.at,
        today.date,
        JSON.stringify(reading),
      ]);
      kept += 1;
    }
    return kept;
  });
}

/** A good reading is measured from the last good ping, because the day's distance skips the others. */
async function pingBefore(sql: Reader, date: Day, reading: LocationReading): Promise<Ping | null> {
  const [row] = await sql.all<{ data: string }>(
    `SELECT data FROM pings WHERE date = ? AND at <= ?
     AND (? OR coalesce(json_extract(data, '$.accuracyM'), 0) <= ?) ORDER BY at DESC LIMIT 1`,
    [date, reading.at, Number(isInaccurate(reading.accuracyM)), GOOD_ACCURACY_M],
  );
  return row ? (JSON.parse(row.data) as Ping) : null;
}
