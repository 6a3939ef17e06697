// The entry point of `npm run test:simulation`. docs/guarantees.md describes the options.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

const PROGRESS_INTERVAL = 100;

const { values } = parseArgs({
  options: {
    count: { type: 'string', default: '2000' },
    seed: { type: 'string', default: '1' },
    workers: { type: 'string', default: '2' },
  },
});

function parseInteger(option: keyof typeof values, max: number) {
  const value = Number(values[option]);
  if (Number.isInteger(value) && value >= 1 && value <= max) return value;
  console.error(`--${option} accepts an integer from 1 to ${max}; got "${values[option]}"`);
  process.exit(2);
}

const count = parseInteger('count', 50_000);
const firstSeed = parseInteger('seed', 1_000_000_000);
const workerCount = Math.min(count, parseInteger('workers', 16));
const seeds = Array.from({ length: count }, (_, index) => firstSeed + index);

const failedSeeds: number[] = [];
let finishedCount = 0;
let totalVisitCount = 0;

function printProgress() {
  console.log(
    `${finishedCount} of ${count} schedules, ${failedSeeds.length} failed, ` +
      `${totalVisitCount} submitted visits checked, ${Math.round(process.uptime())} s`,
  );
}

function recordResult({ seed, hasPassed, visitCount }) {
  finishedCount++;
  totalVisitCount += visitCount;
  if (!hasPassed) failedSeeds.push(seed);
  if (finishedCount % PROGRESS_INTERVAL === 0 && finishedCount < count) printProgress();
}

const workers = Array.from({ length: workerCount }, (_, workerIndex) => {
  const workerSeeds = seeds.filter((seed) => seed % workerCount === workerIndex);
  const worker = fork(new URL('worker.ts', import.meta.url), workerSeeds.map(String));
  return worker.on('message', recordResult);
});
// An interrupted worker finishes its schedule and drops its database.
process.on('SIGINT', () => workers.forEach((worker) => worker.kill('SIGINT')));
await Promise.all(workers.map((worker) => once(worker, 'close')));

printProgress();
if (failedSeeds.length > 0) console.error(`Failed seeds: ${failedSeeds.join(', ')}`);
if (failedSeeds.length > 0 || finishedCount < count) process.exitCode = 1;
