import { randomUUID } from 'node:crypto';
import { notablePinMoveM } from '../../../src/domain/customers';
import { dayOf, type Instant } from '../../../src/domain/days';
import { pinOf, type Point } from '../../../src/domain/geo';
import type { Work } from '../sync/work';
import type { CustomerRow } from './rows';

const EARLIER_PINS_KEPT = 10;

/** Remembers the pin that an edit replaces, and records a move that a manager should see. */
export function withPinMoveNoted(
  before: CustomerRow,
  after: CustomerRow,
  { ledger, sender, zone, at }: Work,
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
  const earlierPins = [...before.earlierPins, { ...from, until: at }].slice(-EARLIER_PINS_KEPT);
  return { ...after, earlierPins };
}

/** The customer's pin as it was at that moment. */
export function pinAsOf(customer: CustomerRow, at: Instant): Point | null {
  return pinOf(customer.earlierPins.find(({ until }) => until > at) ?? customer);
}
