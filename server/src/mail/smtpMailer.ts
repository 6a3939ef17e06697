import { createTransport } from 'nodemailer';
import { SECOND, type Clock } from '../../../src/domain/clock';
import { MailTimeoutError, type Mailer } from './mailer';

/** Shorter than the app's request timeout, so that the app receives `mail_unavailable`. */
const TIMEOUT_MS = 10 * SECOND;

export function createSmtpMailer(url: string, from: string, clock: Clock): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from },
  );
  return {
    // The transport's timeouts apply to each SMTP step, so the whole delivery needs its own.
    send: (mail) =>
      new Promise((resolve, reject) => {
        const cancelTimeout = clock.after(TIMEOUT_MS, () =>
          reject(
            new MailTimeoutError(`The SMTP server did not accept the mail within ${TIMEOUT_MS} ms`),
          ),
        );
        transport
          .sendMail(mail)
          .then(() => resolve(), reject)
          .finally(cancelTimeout);
      }),
  };
}
