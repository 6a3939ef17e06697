import { test as base } from 'vitest';
import { getWeekRange } from '../../../src/domain/calendar';
import { toInstant } from '../../../src/domain/days';
import { addStops } from '../../../src/services/plans/actions';
import { readRemotePlan, readStops } from '../../../src/services/plans/reads';
import { save } from '../../support/calls';
import { fakeClock } from '../../support/fakeClock';
import { openPhone, startTeam } from '../../support/people';
import { realBackend } from '../../support/realBackend';
import { aCustomer, at, TODAY } from '../../support/samples';

export const getNames = (stops) => stops.map((stop) => stop.customer.name);

/** Creates the customers A to D, and a rep whose synced plan for today is A, B, C. */
async function createScenario(backend) {
  const team = await startTeam(backend);
  const { admin } = team;
  const customerIds = {};
  for (const name of ['A', 'B', 'C', 'D'])
    customerIds[name] = (await save(admin, 'customers', aCustomer({ name }))).id;
  const rep = await team.join();
  const phone = await openPhone(rep);
  const { book } = phone;

  const addToPlan = (names, dates = [TODAY], editorBook = book) =>
    addStops(editorBook, {
      userId: rep.id,
      dates,
      customerIds: names.map((name) => customerIds[name]),
    });
  const loadStops = (date = TODAY) => book.db.read((sql) => readStops(sql, rep.id, date));

  /** Requests the rep's current week as the admin, one second later than any earlier event. */
  async function fetchSnapshot() {
    backend.clock.set(toInstant(backend.clock.now() + 1_000));
    const { items } = await admin.api.listPlanItems({ userId: rep.id, ...getWeekRange(TODAY) });
    return { items, requestedAt: toInstant(backend.clock.now()) };
  }

  async function loadRemoteStops(editorBook, snapshot) {
    const source = { editorId: editorBook.userId, snapshot, visits: [] };
    const planKey = { userId: rep.id, date: TODAY };
    return (await editorBook.db.read((sql) => readRemotePlan(sql, planKey, source))).stops;
  }

  await addToPlan(['A', 'B', 'C']);
  await book.sync.run();
  const stops = await loadStops();
  return {
    admin,
    rep,
    phone,
    book,
    stops,
    customerIds,
    addToPlan,
    loadStops,
    fetchSnapshot,
    loadRemoteStops,
  };
}

export const test = base
  .extend('backend', { scope: 'file' }, async ({}, { onCleanup }) => {
    const backend = await realBackend(fakeClock(at('08:00')));
    onCleanup(() => backend.close());
    return backend;
  })
  .extend('scenario', ({ backend }) => createScenario(backend))
  .extend('managerPhone', ({ scenario }) => openPhone(scenario.admin));
