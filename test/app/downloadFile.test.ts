import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createFileCalls } from '../../src/api/fileCalls';
import { HOUR } from '../../src/domain/clock';
import { SERVER_HEADER } from '../../src/domain/problems';
import { fakeClock } from '../support/fakeClock';

const HEADERS = { [SERVER_HEADER]: '1', 'content-type': 'text/csv; charset=utf-8' };

/** Starts a download from a local server that responds with `handleRequest`. */
async function startDownload(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const clock = fakeClock('2026-02-02T01:00:00.000Z');
  const connection = { serverUrl: `http://127.0.0.1:${server.address().port}`, token: 'secret' };
  return {
    clock,
    download: createFileCalls(connection, clock, () => 'en').downloadFile('/file.csv'),
  };
}

test('streams the response to a request that carries the token', async () => {
  const { download } = await startDownload((request, response) =>
    response.writeHead(200, HEADERS).end(request.headers.authorization),
  );
  expect(await readText((await download).stream)).toBe('Bearer secret');
});

test('returns the MIME type without its parameters', async () => {
  const { download } = await startDownload((_, response) => response.writeHead(200, HEADERS).end());
  expect((await download).mimeType).toBe('text/csv');
});

test("rejects with the server's refusal", async () => {
  const body = { code: 'managers_only', message: 'Managers only.' };
  const { download } = await startDownload((_, response) =>
    response.writeHead(403, HEADERS).end(JSON.stringify(body)),
  );
  await expect(download).rejects.toMatchObject({ failure: 'refused', body });
});

test("rejects a captive portal's page", async () => {
  const { download } = await startDownload((_, response) => response.end('<html></html>'));
  await expect(download).rejects.toMatchObject({ failure: 'unreachable' });
});

test('fails the stream if the connection breaks during the body', async () => {
  let openResponse;
  const { download } = await startDownload((_, response) => {
    openResponse = response;
    response.writeHead(200, HEADERS).write('a,b\n');
  });
  const { stream } = await download;
  openResponse.destroy();
  await expect(readText(stream)).rejects.toMatchObject({ failure: 'unreachable' });
});

test('times out if the server sends nothing', async () => {
  const { clock, download } = await startDownload(() => undefined);
  const outcome = download.catch((error) => error);
  await clock.advance(HOUR);
  expect(await outcome).toMatchObject({ failure: 'timed_out' });
});
