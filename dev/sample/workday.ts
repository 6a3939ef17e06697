// Generates the operations of one user's workday. Equal options give equal operations.
import type { Guidance } from '../../src/domain/guidance';
import type { UserSession } from './accounts';
import { createOperation, type Operation } from './apiClient';
import { createCustomerOperation } from './customers';
import { createStableId, RandomGenerator } from './random';
import { simulateRoute, type SimulatedRoute } from './routeSimulation';
import { generateShop, type Shop } from './shops';
import { pickNearbyBuilding } from './streets';
import { generatePlan, getRound, type PlannedStop } from './territories';
import {
  GUIDANCE,
  GUIDANCE_REPLIES,
  REPORT_NEXT_DAY_PLANS,
  REPORT_PROBLEMS,
  REPORT_REMARKS,
  SKIP_REASONS,
} from './textFixtures';
import {
  createTimeline,
  REPORT_GUIDANCE_DELAY_MINUTES,
  type Timeline,
  type TimelineOptions,
} from './timeline';
import { generateCheckIn, generateVisitDetails, type VisitRecord } from './visits';

/** The push order: the user's activity, the manager's guidance, then the user's read receipts and replies. */
export type Phase = 'activity' | 'guidance' | 'response';

export interface WorkdayEvent {
  operation: Operation;
  phase: Phase;
  isBeforeSeedTime: boolean;
}

interface WorkdayOptions extends TimelineOptions {
  session: UserSession;
  /** Returns false for a shop that has been deleted or archived. */
  isShopActive(shopId: string): boolean;
}

const PROBABILITY = {
  skippedStop: 0.2,
  newShop: 0.14,
  newShopVisit: 0.6,
  clockOut: 0.97,
  report: 0.94,
  reportProblem: 0.3,
  visitGuidance: 0.02,
  reportGuidance: 0.1,
  guidanceReply: 0.15,
};

export function generateWorkday(options: WorkdayOptions): WorkdayEvent[] {
  const { session, day, seedTime, isShopActive } = options;
  const { user } = session;
  const workdayId = createStableId('day', user.email, day);
  const random = new RandomGenerator(workdayId);
  // The midRound user's current day always includes a new shop and unread guidance.
  const isDemoDay = seedTime !== undefined && user.scenario === 'midRound';

  const plan = generatePlan(user, day);
  const skippedStop =
    plan.length > 2 && random.nextBoolean(PROBABILITY.skippedStop)
      ? random.pickItem(plan.slice(1))
      : null;
  const shops = getRound(user, day).filter(({ id }) => id !== skippedStop?.customerId);
  const [firstShop] = shops;
  const newShop =
    firstShop && (isDemoDay || random.nextBoolean(PROBABILITY.newShop))
      ? generateShop(pickNearbyBuilding(random, firstShop.pin, 120, 400), workdayId)
      : null;
  if (newShop && !isDemoDay && random.nextBoolean(PROBABILITY.newShopVisit))
    shops.splice(1, 0, newShop);

  const builder = new WorkdayBuilder(workdayId, simulateRoute(shops, random), options);
  builder.addClockIn();
  if (newShop) builder.addNewShop(newShop);
  if (skippedStop && isShopActive(skippedStop.customerId))
    builder.addSkippedStop(skippedStop, random.pickItem(SKIP_REASONS));
  const visits = builder.addVisits(newShop, isDemoDay);
  builder.addPings();
  if (random.nextBoolean(PROBABILITY.clockOut)) {
    builder.addClockOut();
    if (random.nextBoolean(PROBABILITY.report)) builder.addReport(visits, random);
  }
  return builder.events;
}

class WorkdayBuilder {
  readonly events: WorkdayEvent[] = [];
  private readonly timeline: Timeline;
  private readonly clockInRecord;

  constructor(
    private readonly workdayId: string,
    private readonly route: SimulatedRoute,
    private readonly options: WorkdayOptions,
  ) {
    this.timeline = createTimeline(route, options.session.user.scenario, options);
    const { minute, lat, lng, accuracyM } = route.start;
    this.clockInRecord = {
      id: workdayId,
      inAt: this.timeline.getInstant(minute),
      inLat: lat,
      inLng: lng,
      inAccuracyM: accuracyM,
    };
  }

  addClockIn(): void {
    this.addEvent(
      this.route.start.minute,
      createOperation('attendance', `${this.workdayId}/in`, this.clockInRecord),
    );
  }

  addClockOut(): void {
    const { minute, lat, lng, accuracyM } = this.route.end;
    const record = {
      ...this.clockInRecord,
      outAt: this.timeline.getInstant(minute),
      outLat: lat,
      outLng: lng,
      outAccuracyM: accuracyM,
    };
    this.addEvent(minute, createOperation('attendance', `${this.workdayId}/out`, record));
  }

