// Works a sent visit out into the stored one: day, distance, totals and flags. The phone runs this
// for what it shows while offline, and the server runs it again on its own data.
import { withinHours, type Attendance } from './attendance';
import type { Product } from './catalogue';
import type { Customer } from './customers';
import { dayOf, getLaterInstant, type Day, type Instant } from './days';
import { carriedClockFlags, fixFlags, type Flag } from './flags';
import { metresBetween, pinOf } from './geo';
import { calculateOrderTotal, lineTotal } from './money';
import { FieldProblem, Problem } from './problems';
import { CHECK_IN_RANGE_M, type OrderLine, type Visit, type VisitInput } from './visits';

type Products = ReadonlyMap<string, Pick<Product, 'name' | 'unitPrice' | 'active'>>;

export interface VisitSetting {
  /** The rep's attendance on the check-in's day. */
  day: Attendance;
  customer: Pick<Customer, 'name' | 'lat' | 'lng'>;
  products: Products;
  planItemId: string | null;
  now: Instant;
  /** The flags of the stored check-in that this visit replaces. */
  earlierFlags?: readonly Flag[];
  clockFlags?: readonly Flag[];
}

export function visitDay(input: VisitInput, memberZone: string): Day {
  return dayOf(input.checkInAt, input.timeZone ?? memberZone);
}

export function buildVisitRecord(input: VisitInput, setting: VisitSetting): Visit {
  const { day, customer, products, now } = setting;
  const submitted = input.status === 'submitted';
  const { distanceM, flags: rangeFlags } = checkInRange(input, customer);
  const lines = buildVisitLines(input, products);
  return {
    id: input.id,
    userId: day.userId,
    customerId: input.customerId,
    customerName: customer.name,
    planItemId: setting.planItemId,
    date: day.date,
    status: input.status,
    outcome: input.outcome,
    checkInAt: input.checkInAt,
    checkInLat: input.checkInLat,
    checkInLng: input.checkInLng,
    checkInAccuracyM: input.checkInAccuracyM,
    checkInMocked: input.checkInMocked,
    checkInWeak: input.checkInWeak,
    checkInDistanceM: distanceM,
    checkInPhoto: input.checkInPhoto,
    outOfRange: distanceM > CHECK_IN_RANGE_M,
    outOfRangeReason: input.outOfRangeReason,
    checkOutAt: submitted ? (input.checkOutAt ?? getLaterInstant(now, input.checkInAt)) : null,
    displayPhotos: input.displayPhotos,
    displayScore: input.displayScore,
    summary: input.summary,
    orderTotal: calculateOrderTotal(lines.orderLines),
    orderCorrections: [],
    ...lines,
    flags: withHoursFlag(input.checkInAt, day, [
      ...rangeFlags,
      ...fixFlags({
        accuracyM: input.checkInAccuracyM,
        mocked: input.checkInMocked,
        weak: input.checkInWeak,
      }),
      ...lines.orderLines.flatMap((line) => lineFlags(line, products)),
      ...carriedClockFlags(setting.earlierFlags, setting.clockFlags),
    ]),
  };
}

/** A visit's flags with `outside_hours` set or cleared, for use whenever the day's hours change. */
export function withHoursFlag(checkInAt: Instant, day: Attendance, flags: readonly Flag[]): Flag[] {
  const others = flags.filter(({ kind }) => kind !== 'outside_hours');
  return withinHours(day)(checkInAt) ? others : [...others, { kind: 'outside_hours' }];
}

/** The rep answers for the distance to the pin that they saw, not for a pin that has since moved. */
function checkInRange(
  input: VisitInput,
  customer: VisitSetting['customer'],
): { distanceM: number; flags: Flag[] } {
  const seenPin = pinOf({ lat: input.customerLat, lng: input.customerLng }) ?? pinOf(customer);
  if (!seenPin) throw new FieldProblem('customerLat', { rule: 'pin' });

  const fix = { lat: input.checkInLat, lng: input.checkInLng };
  const seenM = Math.round(metresBetween(fix, seenPin));
  if (seenM > CHECK_IN_RANGE_M) {
    if (input.status === 'submitted' && input.outOfRangeReason === '') {
      throw new FieldProblem('outOfRangeReason', { rule: 'rangeReason', limit: CHECK_IN_RANGE_M });
    }
    return { distanceM: seenM, flags: [{ kind: 'out_of_range', distanceM: seenM }] };
  }

  const currentM = Math.round(metresBetween(fix, pinOf(customer) ?? seenPin));
  return currentM > CHECK_IN_RANGE_M
    ? { distanceM: currentM, flags: [{ kind: 'pin_moved_since', distanceM: currentM }] }
    : { distanceM: seenM, flags: [] };
}

/** Adds ids, product names, list prices and totals to the lines of `input`. */
export function buildVisitLines(
  input: Pick<VisitInput, 'id' | 'orderLines' | 'expenseLines' | 'stockLines'>,
  products: Products,
): Pick<Visit, 'orderLines' | 'expenseLines' | 'stockLines'> {
  // A missing line id is derived from `input.id`, so the same input gives the same ids.
  let lineIndex = 0;
  const getLineId = (line: { id?: string }): string =>
    line.id ?? input.id.slice(0, -3) + (lineIndex++).toString(16).padStart(3, '0');

  const getProductName = (
    line: { productId: string; productName?: string },
    path: string,
  ): string => {
    const name = products.get(line.productId)?.name ?? line.productName;
    if (name === undefined) throw new Problem('not_found', { field: `${path}.productId` });
    return name;
  };

  return {
    orderLines: input.orderLines.map((line, index) => ({
      id: getLineId(line),
      productId: line.productId,
      productName: getProductName(line, `orderLines.${index}`),
      qty: line.qty,
      listPrice: line.listPrice ?? products.get(line.productId)?.unitPrice ?? line.unitPrice,
      unitPrice: line.unitPrice,
      lineTotal: lineTotal(line.qty, line.unitPrice),
    })),
    expenseLines: input.expenseLines.map((line) => ({
      id: getLineId(line),
      type: line.type,
      amount: line.amount,
      note: line.note,
    })),
    stockLines: input.stockLines.map((line, index) => ({
      id: getLineId(line),
      productId: line.productId,
      productName: getProductName(line, `stockLines.${index}`),
      qty: line.qty,
    })),
  };
}

function lineFlags(
  { productId, productName, listPrice, unitPrice }: OrderLine,
  products: Products,
): Flag[] {
  const product = products.get(productId);
  const flags: Flag[] = [];
  if (unitPrice !== listPrice)
    flags.push({ kind: 'price_changed', productName, listPrice, unitPrice });
  else if (product && product.unitPrice !== listPrice)
    flags.push({ kind: 'old_price', productName, listPrice, currentPrice: product.unitPrice });
  if (product && !product.active) flags.push({ kind: 'inactive_product', productName });
  return flags;
}
