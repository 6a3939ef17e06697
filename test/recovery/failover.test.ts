// Two server processes on one database. `npm run test:failover` selects the full run.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connectDatabase } from '../../server/src/database/connect';
import { MINUTE, SECOND } from '../../src/domain/clock';
import { addCustomer, clockIn, CRACKERS, takePhoto, TEA, visit } from '../app/sync/fieldWork';
import { outboxOf, recordsOn } from '../app/sync/harness';
import { save } from '../support/calls';
import { widthOf } from '../support/jpeg';
import { openPhone, startTeam } from '../support/people';
import { at, TODAY, TOMORROW } from '../support/samples';
import { createDeployment } from './deployment';
import { createTrafficLog } from './trafficLog';

const IS_FULL_RUN = process.env.FAILOVER_RUN === 'full';
const PHONE_COUNT = 20;
const KILL_COUNT = IS_FULL_RUN ? 20 : 1;
const DISCONNECTS_PER_KILL = 5;
const TIMEOUT_MS = (2 + KILL_COUNT) * MINUTE;

const deployment = createDeployment();
const phones = [];
let storage, db, admin, killFunctions, versionBeforeDowntime;

const getSortedIds = (records) => records.map(({ id }) => id).sort();
const selectRows = (table) => db.selectFrom(table).selectAll().execute();
const readTeamVersion = async () => (await selectRows('teamHeads'))[0].version;
const syncAllPhones = () => Promise.all(phones.map(({ book }) => book.sync.runAll()));

async function clockInAllPhones() {
  await Promise.all(phones.map((phone) => clockIn(phone)));
  await syncAllPhones();
}

async function startProcessesAt(instant) {
  deployment.clock.set(instant);
  killFunctions = await Promise.all([
    deployment.startProcess(storage),
    deployment.startProcess(storage),
  ]);
}

// Every rep clocks in, no server runs overnight, and both processes start the next morning.
beforeAll(async () => {
  storage = await deployment.createStorage();
  db = connectDatabase(storage.DATABASE_URL);
  const stopServer = await deployment.startServer(storage);
  const team = await startTeam(deployment);
  admin = team.admin;
  for (const product of [TEA, CRACKERS]) await save(admin, 'products', product);
  while (phones.length < PHONE_COUNT) phones.push(await openPhone(await team.join()));
  await clockInAllPhones();
  await stopServer();

  versionBeforeDowntime = await readTeamVersion();
  await startProcessesAt(at('08:00', TOMORROW));
}, TIMEOUT_MS);

afterAll(async () => {
  await db.destroy();
  await deployment.close();
});

describe('when two processes start after downtime over midnight', () => {
  test('every open day is closed at 23:59 with one flag', async () => {
    const days = await db.selectFrom('attendance').selectAll().where('date', '=', TODAY).execute();
    const expectedDay = { state: 'out', outAt: at('23:59'), flags: [{ kind: 'no_clock_out' }] };
    expect(days).toMatchObject(phones.map(() => expectedDay));
  });

  test('each day is written once', async () => {
    expect(await readTeamVersion()).toBe(versionBeforeDowntime + PHONE_COUNT);
  });
});