  addNewShop(shop: Shop): void {
    const minute = (this.route.visits[0]?.checkOutMinute ?? this.route.start.minute) + 1;
    const createdAt = this.timeline.getInstant(minute);
    this.addEvent(minute, createCustomerOperation(this.options.session, shop, createdAt));
  }

  addSkippedStop(stop: PlannedStop, skipReason: string): void {
    const previousVisit = this.route.visits[stop.seq - 2];
    this.addEvent(
      previousVisit?.checkOutMinute ?? this.route.end.minute,
      createOperation('plans', `${stop.id}/skip`, { ...stop, status: 'skipped', skipReason }),
    );
  }

  addVisits(newShop: Shop | null, hasFirstVisitGuidance: boolean): VisitRecord[] {
    const { session, isShopActive } = this.options;
    const { getInstant, isBeforeSeedTime } = this.timeline;
    return this.route.visits.flatMap((visit, index) => {
      const { shop, checkIn, checkOutMinute } = visit;
      const isFirstVisit = index === 0;
      const isNewShop = shop === newShop;
      if (!isNewShop && !isShopActive(shop.id)) return [];

      const visitId = createStableId('visit', this.workdayId, shop.id);
      const checkInRecord = generateCheckIn(visitId, visit, getInstant(checkIn.minute));
      if (isBeforeSeedTime(checkIn.minute) && !isBeforeSeedTime(checkOutMinute))
        this.addEvent(checkIn.minute, createOperation('visits', `${visitId}/in`, checkInRecord));

      const record: VisitRecord = {
        ...checkInRecord,
        ...generateVisitDetails(visitId, visit, { user: session.user, isFirstVisit, isNewShop }),
        status: 'submitted',
        checkOutAt: getInstant(checkOutMinute),
      };
      this.addEvent(checkOutMinute, createOperation('visits', visitId, record));
      const probability = hasFirstVisitGuidance && isFirstVisit ? 1 : PROBABILITY.visitGuidance;
      this.addGuidance('visit', visitId, checkOutMinute + 2, probability);
      return [record];
    });
  }

  /** Adds two batches: the pings before the seed time, and those that a top-up sends. */
  addPings(): void {
    const { getInstant, isBeforeSeedTime } = this.timeline;
    const batches = [
      this.route.pings.filter(({ minute }) => isBeforeSeedTime(minute)),
      this.route.pings.filter(({ minute }) => !isBeforeSeedTime(minute)),
    ];
    for (const [index, batch] of batches.entries()) {
      if (!batch[0]) continue;
      const pings = batch.map(({ minute, ...fix }) => ({ ...fix, at: getInstant(minute) }));
      this.addEvent(
        batch[0].minute,
        createOperation('pings', `${this.workdayId}/${index}`, { pings }),
      );
    }
  }

  addReport(visits: readonly VisitRecord[], random: RandomGenerator): void {
    const id = createStableId('report', this.workdayId);
    const minute = this.route.end.minute + 4;
    const orderCount = visits.filter(({ orderLines }) => orderLines?.length).length;
    const record = {
      id,
      date: this.options.day,
      countedAt: this.timeline.getInstant(minute),
      summary: `Orders from ${orderCount} of ${visits.length} shops. ${random.pickItem(REPORT_REMARKS)}`,
      problems: random.nextBoolean(PROBABILITY.reportProblem)
        ? random.pickItem(REPORT_PROBLEMS)
        : '',
      tomorrow: random.pickItem(REPORT_NEXT_DAY_PLANS),
    };
    this.addEvent(minute, createOperation('reports', id, record));
    const guidanceMinute = this.route.end.minute + REPORT_GUIDANCE_DELAY_MINUTES;
    this.addGuidance('report', id, guidanceMinute, PROBABILITY.reportGuidance);
  }

  private addGuidance(
    refType: Guidance['refType'],
    refId: string,
    minute: number,
    probability: number,
  ): void {
    const id = createStableId('guidance', refId);
    const random = new RandomGenerator(id);
    if (!random.nextBoolean(probability)) return;

    const text = random.pickItem(GUIDANCE[refType]);
    const record = { id, refType, refId, text, createdAt: this.timeline.getInstant(minute) };
    this.addEvent(minute, createOperation('guidance', id, record), 'guidance');
    this.addResponse(createOperation('guidance', `${id}/read`, { id, read: true }));
    if (!random.nextBoolean(PROBABILITY.guidanceReply)) return;

    const reply = {
      ...record,
      id: createStableId('reply', refId),
      text: random.pickItem(GUIDANCE_REPLIES),
    };
    this.addResponse(createOperation('guidance', reply.id, reply));
  }

  /** A response to guidance from the current day is pushed only by a top-up on a later day. */
  private addResponse(operation: Operation): void {
    this.events.push({ operation, phase: 'response', isBeforeSeedTime: false });
  }

  private addEvent(minute: number, operation: Operation, phase: Phase = 'activity'): void {
    this.events.push({
      operation,
      phase,
      isBeforeSeedTime: this.timeline.isBeforeSeedTime(minute),
    });
  }
}
