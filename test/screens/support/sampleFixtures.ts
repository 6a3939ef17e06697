import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEPOT } from '../../../dev/sample/town';
import { SAMPLE_PASSWORD } from '../../../dev/sample/users';
import { test as base, button, field, standAt } from '../../browser/support/fixtures';
import { createTestDatabase } from '../../support/postgres';
import { startProductionServer } from '../../support/productionServer';

/** The browser tests' fixtures, on a server that also holds the sample team. */
export const test = base.extend({
  server: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      const photoDir = await mkdtemp(join(tmpdir(), 'roundbook-photos-'));
      const seedArgs = ['test/screens/support/seedSample.mts', database.url, photoDir];
      execFileSync(process.execPath, ['--import', 'tsx', ...seedArgs]);
      const server = await startProductionServer({
        DATABASE_URL: database.url,
        PHOTO_DIR: photoDir,
      });
      await provide({ ...server, databaseUrl: database.url });
      await server.close();
      await Promise.all([database.drop(), rm(photoDir, { recursive: true })]);
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Returns a synced page of the sample user with this first name, such as `dewi`. */
  openSampleApp: ({ openApp }, provide) =>
    provide(async (firstName: string) => {
      const page = await openApp();
      await standAt(page, DEPOT);
      await field(page, 'Email').fill(`${firstName}@example.com`);
      await field(page, 'Password').fill(SAMPLE_PASSWORD);
      await button(page, 'Sign in').click();
      await page.getByText('all synced').waitFor();
      return page;
    }),
});
