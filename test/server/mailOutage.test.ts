import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../server/src/mail/smtpMailer';
import { SECOND } from '../../src/domain/clock';
import { createServerFixture, PASSWORD } from './support/fixture';

let currentMailer;
const fixture = createServerFixture({ mailer: { send: (mail) => currentMailer.send(mail) } });

/** Starts an SMTP server with `handlers`, and routes the mail of the server under test to it. */
async function startSmtpServer(handlers = {}) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  currentMailer = createSmtpMailer(url, 'roundbook@example.com', fixture.clock);
  return { close: () => new Promise((resolve) => smtpServer.close(resolve)) };
}

const createEmail = () => `${randomUUID()}@example.com`;

const requestSignUp = (email = createEmail()) =>
  fixture.anonymous.fetchStatus('POST', '/auth/signup', {
    email,
    password: PASSWORD,
    name: 'Sari',
  });

describe('when the SMTP server is down', () => {
  test('sign-up returns mail_unavailable', async () => {
    const smtpServer = await startSmtpServer();
    await smtpServer.close();
    expect(await requestSignUp()).toBe('503 mail_unavailable');
  });

  test('a failed resend leaves the delivered code valid', async () => {
    let code;
    const smtpServer = await startSmtpServer({
      async onData(stream, _session, acceptMail) {
        code = (await text(stream)).match(/code is (\d{6})/)[1];
        acceptMail();
      },
    });
    const email = createEmail();
    await requestSignUp(email);
    await smtpServer.close();
    await requestSignUp(email);
    const body = { email, password: PASSWORD, code };
    expect(await fixture.anonymous.fetchStatus('POST', '/auth/verify', body)).toBe('200');
  });
});

describe('when the SMTP server hangs', () => {
  /** Sends `requestCount` sign-ups, and resolves once all are blocked in the SMTP handler `handlerName`. */
  async function startBlockedSignUps(handlerName, requestCount) {
    let blockedCount = 0;
    const smtpServer = await startSmtpServer({ [handlerName]: () => void blockedCount++ });
    const pendingStatuses = Array.from({ length: requestCount }, () => requestSignUp());
    onTestFinished(() => Promise.all([smtpServer.close(), ...pendingStatuses]));
    await expect.poll(() => blockedCount, { timeout: 9 * SECOND }).toBe(requestCount);
    return pendingStatuses;
  }

  test.each(['onConnect', 'onData'])(
    'in %s, sign-up returns mail_unavailable after 10 s',
    async (handlerName) => {
      const [pendingStatus] = await startBlockedSignUps(handlerName, 1);
      let status;
      void pendingStatus.then((value) => (status = value));
      await fixture.clock.advance(10 * SECOND);
      // The timeout is shorter than the transport's own, which runs on the system clock.
      await expect.poll(() => status, { timeout: 8 * SECOND }).toBe('503 mail_unavailable');
    },
  );

  test('12 blocked sign-ups do not exhaust the pool of 10 database connections', async () => {
    const admin = await fixture.createAdmin();
    const pendingStatuses = await startBlockedSignUps('onConnect', 12);
    const firstStatus = Promise.race([admin.fetchStatus('GET', '/sync'), ...pendingStatuses]);
    expect(await firstStatus).toBe('200');
  });
});
