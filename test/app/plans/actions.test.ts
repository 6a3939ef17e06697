import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { addDays } from '../../../src/domain/days';
import { LIMITS } from '../../../src/domain/limits';
import { getRecurrenceDates } from '../../../src/domain/plans';
import { discardOperations } from '../../../src/services/outbox/failures';
import {
  addStops,
  copyStops,
  removeStop,
  reorderStops,
  skipStop,
  undoSkip,
} from '../../../src/services/plans/actions';
import { save } from '../../support/calls';
import { TODAY } from '../../support/samples';
import { expectInStep, offline, outboxOf, reconnect, recordsOn } from '../sync/harness';
import { getNames, test } from './fixtures';

const TOMORROW = addDays(TODAY, 1);
const createIds = (length: number) => Array.from({ length }, () => randomUUID());

describe('addStops', () => {
  test('appends only the customers that are not in the plan', async ({ scenario }) => {
    await offline(scenario.phone, () => scenario.addToPlan(['D', 'A']));
    expect(getNames(await scenario.loadStops())).toEqual(['A', 'B', 'C', 'D']);
  });

  test('adds to no date if one date would exceed the stop limit', async ({
    scenario: { book, rep, loadStops },
  }) => {
    const customerIds = createIds(LIMITS.stopsPerDay);
    const result = addStops(book, { userId: rep.id, dates: [TOMORROW, TODAY], customerIds });
    await expect(result).rejects.toMatchObject({ code: 'plan_full', values: { date: TODAY } });
    expect(await recordsOn({ book }, 'plans')).toHaveLength((await loadStops()).length);
  });

  test('stores 600 stops with fewer than 40 SQL statements', async ({
    scenario: { phone, book, rep },
  }) => {
    const dates = getRecurrenceDates(TODAY, { intervalWeeks: 1, weekCount: 12 });
    const statements = [];
    phone.device.beforeSql = (sql) => statements.push(sql);
    await offline(phone, () =>
      addStops(book, { userId: rep.id, dates, customerIds: createIds(50) }),
    );
    expect(await outboxOf(phone)).toHaveLength(600);
    expect(statements.indexOf('COMMIT')).toBeLessThan(40);
  });
});

describe('reorderStops', () => {
  test('applies the order offline', async ({ scenario: { phone, book, stops, loadStops } }) => {
    await offline(phone, () => reorderStops(book, stops.toReversed()));
    expect(getNames(await loadStops())).toEqual(['C', 'B', 'A']);
  });

  test('is reverted by discarding its operations', async ({
    scenario: { phone, book, stops, loadStops },
  }) => {
    await offline(phone, () => reorderStops(book, stops.toReversed()));
    const entries = await outboxOf(phone);
    await book.db.write((tx) => discardOperations(tx, entries));
    expect(getNames(await loadStops())).toEqual(['A', 'B', 'C']);
  });

  test('replaces failed operations on the same stops', async ({
    scenario: { phone, book, stops, loadStops },
  }) => {
    await offline(phone, () => reorderStops(book, stops.toReversed()));
    await book.db.write((tx) =>
      tx.run("UPDATE outbox SET state = 'failed' WHERE state = 'waiting'"),
    );
    await reorderStops(book, (await loadStops()).toReversed());
    expect(await outboxOf(phone)).toMatchObject([{ state: 'waiting' }, { state: 'waiting' }]);
  });

  test('does not restore a stop that a manager removed concurrently', async ({
    scenario: { admin, phone, book, stops, loadStops },
  }) => {
    await offline(phone, () => reorderStops(book, stops.toReversed()));
    await save(admin, 'plans', { id: stops[0].id, deleted: true });
    await reconnect(phone);
    expect(getNames(await loadStops())).toEqual(['C', 'B']);
  });
});

describe('skipStop', () => {
  test('syncs the reason', async ({ scenario: { book, stops, fetchSnapshot } }) => {
    await skipStop(book, stops[0], ' Road closed ');
    await book.sync.run();
    expect((await fetchSnapshot()).items[0]).toMatchObject({
      status: 'skipped',
      skipReason: 'Road closed',
    });
  });

  test('rejects a blank reason', async ({ scenario: { book, stops } }) => {
    await expect(skipStop(book, stops[0], ' ')).rejects.toMatchObject({
      issues: [{ path: ['skipReason'] }],
    });
  });

  test('is reverted by undoSkip', async ({ scenario: { book, stops, loadStops } }) => {
    await skipStop(book, stops[0], 'Road closed');
    await undoSkip(book, stops[0]);
    await book.sync.run();
    expect(await loadStops()).toEqual(stops);
  });
});

