// Usage: seedSample.mts <database URL> <photo directory>. Playwright cannot load the server's modules.
import { seedDatabase } from '../../../dev/sample/seedDatabase';
import { connectDatabase } from '../../../server/src/database/connect';
import { systemClock } from '../../../src/domain/clock';

const HISTORY_DAY_COUNT = 5;
const LOCAL_HOUR = 14;

/** Returns a zone in which it is now `LOCAL_HOUR`, so that the sample day is the same at any hour. */
function getAfternoonZone() {
  const offsetHours = LOCAL_HOUR - new Date().getUTCHours();
  // The sign in these names is the opposite of the offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

const [databaseUrl, photoDir] = process.argv.slice(2);
const db = connectDatabase(databaseUrl);
await seedDatabase({
  db,
  photoDir,
  importWorkerUrl: new URL('../../../dev/importWorker.mjs', import.meta.url).href,
  clock: systemClock,
  timeZone: getAfternoonZone(),
  historyDayCount: HISTORY_DAY_COUNT,
});
await db.destroy();
