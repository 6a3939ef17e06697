import { createTransport } from 'nodemailer';
import { SECOND } from '../../../src/domain/clock';
import type { Mailer } from './mailer';

/** Shorter than the app's own wait, so that its user hears why no code came. */
const TIMEOUT_MS = 10 * SECOND;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