describe('copyStops', () => {
  test('appends to the target date without duplicates', async ({
    scenario: { book, rep, stops, addToPlan, loadStops },
  }) => {
    await addToPlan(['D', 'B'], [TOMORROW]);
    await copyStops(book, stops, { userId: rep.id, dates: [TOMORROW] });
    await book.sync.run();
    expect(getNames(await loadStops(TOMORROW))).toEqual(['D', 'B', 'A', 'C']);
  });

  test('copies a skipped stop as planned', async ({
    scenario: { book, rep, stops, loadStops },
  }) => {
    await skipStop(book, stops[0], 'Road closed');
    await copyStops(book, await loadStops(), { userId: rep.id, dates: [TOMORROW] });
    expect((await loadStops(TOMORROW))[0]).toMatchObject({ status: 'planned', skipReason: '' });
  });

  test('omits archived customers', async ({ scenario: { book, rep, customerIds, loadStops } }) => {
    await save(rep, 'customers', { id: customerIds.B, archived: true });
    await book.sync.run();
    await copyStops(book, await loadStops(), { userId: rep.id, dates: [TOMORROW] });
    expect(getNames(await loadStops(TOMORROW))).toEqual(['A', 'C']);
  });
});

test('offline edits converge with the server after reconnecting', async ({
  scenario: { phone, book, rep, stops, addToPlan, loadStops },
}) => {
  await offline(phone, async () => {
    await removeStop(book, stops[0]);
    await addToPlan(['D', 'A']);
    await reorderStops(book, (await loadStops()).toReversed());
  });
  await reconnect(phone);
  expect(getNames(await loadStops())).toEqual(['A', 'D', 'C', 'B']);
  await expectInStep(phone, rep);
});

describe("a manager's edits to a subordinate's plan", () => {
  test('are applied over the snapshot while unsent', async ({
    scenario: { stops, addToPlan, fetchSnapshot, loadRemoteStops },
    managerPhone,
  }) => {
    const { book } = managerPhone;
    await offline(managerPhone, async () => {
      await reorderStops(book, stops.toReversed());
      await removeStop(book, stops[1]);
      await addToPlan(['D'], [TODAY], book);
    });
    expect(getNames(await loadRemoteStops(book, await fetchSnapshot()))).toEqual(['C', 'A', 'D']);
  });

  test('are applied over a snapshot that predates their sync', async ({
    scenario: { stops, fetchSnapshot, loadRemoteStops },
    managerPhone: { book },
  }) => {
    const snapshot = await fetchSnapshot();
    await removeStop(book, stops[0]);
    await book.sync.run();
    expect(getNames(await loadRemoteStops(book, snapshot))).toEqual(['B', 'C']);
  });

  test('are not applied over a later snapshot', async ({ scenario, managerPhone: { book } }) => {
    await removeStop(book, scenario.stops[0]);
    await book.sync.run();
    await save(scenario.rep, 'plans', { date: TODAY, customerId: scenario.customerIds.A });
    const stops = await scenario.loadRemoteStops(book, await scenario.fetchSnapshot());
    expect(getNames(stops)).toEqual(['B', 'C', 'A']);
  });

  test("reach the rep's phone without duplicates", async ({ scenario, managerPhone: { book } }) => {
    await scenario.addToPlan(['D', 'A'], [TODAY], book);
    await book.sync.run();
    await scenario.book.sync.run();
    expect(getNames(await scenario.loadStops())).toEqual(['A', 'B', 'C', 'D']);
  });

  test("add no row to the manager's plans table", async ({ scenario, managerPhone }) => {
    await offline(managerPhone, () => scenario.addToPlan(['D'], [TODAY], managerPhone.book));
    expect(await recordsOn(managerPhone, 'plans')).toEqual([]);
  });
});
