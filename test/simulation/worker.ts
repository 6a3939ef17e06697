// Runs the schedules of the seeds in its arguments on its own server, and reports each to `run.mts`.
import { runSchedule } from './schedule';
import { startSimulationServer } from './team';

let isInterrupted = false;
process.on('SIGINT', () => (isInterrupted = true));

async function runSchedules(seeds: number[]) {
  const server = await startSimulationServer();
  for (const seed of seeds) {
    if (isInterrupted) break;
    try {
      const { visitCount } = await runSchedule(server, seed);
      process.send!({ seed, hasPassed: true, visitCount });
    } catch (error) {
      console.error(error);
      process.send!({ seed, hasPassed: false, visitCount: 0 });
    }
  }
  await server.close();
}

void runSchedules(process.argv.slice(2).map(Number));
