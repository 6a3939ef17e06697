// Writes the snapshot of the version in package.json. Run it with `npm run snapshot`.
import { toInstant } from '../../src/domain/days';
import { fakeClock } from '../support/fakeClock';
import { at } from '../support/samples';
import { startTestServer } from '../support/server';
import { dumpPhone } from './phoneStorage';
import { runScenario } from './scenario';
import { dumpServer } from './serverStorage';
import { computeMigrationChecksums, createBackend, writeSnapshot } from './snapshot';

const clock = fakeClock(at('08:00'));
const server = await startTestServer({ clock });
try {
  const { phone, visitIds } = await runScenario(createBackend(server, clock));
  writeSnapshot(process.env.npm_package_version, {
    checksums: computeMigrationChecksums(),
    now: toInstant(clock.now()),
    ...visitIds,
    ...dumpPhone(phone.device),
    ...(await dumpServer(server)),
  });
} finally {
  await server.close();
}
