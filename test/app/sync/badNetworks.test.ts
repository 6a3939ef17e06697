import { once } from 'node:events';
import { createServer, request, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SECOND } from '../../../src/domain/clock';
import { SERVER_HEADER } from '../../../src/domain/problems';
import { feedOf } from '../../support/calls';
import { fakeClock } from '../../support/fakeClock';
import { openPhone, type Person, type Phone } from '../../support/people';
import { at } from '../../support/samples';
import { clockIn, takePhoto, visit } from './fieldWork';
import { expectInStep, offline, onTheServer, unsentOn } from './harness';

onTheServer();

/** A phone that reaches the server through a listener, which answers by itself while it has an `answer`. */
async function behindGateway(rep: Person) {
  const gateway: { answer?: RequestListener } = {};
  const listener = createServer((asked, reply) => {
    if (gateway.answer) return gateway.answer(asked, reply);
    const { method, headers } = asked;
    const onward = request(rep.backend.url + asked.url, { method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode!, answer.headers)),
    );
    asked.pipe(onward);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close().closeAllConnections());

  const serverUrl = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const phone = await openPhone(
    { ...rep, session: { ...rep.session, serverUrl } },
    fakeClock(at('08:00')),
  );
  return { gateway, phone };
}

/** Leaves a visit with a photo in the outbox, and answers with how the screens mark it. */
async function queueVisit(phone: Phone, shop: string) {
  await clockIn(phone);
  await phone.book.sync.run();
  const id = await offline(phone, async () => visit(phone, shop, [await takePhoto(phone)]));
  phone.device.line.mend();
  return { [`visits:${id}`]: 'waiting' };
}

/** Lets the phone's own timers run, with nobody touching it, until `check` passes. */
function leaveAloneUntil({ book, device }: Phone, check: () => unknown) {
  return vi.waitFor(
    async () => {
      if (!book.sync.status.running) await device.clock.advance(2 * SECOND);
      await check();
    },
    { timeout: 50 * SECOND, interval: 10 },
  );
}

const page =
  (status: number, body: string, headers = {}): RequestListener =>
  (_asked, reply) =>
    void reply.writeHead(status, { 'content-type': 'text/html', ...headers }).end(body);

test('on Wi-Fi with no way out for 60 s a visit stays pending, then arrives without a tap', async ({
  rep,
  shop,
}) => {
  const { gateway, phone } = await behindGateway(rep);
  const pending = await queueVisit(phone, shop);

  // The HTTP client's time-out runs on the system's timers, so those are moved too.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());
  let hungForS = 0;
  gateway.answer = () => {
    hungForS += 30;
    vi.advanceTimersByTime(30 * SECOND);
  };
  onTestFinished(phone.book.sync.keepRunning());
  await leaveAloneUntil(phone, () => expect(hungForS).toBeGreaterThanOrEqual(60));
  expect(phone.book.sync.status.obstacle).toBe('offline');
  expect(await unsentOn(phone)).toEqual(pending);

  vi.useRealTimers();
  delete gateway.answer;
  await leaveAloneUntil(phone, async () => expect(await unsentOn(phone)).toEqual({}));
  expect((await feedOf(rep)).visits).toMatchObject([{ orderTotal: '45.50' }]);
});

const JSON_TYPE = { 'content-type': 'application/json' };

test.for<[string, RequestListener]>([
  ['a login page that answers 200', page(200, '<html>Welcome to Hotel Wi-Fi</html>')],
  ["a proxy's 401", page(401, '{"code":"unauthorized","message":"Who?"}', JSON_TYPE)],
  ["a proxy's 403", page(403, '{"code":"invalid","message":"Blocked"}', JSON_TYPE)],
  ["a proxy's 404", page(404, 'Not found')],
  ["a proxy's 413", page(413, 'Too large')],
  ["a proxy's 502", page(502, 'Bad gateway')],
  ['an answer that is cut off', page(200, '{"results":[', { ...JSON_TYPE, [SERVER_HEADER]: '1' })],
  ['a dropped connection', ({ socket }) => socket.destroy()],
])('%s neither signs the user out nor fails a record', async ([, answer], { rep, shop }) => {
  const { gateway, phone } = await behindGateway(rep);
  const pending = await queueVisit(phone, shop);
  gateway.answer = answer;
  onTestFinished(phone.book.sync.keepRunning());
  await phone.book.sync.run();
  expect(phone.book.sync.status.obstacle).toBe('offline');
  expect(await unsentOn(phone)).toEqual(pending);

  delete gateway.answer;
  await leaveAloneUntil(phone, async () => expect(await unsentOn(phone)).toEqual({}));
  await expectInStep(phone, rep);
});

test('a connection that fails only after the whole wait counts as a time-out', async ({ rep }) => {
  const { gateway, phone } = await behindGateway(rep);
  gateway.answer = ({ socket }) => {
    phone.device.clock.set(at('08:00:30'));
    socket.destroy();
  };
  await expect(phone.book.backend.pull({})).rejects.toMatchObject({ failure: 'timed_out' });
  await expect(phone.book.backend.pull({})).rejects.toMatchObject({ failure: 'unreachable' });
});
