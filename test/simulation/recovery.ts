import assert from 'node:assert/strict';
import { MINUTE } from '../../src/domain/clock';
import { readUnsentSubjects } from '../../src/services/outbox/entries';
import { discardItem } from '../../src/services/queue/actions';
import { advanceTime, runUntilIdle, type Context } from './context';
import { readFailedItems, signInAgain } from './steps/device';
import { runServerSchedule } from './steps/office';

const MAX_BACKOFF_MS = 5 * MINUTE;
const MAX_RETRY_ROUNDS = 20;
const MAX_REQUESTS = 500;

/** Delivers every request and response until no phone has another. */
export async function drainNetwork(context: Context) {
  const { network } = context;
  await runUntilIdle(context);
  let requestCount = 0;
  // The iteration includes the requests that are added during it.
  for (const request of network.pendingRequests) {
    assert(++requestCount <= MAX_REQUESTS, `Sync did not end after ${MAX_REQUESTS} requests`);
    context.logStep(request.phone, `complete ${request.label}`);
    if (!request.response) await network.deliverRequest(request);
    network.deliverResponse(request);
    await runUntilIdle(context);
  }
}

async function hasUnsentWork({ phones }: Context) {
  for (const phone of phones) if ((await readUnsentSubjects(phone.sql)).size > 0) return true;
  return false;
}

async function discardFailedItems({ phones, logStep }: Context) {
  for (const phone of phones) {
    for (const item of await readFailedItems(phone)) {
      assert('entry' in item, `A photo on ${phone.name} failed with ${item.error?.code}`);
      logStep(phone, `discard an item with ${item.error?.code}`);
      await discardItem(phone.book, item);
    }
  }
}

/**
 * Ends the faults, except the wrong clocks. The users only sign in again and discard what the server
 * refused: the app's own timers must send the rest.
 */
export async function recoverFromFaults(context: Context) {
  const { phones, network, logStep } = context;
  logStep({ name: 'network' }, 'recover');
  for (const phone of phones) {
    phone.isOffline = false;
    phone.device.beforeSql = undefined;
    await signInAgain(context, phone);
  }
  await drainNetwork(context);
  for (let round = 0; round < MAX_RETRY_ROUNDS && (await hasUnsentWork(context)); round++) {
    await discardFailedItems(context);
    await advanceTime(context, MAX_BACKOFF_MS);
    await drainNetwork(context);
  }

  // A delayed request does the most harm after every later one.
  for (const request of network.delayedRequests) {
    logStep(request.phone, `deliver delayed request ${request.label}`);
    await network.deliverRequest(request);
  }
  await advanceTime(context, MINUTE);
  await runServerSchedule(context);
  await drainNetwork(context);
}
