import { addDays, dayOf, instantAt, monthOf, type Day } from '../../src/domain/days';
import type { UserSession } from './accounts';
import { createOperation, type Operation } from './apiClient';
import { createCorrectionOperations } from './corrections';
import { createCustomerOperation } from './customers';
import { seedVisitIntervals } from './grades';
import { hasManualChanges } from './manualChanges';
import { PRODUCTS } from './products';
import { RandomGenerator } from './random';
import type { SeedState } from './seedState';
import { createTargetOperation } from './targets';
import { generatePlan, isScheduledDay, listOwnedShops } from './territories';
import { ADMIN } from './users';
import { generateWorkday, type Phase, type WorkdayEvent } from './workday';

/** Pushes the products, customers, targets, plans and daily activity of one seeder run. */
export class RecordSeeder {
  private readonly isTopUp: boolean;
  private readonly today: Day;

  constructor(
    private readonly sessions: readonly UserSession[],
    private readonly state: SeedState,
    now: number,
  ) {
    this.isTopUp = state.lastCompletedDay !== null;
    this.today = dayOf(now, state.timeZone);
  }

  async seedDays(days: readonly Day[]): Promise<void> {
    if (!this.isTopUp) await this.seedSharedRecords();
    await Promise.all(
      this.sessions.map(async (session) => {
        await this.seedTargets(session, days);
        await this.seedActivity(session, days);
        if (!this.isTopUp && session.user.scenario === 'midRound')
          await this.seedCorrections(session);
      }),
    );
  }

  /** A top-up ignores rejections, because edits made in the app may conflict with the sample. */
  private async pushOperations(
    session: UserSession,
    operations: readonly Operation[],
  ): Promise<void> {
    const errorMessages = await session.client.pushOperations(operations);
    if (errorMessages.length > 0 && !this.isTopUp)
      throw new Error(
        `The server rejected operations of ${session.user.email}: ${errorMessages.join('; ')}`,
      );
  }

  private findManagerSession({ userId, snapshot }: UserSession): UserSession | undefined {
    const managerId = snapshot.members.find(({ id }) => id === userId)?.managerId;
    return this.sessions.find((session) => session.userId === managerId);
  }

  private async seedSharedRecords(): Promise<void> {
    const { firstDay, timeZone } = this.state;
    const adminSession = this.sessions.find(({ user }) => user === ADMIN);
    if (!adminSession) throw new Error(`The sample admin ${ADMIN.email} could not sign in`);
    await seedVisitIntervals(adminSession);

    const productOperations = PRODUCTS.map((product) =>
      createOperation('products', product.id, product),
    );
    const customerOperations = this.sessions.flatMap((owner) =>
      listOwnedShops(owner.user).map((shop) => {
        const ageInDays = new RandomGenerator(shop.id).nextInteger(60, 700);
        const createdAt = instantAt(addDays(firstDay, -ageInDays), '10:00', timeZone);
        return createCustomerOperation(owner, shop, createdAt);
      }),
    );
    await this.pushOperations(adminSession, [...productOperations, ...customerOperations]);
  }

  private async seedTargets(session: UserSession, days: readonly Day[]): Promise<void> {
    const authorSession = session.user === ADMIN ? session : this.findManagerSession(session);
    if (!authorSession) return;
    const missingMonths = new Set(days.map(monthOf));
    for (const { month } of session.snapshot.targets) missingMonths.delete(month);
    await this.pushOperations(
      authorSession,
      [...missingMonths].map((month) => createTargetOperation(session, month, this.state.firstDay)),
    );
  }

  private async seedActivity(session: UserSession, days: readonly Day[]): Promise<void> {
    const events = days.flatMap((day) => this.generateEvents(session, day));
    const listOperations = (phase: Phase): Operation[] =>
      events.filter((event) => event.phase === phase).map(({ operation }) => operation);

    await this.pushOperations(session, listOperations('activity'));
    const managerSession = this.findManagerSession(session);
    if (!managerSession) return;
    await this.pushOperations(managerSession, listOperations('guidance'));
    await this.pushOperations(session, listOperations('response'));
  }

  private async seedCorrections(session: UserSession): Promise<void> {
    const managerSession = this.findManagerSession(session);
    if (!managerSession) return;
    const snapshot = await session.client.pullSnapshot();
    await this.pushOperations(managerSession, createCorrectionOperations(snapshot, this.today));
  }

  /** Returns the missing stops of the plan for `day`, then that day's events up to the present. */
  private generateEvents(session: UserSession, day: Day): WorkdayEvent[] {
    const { user, snapshot } = session;
    const { timeZone } = this.state;
    const seedTime = this.state.seedTimes[day];
    // Every user works on a day on which the seeder runs, so that a weekend has data too.
    if (seedTime === undefined && !isScheduledDay(user, day)) return [];

    const isShopActive = (shopId: string): boolean =>
      !this.isTopUp || snapshot.customers.some(({ id, archived }) => id === shopId && !archived);
    const plan = generatePlan(user, day);
    const events =
      day > this.today ? [] : generateWorkday({ session, day, timeZone, seedTime, isShopActive });
    const generatedRecords = [...plan, ...events.map(({ operation }) => operation.record)];
    if (hasManualChanges(snapshot, day, generatedRecords)) return [];

    const planEvents = plan
      .filter(
        (stop) => isShopActive(stop.customerId) && !snapshot.plans.some(({ id }) => id === stop.id),
      )
      .map((stop): WorkdayEvent => ({
        operation: createOperation('plans', stop.id, stop),
        phase: 'activity',
        isBeforeSeedTime: true,
      }));
    const pastEvents = events.filter((event) => day < this.today || event.isBeforeSeedTime);
    return [...planEvents, ...pastEvents];
  }
}
