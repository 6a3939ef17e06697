import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { COLLECTIONS, type Collection } from '../../../src/domain/feed';
import { readUnsent, readUnsentSubjects } from '../../../src/services/outbox/entries';
import { findRecords } from '../../../src/services/store/records';
import { save } from '../../support/calls';
import { fakeClock, type FakeClock } from '../../support/fakeClock';
import type { Call } from '../../support/line';
import { openPhone, startTeam, type Person, type Phone, type TestTeam } from '../../support/people';
import { realBackend, type RealBackend } from '../../support/realBackend';
import { aCustomer, at } from '../../support/samples';
import type { TestBackend } from '../../support/testBackend';
import { CRACKERS, TEA } from './fieldWork';

declare module 'vitest' {
  interface TestContext {
    server: RealBackend;
    clock: FakeClock;
    team: TestTeam;
    admin: Person;
    rep: Person;
    /** The rep's. */
    phone: Phone;
    shop: string;
  }
}

/** A team with two products, one shop, and a rep whose phone has synced. */
export async function startMorning(backend: TestBackend) {
  backend.clock.set(at('08:00'));
  const team = await startTeam(backend);
  for (const product of [TEA, CRACKERS]) await save(team.admin, 'products', product);
  const { id: shop } = await save(team.admin, 'customers', aCustomer());
  const rep = await team.join();
  return { clock: backend.clock, team, admin: team.admin, rep, shop, phone: await openPhone(rep) };
}

/** Gives each test of the file its own morning on the real server, at 08:00 in Jakarta. */
export function onTheServer() {
  let server: RealBackend;
  beforeAll(async () => {
    server = await realBackend(fakeClock(at('08:00')));
  });
  afterAll(() => server.close());
  beforeEach(async (context) => {
    Object.assign(context, { server }, await startMorning(server));
  });
}

export function recordsOn<C extends Collection>({ book }: Phone, collection: C) {
  return book.db.read((sql) => findRecords(sql, collection, 'ORDER BY key'));
}

export const outboxOf = ({ book }: Phone) => book.db.read((sql) => readUnsent(sql));

/** What the screens would mark as pending or failed. */
export async function unsentOn({ book }: Phone) {
  return Object.fromEntries(await book.db.read(readUnsentSubjects));
}

/** Cuts the phone's signal, does `work`, and lets the sync that follows it fail. */
export async function offline<T>({ book, device }: Phone, work: () => Promise<T>) {
  device.line.fail('unreachable');
  const result = await work();
  await book.sync.run();
  device.line.calls.length = 0;
  return result;
}

export function reconnect({ book, device }: Phone) {
  device.line.mend();
  return book.sync.runAll();
}

/** Starts a sync, and holds up the answer to its first such call, which the server has dealt with. */
export function syncUntil({ book, device }: Phone, name: Call['name']) {
  return new Promise<{ finish(): Promise<void> }>((reached) => {
    device.line.intercept(async (call, pass) => {
      if (call.name !== name) return pass();
      device.line.mend();
      const answer = await pass();
      return new Promise((deliver) =>
        reached({
          async finish() {
            deliver(answer);
            await syncing;
          },
        }),
      );
    });
    const syncing = book.sync.run();
  });
}

/** Nothing is left to send, and the phone holds just what a new one would pull. */
export async function expectInStep(phone: Phone, person: Person) {
  expect(phone.book.sync.status.obstacle).toBeNull();
  expect(await outboxOf(phone)).toEqual([]);
  expect(await unsentOn(phone)).toEqual({});
  const unconfirmed = 'SELECT key FROM shadows UNION ALL SELECT key FROM overlays';
  expect(await phone.book.db.read((sql) => sql.all(unconfirmed))).toEqual([]);
  const fresh = await openPhone(person);
  for (const name of COLLECTIONS)
    expect(await recordsOn(phone, name), name).toEqual(await recordsOn(fresh, name));
}
