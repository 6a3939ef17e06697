import type { Mailer } from '../../server/src/mail/mailer';

/** Replaces SMTP: writes each message, with its code, to standard output. */
export const printingMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  ')}\n`);
  },
};
