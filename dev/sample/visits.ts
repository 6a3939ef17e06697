// Generates the fields of a visit record.
import type { Instant } from '../../src/domain/days';
import { metresBetween } from '../../src/domain/geo';
import { fromCents, toCents } from '../../src/domain/money';
import type { SentRecords } from '../../src/domain/operations';
import { CHECK_IN_RANGE_M } from '../../src/domain/visits';
import { listShelfPhotoIds } from './photos';
import { RandomGenerator } from './random';
import type { SimulatedVisit } from './routeSimulation';
import type { Shop } from './shops';
import { EXPENSES, OUT_OF_RANGE_REASONS, VISIT_SUMMARIES } from './textFixtures';
import type { SampleUser } from './users';

export type VisitRecord = Extract<SentRecords['visits'], { customerId: string }>;
type VisitField<K extends keyof VisitRecord> = NonNullable<VisitRecord[K]>;

const EXPENSE_STEP_CENTS = 50;

function generateOrderLines(
  { typicalOrder }: Shop,
  random: RandomGenerator,
): VisitField<'orderLines'> {
  const hasDiscount = random.nextBoolean(0.02);
  return typicalOrder
    .filter((_, index) => index === 0 || random.nextBoolean(0.75))
    .map(({ product, qty }, index) => ({
      productId: product.id,
      qty: Math.max(1, Math.round(qty * random.nextFloat(0.7, 1.4))),
      listPrice: product.unitPrice,
      unitPrice:
        hasDiscount && index === 0
          ? fromCents((toCents(product.unitPrice) * 9n) / 10n)
          : product.unitPrice,
    }));
}

function generateStockLines(
  { typicalOrder }: Shop,
  random: RandomGenerator,
): VisitField<'stockLines'> {
  return typicalOrder
    .filter(() => random.nextBoolean(0.8))
    .map(({ product, qty }) => ({
      productId: product.id,
      qty: random.nextBoolean(0.12) ? 0 : random.nextInteger(1, qty + 1),
    }));
}

function generateExpenseLine(random: RandomGenerator): VisitField<'expenseLines'>[number] {
  const { type, note, minCents, maxCents } = random.pickItem(EXPENSES);
  const stepCount = random.nextInteger(
    minCents / EXPENSE_STEP_CENTS,
    maxCents / EXPENSE_STEP_CENTS,
  );
  return { type, note, amount: fromCents(BigInt(stepCount * EXPENSE_STEP_CENTS)) };
}

export function generateCheckIn(
  visitId: string,
  { shop, outcome, checkIn }: SimulatedVisit,
  checkInAt: Instant,
): VisitRecord {
  const reason =
    outcome === 'phone_order'
      ? 'Ordered by phone.'
      : new RandomGenerator('range', visitId).pickItem(OUT_OF_RANGE_REASONS);
  return {
    id: visitId,
    status: 'in_progress',
    outcome,
    customerId: shop.id,
    customerLat: shop.pin.lat,
    customerLng: shop.pin.lng,
    checkInAt,
    checkInLat: checkIn.lat,
    checkInLng: checkIn.lng,
    checkInAccuracyM: checkIn.accuracyM,
    outOfRangeReason: metresBetween(checkIn, shop.pin) > CHECK_IN_RANGE_M ? reason : '',
  };
}

/** Generates the fields that a rep enters between check-in and check-out. */
export function generateVisitDetails(
  visitId: string,
  { shop, outcome }: SimulatedVisit,
  {
    user,
    isFirstVisit,
    isNewShop,
  }: { user: SampleUser; isFirstVisit: boolean; isNewShop: boolean },
): Partial<VisitRecord> {
  const random = new RandomGenerator('visit', visitId);
  if (outcome === 'shop_closed') return { summary: random.pickItem(VISIT_SUMMARIES.closed) };
  if (outcome === 'phone_order')
    return {
      summary: random.pickItem(VISIT_SUMMARIES.phone),
      orderLines: generateOrderLines(shop, random),
    };

  const hasOrder = isFirstVisit || isNewShop || random.nextBoolean(0.8);
  const baseScore = new RandomGenerator('display', shop.id).nextInteger(2, 4);
  const summaries = hasOrder ? VISIT_SUMMARIES.order : VISIT_SUMMARIES.noOrder;
  return {
    displayPhotos: random.sampleItems(listShelfPhotoIds(user), random.nextInteger(1, 3)),
    displayScore: baseScore + random.pickItem([-1, 0, 0, 1, 1]),
    expenseLines: random.nextBoolean(0.2) ? [generateExpenseLine(random)] : [],
    orderLines: hasOrder ? generateOrderLines(shop, random) : [],
    stockLines: isNewShop ? [] : generateStockLines(shop, random),
    summary: random.pickItem(isNewShop ? VISIT_SUMMARIES.first : summaries),
  };
}
