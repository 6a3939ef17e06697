import { EventEmitter, once } from 'node:events';
import { existsSync } from 'node:fs';
import { buildApp } from '../../server/src/app';
import { migrate } from '../../server/src/database/migrate';
import type { Database } from '../../server/src/database/tables';
import type { Clock } from '../../src/domain/clock';
import { addDays, dayOf, type Day } from '../../src/domain/days';
import { openSessions, registerTeam } from './accounts';
import { ApiClient } from './apiClient';
import { listDays } from './calendar';
import { uploadShelfPhotos } from './photos';
import { RecordSeeder } from './recordSeeder';
import {
  detectDatabaseContent,
  loadSeedState,
  saveSeedState,
  withSeedLock,
  type SeedState,
} from './seedState';

interface SeedOptions {
  db: Database;
  photoDir: string;
  importWorkerUrl: string;
  clock: Clock;
  /** The time zone of a new sample team. An existing one keeps its own. */
  timeZone: string;
  historyDayCount?: number;
}

export type SeedResult = 'seeded' | 'toppedUp' | 'upToDate' | 'realData' | 'foreignData';

const DEFAULT_HISTORY_DAY_COUNT = 42;
const FUTURE_DAY_COUNT = 14;

/** Seeds an empty database, or tops up one that it seeded before. Any other is left unchanged. */
export function seedDatabase(options: SeedOptions): Promise<SeedResult> {
  const { db, photoDir, clock, timeZone, historyDayCount = DEFAULT_HISTORY_DAY_COUNT } = options;
  return withSeedLock(db, async () => {
    const storedState = await loadSeedState(db);
    if (!storedState) {
      const content = await detectDatabaseContent(db);
      if (content !== 'empty') return content;
    }
    await migrate(db);

    const now = clock.now();
    const today = dayOf(now, storedState?.timeZone ?? timeZone);
    const earliestDay = addDays(today, -historyDayCount);
    const lastCompletedDay = storedState?.lastCompletedDay ?? '';
    // In a fresh clone the database may be current while photoDir is missing.
    if (lastCompletedDay > today || (lastCompletedDay === today && existsSync(photoDir)))
      return 'upToDate';

    const state = storedState ?? {
      timeZone,
      firstDay: earliestDay,
      seedTimes: {},
      lastCompletedDay: null,
    };
    state.seedTimes[today] ??= now;
    // Saved first, so that the next run resumes an interrupted one instead of reporting realData.
    await saveSeedState(db, state);
    const startDay = lastCompletedDay > earliestDay ? lastCompletedDay : earliestDay;
    await writeSampleData(
      options,
      state,
      now,
      listDays(startDay, addDays(today, FUTURE_DAY_COUNT)),
    );
    await saveSeedState(db, { ...state, lastCompletedDay: today });
    return lastCompletedDay ? 'toppedUp' : 'seeded';
  });
}

/** Writes the data for `days` through an in-process server. */
async function writeSampleData(
  { db, photoDir, importWorkerUrl, clock }: SeedOptions,
  state: SeedState,
  now: number,
  days: readonly Day[],
): Promise<void> {
  const mailEvents = new EventEmitter();
  const app = await buildApp({
    db,
    photoDir,
    importWorkerUrl,
    clock,
    mailer: { send: async ({ text }) => void mailEvents.emit('mail', text) },
  });
  try {
    const anonymousClient = new ApiClient(app);
    if (!state.lastCompletedDay) {
      const waitForMail = (): Promise<string> => once(mailEvents, 'mail').then(([text]) => text);
      await registerTeam(anonymousClient, { timeZone: state.timeZone, waitForMail });
    }
    const sessions = await openSessions(anonymousClient);
    await new RecordSeeder(sessions, state, now).seedDays(days);
    await uploadShelfPhotos(sessions);
    for (const { client } of sessions) await client.postJson('/auth/logout');
  } finally {
    await app.close();
  }
}
