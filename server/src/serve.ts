import { access, constants, mkdir } from 'node:fs/promises';
import { buildApp, type AppOptions } from './app';
import { migrate } from './database/migrate';
import { startSchedule } from './schedule';
import { requestReplayIfRestored } from './sync/restore';

interface RunningServer {
  url: string;
  /** Finishes open requests and scheduled work. The database stays open: it is the caller's. */
  close(): Promise<void>;
}

export async function serve({
  host,
  port,
  ...options
}: AppOptions & { host: string; port: number }): Promise<RunningServer> {
  await mkdir(options.photoDir, { recursive: true });
  await access(options.photoDir, constants.W_OK);
  await migrate(options.db);
  await requestReplayIfRestored(options.db);
  const app = await buildApp(options);
  const url = await app.listen({ host, port });
  const stopSchedule = await startSchedule(options, app.log);
  return {
    url,
    async close() {
      await Promise.all([stopSchedule(), app.close()]);
    },
  };
}
