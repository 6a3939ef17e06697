import { advanceTime, createContext, runUntilIdle, type Context } from './context';
import * as phoneInvariants from './invariants/phones';
import * as recordInvariants from './invariants/records';
import * as visitInvariants from './invariants/visits';
import { drainNetwork, recoverFromFaults } from './recovery';
import { preparePhotos } from './steps/inputs';
import { createStepPool } from './steps/weights';
import type { SimulationServer } from './team';

const STEP_COUNT = 140;
const STEP_DURATION_MS = 50;
/** Consecutive steps tend to be on one phone, so that its actions overlap its own requests. */
const PHONE_SWITCH_PROBABILITY = 0.3;

const FINAL_INVARIANTS = [
  phoneInvariants.assertOutboxesEmpty,
  visitInvariants.assertVisitsStoredOnce,
  visitInvariants.assertDayTotalsMatch,
  visitInvariants.assertPhotosStored,
  recordInvariants.assertWritesAccepted,
  recordInvariants.assertTextsStoredOnce,
  recordInvariants.assertCustomersMerged,
  recordInvariants.assertAttendanceMerged,
  recordInvariants.assertStopsStored,
  phoneInvariants.assertPhonesEqualFreshPull,
  visitInvariants.assertOrdersBatchedOnce,
];

async function runSteps(context: Context) {
  const { random, phones } = context;
  const steps = createStepPool(context);
  let phone = random.pickItem(phones);
  for (let index = 0; index < STEP_COUNT; index++) {
    if (random.nextBoolean(PHONE_SWITCH_PROBABILITY)) phone = random.pickItem(phones);
    await random.pickItem(steps)(context, phone);
    await runUntilIdle(context);
    await advanceTime(context, STEP_DURATION_MS);
    await phoneInvariants.assertVisitsVisible(context, phone);
  }
}

function formatFailure(seed: number, trace: string[], error: Error) {
  return [
    `Seed ${seed} failed after these steps:`,
    ...trace,
    `Failure of seed ${seed}: ${error.message}`,
    `Replay it with: npm run test:simulation -- --seed ${seed} --count 1`,
  ].join('\n');
}

/** Runs the schedule that `seed` determines. Throws an error with its steps if an invariant fails. */
export async function runSchedule(server: SimulationServer, seed: number) {
  await preparePhotos(STEP_COUNT);
  const context = await createContext(server, seed);
  const { trace, model, phones, random } = context;
  // The app's backoff jitter is its only use of `Math.random`.
  const originalRandom = Math.random;
  const jitter = random.nextFloat(0, 1);
  Math.random = () => jitter;
  try {
    await drainNetwork(context);
    await runSteps(context);
    await recoverFromFaults(context);
    for (const assertInvariant of FINAL_INVARIANTS) await assertInvariant(context);
    return { trace, visitCount: model.getSubmittedVisits().length };
  } catch (cause) {
    throw new Error(formatFailure(seed, trace, cause as Error), { cause });
  } finally {
    Math.random = originalRandom;
    for (const phone of phones) phone.closeDatabase();
  }
}
