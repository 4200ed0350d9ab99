import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  /** Mail is plain text, so users' text needs no escaping. */
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

// Below the clients' request timeout, so that a stalled SMTP server gives a clear 503.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
