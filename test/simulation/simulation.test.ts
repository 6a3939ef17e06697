import { afterAll, beforeAll, expect, test } from 'vitest';
import { runSchedule } from './schedule';
import { startSimulationServer, type SimulationServer } from './team';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

let server: SimulationServer;
beforeAll(async () => {
  server = await startSimulationServer();
});
afterAll(() => server.close());

test.each(SEEDS)('the invariants hold for the schedule of seed %i', async (seed) => {
  const { visitCount } = await runSchedule(server, seed);
  expect(visitCount).toBeGreaterThan(0);
});

test('a seed replays the same steps', async () => {
  const firstRun = await runSchedule(server, 9);
  const secondRun = await runSchedule(server, 9);
  expect(secondRun.trace).toEqual(firstRun.trace);
});
