import { DAY, HOUR, MINUTE, SECOND } from '../../../src/domain/clock';
import { addDays, dayOf, toInstant } from '../../../src/domain/days';
import { at, ZONE } from '../../support/samples';
import { advanceTime, type Step } from '../context';

const CLOCK_ERRORS_MS = [3 * MINUTE, 100 * MINUTE, 12 * HOUR, DAY, 20 * DAY, 400 * DAY];

export const waitBriefly: Step = async (context, phone) => {
  const seconds = context.random.nextInteger(1, 900);
  context.logStep(phone, `wait ${seconds} s`);
  await advanceTime(context, seconds * SECOND);
};

/** Waits until a moment within two minutes of the team's next midnight. */
export const waitUntilMidnight: Step = async (context, phone) => {
  const now = context.server.clock.now();
  const midnight = Date.parse(at('00:00', addDays(dayOf(now, ZONE), 1)));
  const end = Math.max(now, midnight + context.random.nextInteger(-120, 120) * SECOND);
  context.logStep(phone, `wait until midnight, ${toInstant(end)}`);
  await advanceTime(context, end - now);
};

/** Makes the phone's clock slow, correct or fast. */
export const setClock: Step = ({ random, server, logStep }, phone) => {
  const errorMs = random.pickItem([-1, 0, 1]) * random.pickItem(CLOCK_ERRORS_MS);
  const time = toInstant(server.clock.now() + errorMs);
  logStep(phone, `set the clock to ${time}`);
  phone.clock.set(time);
};
