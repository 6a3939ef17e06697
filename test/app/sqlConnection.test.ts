import { expect, test, vi } from 'vitest';
import { sqlConnection } from '../../src/infrastructure/common/sqlConnection';

function createConnection(executeAsync = async () => undefined) {
  const finalizeAsync = vi.fn().mockRejectedValue(new Error('Error finalizing statement'));
  const prepareAsync = vi.fn(async () => ({ executeAsync, finalizeAsync }));
  const database = { prepareAsync };
  return { ...sqlConnection((work) => work(database)), prepareAsync, finalizeAsync };
}

test('a repeated statement is prepared once', async () => {
  const { run, prepareAsync } = createConnection();
  await run('DELETE FROM notes');
  await run('DELETE FROM notes');
  expect(prepareAsync).toHaveBeenCalledOnce();
});

test('a running statement is not shared with a concurrent call', async () => {
  const { run, prepareAsync } = createConnection();
  await run('DELETE FROM notes');
  await Promise.all([run('DELETE FROM notes'), run('DELETE FROM notes')]);
  expect(prepareAsync).toHaveBeenCalledTimes(2);
});

test('a failed statement is finalized, and rejects with its own error', async () => {
  const { run, finalizeAsync } = createConnection(() => Promise.reject(new Error('disk is full')));
  await expect(run('DELETE FROM notes')).rejects.toThrow('disk is full');
  expect(finalizeAsync).toHaveBeenCalledOnce();
});
