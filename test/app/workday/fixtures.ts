import { test as base } from 'vitest';
import { save } from '../../support/calls';
import { fakeClock } from '../../support/fakeClock';
import { memoryBackend } from '../../support/memoryBackend';
import { openPhone, startTeam } from '../../support/people';
import {
  aCustomer,
  aLine,
  aProduct,
  at,
  aVisit,
  SHOP,
  type SentVisit,
} from '../../support/samples';

export const FIX = { ...SHOP, accuracyM: 10, mocked: false, weak: false };

/** Creates a team with one product, one customer and a synced rep, at 08:00 in Asia/Jakarta. */
async function createScenario() {
  const clock = fakeClock(at('08:00'));
  const team = await startTeam(memoryBackend(clock));
  const product = await save(team.admin, 'products', aProduct({ unitPrice: '12.50' }));
  const customer = await save(team.admin, 'customers', aCustomer({ name: 'Toko Sari' }));
  const rep = await team.join();
  const phone = await openPhone(rep);

  /** Stores a submitted visit with an order of 37.50 on the backend, and pulls it. */
  async function addVisit(fields: Partial<SentVisit> = {}) {
    await phone.book.sync.run();
    const checkInAt = new Date(clock.now()).toISOString();
    const orderLines = [aLine(3, product)];
    const visit = aVisit({ customerId: customer.id, checkInAt, orderLines, ...fields });
    await save(rep, 'visits', visit);
    await phone.book.sync.run();
    return visit;
  }

  return { ...phone, clock, admin: team.admin, rep, customer, addVisit };
}

export const test = base.extend('scenario', createScenario);
