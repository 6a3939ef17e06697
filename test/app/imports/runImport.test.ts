import { expect, test, vi } from 'vitest';
import { BackendError } from '../../../src/api/backendError';
import { POLL_INTERVAL_MS, runImport } from '../../../src/services/imports/runImport';
import { fakeClock } from '../../support/fakeClock';

const RESULT = { created: 10, updated: 0, unchanged: 0, problems: [] };
const RUNNING = { status: 'running', rowCount: 10, processedCount: 4, result: null };
const DONE = { status: 'done', rowCount: 10, processedCount: 10, result: RESULT };
const CONNECTION_ERROR = new BackendError('unreachable');

/** Starts an import whose request stays open until the test settles it. */
function startImport({ sentFraction = 1 } = {}) {
  const clock = fakeClock('2026-02-02T01:00:00.000Z');
  const abortController = new AbortController();
  const request = {};
  const getImportRun = vi.fn().mockResolvedValue(RUNNING);
  const onRunProgress = vi.fn();
  const importFile = ({ onUploadProgress }) => {
    onUploadProgress(sentFraction);
    return new Promise((resolve, reject) => Object.assign(request, { resolve, reject }));
  };
  const upload = { signal: abortController.signal, onUploadProgress: vi.fn() };
  const client = { backend: { importFile, getImportRun }, clock };
  const outcome = runImport(client, upload, { runId: 'run' }, onRunProgress).catch(
    (error) => error,
  );
  const advancePolls = (pollCount) => clock.advance(pollCount * POLL_INTERVAL_MS);
  return { request, getImportRun, onRunProgress, abortController, outcome, advancePolls };
}

test('returns the response without waiting for a poll', async () => {
  const { request, outcome } = startImport();
  request.resolve(RESULT);
  expect(await outcome).toBe(RESULT);
});

test('reports the progress of the run while the request is open', async () => {
  const { onRunProgress, advancePolls } = startImport();
  await advancePolls(2);
  expect(onRunProgress.mock.calls).toEqual([[RUNNING], [RUNNING]]);
});

test('does not poll before the upload is complete', async () => {
  const { getImportRun, advancePolls } = startImport({ sentFraction: 0.5 });
  await advancePolls(2);
  expect(getImportRun).not.toHaveBeenCalled();
});

test('ignores a failed poll while the request is open', async () => {
  const { request, getImportRun, outcome, advancePolls } = startImport();
  getImportRun.mockRejectedValue(CONNECTION_ERROR);
  await advancePolls(2);
  request.resolve(RESULT);
  expect(await outcome).toBe(RESULT);
});

test('returns the polled result of a run that continues after the connection broke', async () => {
  const { request, getImportRun, outcome, advancePolls } = startImport();
  getImportRun.mockResolvedValueOnce(RUNNING).mockResolvedValue(DONE);
  request.reject(CONNECTION_ERROR);
  await advancePolls(1);
  expect(await outcome).toBe(RESULT);
});

test('rejects with the connection error if polling fails too', async () => {
  const { request, getImportRun, outcome } = startImport();
  getImportRun.mockRejectedValue(new BackendError('timed_out'));
  request.reject(CONNECTION_ERROR);
  expect(await outcome).toBe(CONNECTION_ERROR);
});

test('rejects with the connection error if the run has failed', async () => {
  const { request, getImportRun, outcome } = startImport();
  getImportRun.mockResolvedValue({ ...RUNNING, status: 'failed' });
  request.reject(CONNECTION_ERROR);
  expect(await outcome).toBe(CONNECTION_ERROR);
});

test("rejects with the server's refusal", async () => {
  const { request, outcome } = startImport();
  const refusal = new BackendError('refused', { code: 'admins_only', message: 'Admins only.' });
  request.reject(refusal);
  expect(await outcome).toBe(refusal);
});

test('does not poll after the request is aborted', async () => {
  const { request, getImportRun, abortController, advancePolls } = startImport();
  abortController.abort();
  request.reject(CONNECTION_ERROR);
  await advancePolls(2);
  expect(getImportRun).not.toHaveBeenCalled();
});
