import { randomUUID } from 'node:crypto';
import { notablePinMoveM } from '../../../src/domain/customers';
import { dayOf, type Instant } from '../../../src/domain/days';
import { pinOf, type Point } from '../../../src/domain/geo';
import type { OperationContext } from '../sync/operationContext';
import type { CustomerRow } from './rows';

const EARLIER_PINS_KEPT = 10;

/** Returns the customer's pin history with its current pin added, as valid until `until`. */
export function appendEarlierPin(
  customer: CustomerRow,
  until: Instant,
): CustomerRow['earlierPins'] {
  const pin = pinOf(customer);
  if (!pin) return customer.earlierPins;
  return [...customer.earlierPins, { ...pin, until }].slice(-EARLIER_PINS_KEPT);
}

/** Returns `after` with the pin of `before` in its history, and writes a `pinMoves` row for a long move. */
export function recordPinMove(
  before: CustomerRow,
  after: CustomerRow,
  { ledger, sender, zone, at }: OperationContext,
): CustomerRow {
  const [from, to] = [pinOf(before), pinOf(after)];
  if (!from || !to || (from.lat === to.lat && from.lng === to.lng)) return after;

  const distanceM = notablePinMoveM(before, after);
  if (distanceM !== null) {
    ledger.pinMoves.put({
      id: randomUUID(),
      userId: sender.id,
      customerId: after.id,
      date: dayOf(at, zone),
      at,
      fromLat: from.lat,
      fromLng: from.lng,
      toLat: to.lat,
      toLng: to.lng,
      distanceM,
    });
  }
  return { ...after, earlierPins: appendEarlierPin(before, at) };
}

/** The customer's pin as it was at that moment. */
export function pinAsOf(customer: CustomerRow, at: Instant): Point | null {
  return pinOf(customer.earlierPins.find(({ until }) => until > at) ?? customer);
}
