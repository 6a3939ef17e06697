export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** `send` stopped waiting for the mail server, which may still deliver the mail. */
export class MailTimeoutError extends Error {}
