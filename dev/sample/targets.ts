import { monthSpan, type Day, type Month } from '../../src/domain/days';
import { fromCents, lineTotal, sumMoney, toCents } from '../../src/domain/money';
import type { UserSession } from './accounts';
import { createOperation, type Operation } from './apiClient';
import { listDays } from './calendar';
import { createStableId, RandomGenerator } from './random';
import { getRound, isScheduledDay } from './territories';

const AMOUNT_STEP_CENTS = 100_00n;
const VISIT_COUNT_STEP = 5;
const WORKDAYS_PER_NEW_CUSTOMER = 6;

/** Sets targets near the expected results of `month` from `firstDay` on, so that only some are met. */
export function createTargetOperation(
  { user, userId }: UserSession,
  month: Month,
  firstDay: Day,
): Operation {
  const { from, to } = monthSpan(month);
  const workdays = listDays(from > firstDay ? from : firstDay, to).filter((day) =>
    isScheduledDay(user, day),
  );
  const stops = workdays.flatMap((day) => getRound(user, day));
  const typicalTotal = sumMoney(
    stops
      .flatMap(({ typicalOrder }) => typicalOrder)
      .map(({ product, qty }) => lineTotal(qty, product.unitPrice)),
  );

  const id = createStableId('target', user.email, month);
  const random = new RandomGenerator(id);
  const amountCents = (toCents(typicalTotal) * BigInt(random.nextInteger(60, 76))) / 100n;
  const visitCount = stops.length * random.nextFloat(0.92, 1.06);
  return createOperation('targets', id, {
    id,
    userId,
    month,
    visits: Math.ceil(visitCount / VISIT_COUNT_STEP) * VISIT_COUNT_STEP,
    orderAmount: fromCents((amountCents / AMOUNT_STEP_CENTS + 1n) * AMOUNT_STEP_CENTS),
    newCustomers: Math.ceil(workdays.length / WORKDAYS_PER_NEW_CUSTOMER),
  });
}
