import { afterAll, expect, test } from 'vitest';
import { createParserPool } from '../../../server/src/imports/parserPool';

const FAKE_WORKER_SOURCE = `export default ({ input }) => input.shouldExit ? process.exit(1) : { result: 'parsed' }`;
const workerUrl = `data:text/javascript,${encodeURIComponent(FAKE_WORKER_SOURCE)}`;
const pool = createParserPool(workerUrl, expect.unreachable);

afterAll(() => pool.close());

test('a task whose worker exits is rejected as too large', async () => {
  await expect(pool.parseFile({ shouldExit: true })).rejects.toThrow('import_too_many_cells');
});

test('a task that was queued when a worker exited runs in a new worker', async () => {
  const tasks = [pool.parseFile({ shouldExit: true }), pool.parseFile({ shouldExit: false })];
  const [, queuedTask] = await Promise.allSettled(tasks);
  expect(queuedTask).toEqual({ status: 'fulfilled', value: 'parsed' });
});
