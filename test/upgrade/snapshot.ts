// A snapshot is the data that one release stored on a server and on a phone.
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { httpConnector } from '../../src/api/httpBackend';
import { MIGRATIONS as PHONE_MIGRATIONS } from '../../src/services/store/migrations';

const SNAPSHOTS_DIRECTORY = 'test/upgrade/snapshots';
const SERVER_MIGRATIONS_DIRECTORY = 'server/migrations';

/** The local database's name derives from the session's URL, so that URL must not contain a random port. */
const SESSION_URL = 'https://sales.example.com';

/** Returns a `TestBackend` whose sessions store `SESSION_URL`, while all requests go to `server`. */
export function createBackend(server, clock) {
  const connector = (deviceClock) => (connection) =>
    httpConnector(deviceClock)({ ...connection, serverUrl: server.url });
  return { ...server, url: SESSION_URL, clock, connector };
}

const computeChecksum = (text: string) =>
  createHash('sha256').update(text.replaceAll('\r\n', '\n')).digest('hex');

/** Returns the checksums of the server's migrations by name, and of the phone's in order. */
export function computeMigrationChecksums() {
  const serverEntries = readdirSync(SERVER_MIGRATIONS_DIRECTORY).map((fileName) => [
    fileName.replace(/\.ts$/, ''),
    computeChecksum(readFileSync(join(SERVER_MIGRATIONS_DIRECTORY, fileName), 'utf8')),
  ]);
  return {
    server: Object.fromEntries(serverEntries),
    phone: PHONE_MIGRATIONS.map(computeChecksum),
  };
}

/** Each of `serverRows` and `phoneRows` is `[table, row]`. Throws EEXIST if `version` has a snapshot. */
export function writeSnapshot(version: string, { serverRows, phoneRows, ...manifest }) {
  const directory = join(SNAPSHOTS_DIRECTORY, version);
  const formatRows = (rows) => rows.map((row) => `${JSON.stringify(row)}\n`).join('');
  mkdirSync(SNAPSHOTS_DIRECTORY, { recursive: true });
  mkdirSync(directory);
  writeFileSync(join(directory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  writeFileSync(join(directory, 'server.jsonl'), formatRows(serverRows));
  writeFileSync(join(directory, 'phone.jsonl'), formatRows(phoneRows));
}

export function readSnapshots() {
  return readdirSync(SNAPSHOTS_DIRECTORY).map((version) => {
    const readText = (fileName) =>
      readFileSync(join(SNAPSHOTS_DIRECTORY, version, fileName), 'utf8');
    const readRows = (fileName) =>
      readText(fileName)
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    return {
      version,
      ...JSON.parse(readText('manifest.json')),
      serverRows: readRows('server.jsonl'),
      phoneRows: readRows('phone.jsonl'),
    };
  });
}
