import { setImmediate } from 'node:timers/promises';
import { httpConnector } from '../../src/api/httpBackend';
import { toInstant } from '../../src/domain/days';
import { createRandomGenerator } from '../benchmarks/dataset/random';
import { operation } from '../support/calls';
import { fakeClock } from '../support/fakeClock';
import { aCustomer, aProduct, at } from '../support/samples';
import { ReferenceModel } from './model';
import { SimulatedNetwork } from './network';
import { SimulatedPhone } from './phone';
import { createSession, createSimulationTeam, type SimulationServer } from './team';

export type Context = Awaited<ReturnType<typeof createContext>>;

/** One event on `phone` or in its environment. A step that does not apply does and logs nothing. */
export type Step = (context: Context, phone: SimulatedPhone) => Promise<void> | void;

/** Creates a team with three products, two customers and four phones, two of them for one rep. */
export async function createContext(server: SimulationServer, seed: number) {
  const random = createRandomGenerator(seed);
  const startTime = at(random.pickItem(['08:00', '08:00', '23:15']));
  server.clock.set(startTime);
  const { team, admin, manager, reps } = await createSimulationTeam(server.db, startTime);
  const adminApi = httpConnector(server.clock)(await createSession(server, team, admin));

  const products = ['Tea', 'Rice', 'Soap'].map((name) => aProduct({ id: random.nextUuid(), name }));
  const customers = ['Toko Sari', 'Toko Baru'].map((name) =>
    aCustomer({ id: random.nextUuid(), name }),
  );
  await adminApi.push({
    operations: [
      ...products.map((product) => operation('products', product)),
      ...customers.map((customer) => operation('customers', customer)),
    ],
  });

  const model = new ReferenceModel();
  for (const { id } of customers) model.customerIds.add(id);
  for (const { id } of reps) model.managerIds.set(id, manager.id);
  const network = new SimulatedNetwork((...args) => model.recordPush(...args));

  const usersByPhoneName = { manager, rep1a: reps[0], rep1b: reps[0], rep2: reps[1] };
  const phones: SimulatedPhone[] = [];
  for (const [name, user] of Object.entries(usersByPhoneName)) {
    const phone = new SimulatedPhone(name, user, fakeClock(startTime), random.nextUuid);
    network.connectPhone(phone);
    await phone.signIn(await createSession(server, team, user));
    phones.push(phone);
  }

  const trace: string[] = [];
  const logStep = ({ name }: { name: string }, description: string) =>
    void trace.push(`${toInstant(server.clock.now())} ${name}: ${description}`);

  return {
    server,
    random,
    team,
    admin,
    manager,
    reps,
    adminApi,
    products,
    model,
    network,
    phones,
    trace,
    logStep,
  };
}

/** Runs every phone until it waits for the network or a timer, and relaunches the killed apps. */
export async function runUntilIdle({ phones }: Context) {
  // A phone's storage is synchronous, so all of its work is done once the microtask queue is empty.
  await setImmediate();
  for (const phone of phones) {
    if (phone.error) throw phone.error;
    if (phone.isRunning) continue;
    await phone.launchApp();
    await setImmediate();
  }
}

/** The server's timers do not fire: `runServerSchedule` runs its scheduled work as a step. */
export async function advanceTime(context: Context, durationMs: number) {
  const { server, phones } = context;
  server.clock.set(toInstant(server.clock.now() + durationMs));
  for (const phone of phones) await phone.advanceClock(durationMs);
  await runUntilIdle(context);
}
