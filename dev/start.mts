// The entry of `npm run dev`: prepares and seeds the database, then runs the server and Expo.
import { once } from 'node:events';
import { join } from 'node:path';
import { connectDatabase } from '../server/src/database/connect';
import { serve } from '../server/src/serve';
import { SECOND, systemClock } from '../src/domain/clock';
import { knownZone } from '../src/domain/days';
import { buildWebBundle, startExpo } from './launch/expo';
import { readNetworkConfig, type NetworkConfig } from './launch/networkConfig';
import { ensureDatabase } from './launch/postgres';
import { printingMailer } from './launch/printingMailer';
import { StartupError } from './launch/startupError';
import { formatStartupMessage } from './launch/startupMessage';
import { createSampleTileSource } from './map/sampleTiles';
import { seedDatabase, type SeedResult } from './sample/seedDatabase';

const SEED_MESSAGES: Record<SeedResult, string> = {
  seeded: 'now holds the sample team.',
  toppedUp: 'now holds sample work up to today.',
  upToDate: 'already holds the sample team.',
  realData: 'holds data that is not the sample, so no sample team or test logins were added.',
  foreignData: 'belongs to another application, so set DATABASE_URL to an empty database.',
};

const EXPO_EXIT_TIMEOUT_MS = 2 * SECOND;

const shutdownHooks: (() => Promise<unknown>)[] = [];
let isShuttingDown = false;

async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  await Promise.allSettled(shutdownHooks.map((runHook) => runHook()));
  process.exit(exitCode);
}

function exitWithError(error: unknown): void {
  if (!isShuttingDown) console.error(error instanceof StartupError ? error.message : error);
  void shutDown(1);
}

/** Starts Expo as a child process. When either process exits, the other does too. */
function superviseExpo(network: NetworkConfig): void {
  const expoProcess = startExpo(network);
  const expoExit = once(expoProcess, 'exit');
  shutdownHooks.push(() => {
    expoProcess.kill();
    // Expo cannot handle SIGTERM while a large rebuild blocks its event loop.
    setTimeout(() => expoProcess.kill('SIGKILL'), EXPO_EXIT_TIMEOUT_MS);
    return expoExit;
  });
  process.on('exit', () => expoProcess.kill());
  expoExit.then(
    ([exitCode, signal]) => exitWithError(new StartupError(`Expo exited (${exitCode ?? signal}).`)),
    exitWithError,
  );
}

async function startDevelopment(): Promise<void> {
  const network = await readNetworkConfig();
  const database = await ensureDatabase(process.env.DATABASE_URL || undefined);

  console.log(`Preparing the database ${database.name} and building the app.`);
  superviseExpo(network);
  const webBuild = buildWebBundle(network).catch(exitWithError);

  const dependencies = {
    db: connectDatabase(database.url),
    clock: systemClock,
    photoDir: join(import.meta.dirname, '.data', encodeURIComponent(database.name), 'photos'),
    importWorkerUrl: new URL('importWorker.mjs', import.meta.url).href,
  };
  const timeZone = knownZone(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? 'UTC';
  const seedResult = await seedDatabase({ ...dependencies, timeZone });
  const seedMessage = `The database ${database.name} ${SEED_MESSAGES[seedResult]}`;
  if (seedResult === 'foreignData') throw new StartupError(seedMessage);
  console.log(seedMessage);

  const server = await serve({
    ...dependencies,
    mailer: printingMailer,
    tileSource: createSampleTileSource(),
    logger: { level: 'warn' },
    host: network.host,
    port: network.apiPort,
  });
  shutdownHooks.push(() => server.close());

  const isBuilt = await webBuild;
  if (isShuttingDown) return;
  if (!isBuilt) console.error('The web bundle failed to build. The page shows the error.');
  console.log(formatStartupMessage(network, seedResult !== 'realData'));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(0));
startDevelopment().catch(exitWithError);