describe(`after ${KILL_COUNT} SIGKILL and ${KILL_COUNT * DISCONNECTS_PER_KILL} database disconnects under load`, () => {
  const traffic = createTrafficLog();
  const submittedVisits = [];
  const acknowledgedBatches = [];
  const exitCodes = [];

  async function submitVisit(phone) {
    const customerId = await addCustomer(phone, `Toko ${randomUUID()}`);
    const photoWidth = 16 + phones.indexOf(phone);
    const photoId = await takePhoto(phone, photoWidth);
    const id = await visit(phone, customerId, [photoId]);
    submittedVisits.push({ id, customerId, photoId, photoWidth });
    await phone.book.sync.runAll();
  }

  /** The request fails if no order is waiting, or if a fault interrupts it. */
  async function requestBatch() {
    const [result] = await Promise.allSettled([admin.api.createOrderBatch(randomUUID())]);
    if (result.status === 'fulfilled') acknowledgedBatches.push(result.value);
  }

  /** Terminates the other connections to the test's database, until that interrupts a transaction. */
  async function disconnectDatabase() {
    for (;;) {
      const { rows } = await sql`
        select pg_terminate_backend(pid), xact_start from pg_stat_activity
        where datname = current_database() and application_name = 'roundbook'
          and pid <> pg_backend_pid()`.execute(db);
      if (rows.some(({ xactStart }) => xactStart !== null)) return;
      await traffic.waitForSuccesses(1);
    }
  }

  /** Runs `injectFaults` while every phone submits visits. */
  async function runUnderLoad(injectFaults) {
    let isRunning = true;
    const workloads = phones.map(async (phone) => {
      while (isRunning) await submitVisit(phone);
    });
    await Promise.all([...workloads, injectFaults().finally(() => (isRunning = false))]);
  }

  beforeAll(async () => {
    await clockInAllPhones();
    for (const { device } of phones) device.line.intercept(traffic.recordRequest);

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const serverIndex = killIndex % killFunctions.length;
      // The interval varies, so that faults interrupt pushes, pulls and uploads.
      const responsesPerFault = 8 + killIndex;
      await runUnderLoad(async () => {
        const batchRequests = [];
        for (let index = 0; index < DISCONNECTS_PER_KILL; index++) {
          await traffic.waitForSuccesses(responsesPerFault);
          await disconnectDatabase();
          batchRequests.push(requestBatch());
        }
        await traffic.waitForSuccesses(responsesPerFault);
        exitCodes.push(await killFunctions[serverIndex]());
        await Promise.all(batchRequests);
      });
      killFunctions[serverIndex] = await deployment.startProcess(storage);
    }

    // The first pass empties every outbox, and the second pulls what the first one pushed.
    await syncAllPhones();
    await syncAllPhones();
    await requestBatch();
  }, TIMEOUT_MS);

  test('no process exited before its SIGKILL', () => {
    expect(exitCodes).toEqual(Array(KILL_COUNT).fill(null));
  });

  // `history_changed` would mean that a commit was lost, and that a replay has concealed the loss.
  test('requests have failed only with 503 or a lost connection', () => {
    expect(['unavailable', 'unreachable', 'timed_out']).toEqual(
      expect.arrayContaining([...traffic.errorCodes]),
    );
  });

  test('no operation was rejected', () => {
    expect(traffic.operationResults.filter(({ status }) => status !== 200)).toEqual([]);
  });

  test('every outbox is empty', async () => {
    expect((await Promise.all(phones.map(outboxOf))).flat()).toEqual([]);
  });

  test('every acknowledged operation is stored', async () => {
    const storedIds = new Set(getSortedIds(await selectRows('operations')));
    expect(traffic.operationResults.filter(({ id }) => !storedIds.has(id))).toEqual([]);
  });

  test('every order is stored once, with its total', async () => {
    const { rows } = await sql`
      select visit_id as id, sum(line_total) as total from order_lines
      group by visit_id order by visit_id`.execute(db);
    expect(rows).toEqual(getSortedIds(submittedVisits).map((id) => ({ id, total: '45.50' })));
  });

  test('every photo is stored', { timeout: TIMEOUT_MS }, async () => {
    for (const { photoId, photoWidth } of submittedVisits)
      expect(await widthOf(await admin.api.downloadPhoto(photoId))).toBe(photoWidth);
  });

  test('every acknowledged batch is stored', async () => {
    expect(getSortedIds(await selectRows('orderBatches'))).toEqual(
      expect.arrayContaining(getSortedIds(acknowledgedBatches)),
    );
  });

  test('every order is in exactly one batch', async () => {
    const entries = await selectRows('orderBatchEntries');
    expect(entries.map(({ visitId }) => visitId).sort()).toEqual(getSortedIds(submittedVisits));
  });

  test('every phone has pulled the customers of all phones', async () => {
    const expectedIds = submittedVisits.map(({ customerId }) => customerId).sort();
    for (const phone of phones)
      expect(getSortedIds(await recordsOn(phone, 'customers'))).toEqual(expectedIds);
  });
});

// The servers' timers fire after one minute of real time.
test.runIf(IS_FULL_RUN)(
  'two running processes close each day once at 23:59',
  { timeout: TIMEOUT_MS },
  async () => {
    await Promise.all(killFunctions.map((killProcess) => killProcess()));
    const initialVersion = await readTeamVersion();
    await startProcessesAt(at('23:58', TOMORROW));

    const openDays = db.selectFrom('attendance').select('id').where('state', '=', 'in');
    await expect
      .poll(() => openDays.execute(), { timeout: TIMEOUT_MS, interval: SECOND })
      .toEqual([]);
    expect(await readTeamVersion()).toBe(initialVersion + PHONE_COUNT);
  },
);
