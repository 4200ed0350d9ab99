import type { Mailer, MailMessage } from '@league/server';

const MAX_MESSAGE_COUNT = 500;

/** Keeps mail in memory, newest first, instead of sending it. */
export class MailInbox implements Mailer {
  messages: (MailMessage & { sentAt: string })[] = [];

  async sendMail(message: MailMessage): Promise<void> {
    this.messages = [{ ...message, sentAt: new Date().toISOString() }, ...this.messages].slice(
      0,
      MAX_MESSAGE_COUNT,
    );
  }

  getLatestCode(email: string): string {
    const code = this.messages
      .find(({ to, subject }) => to === email && /^\d{6}/.test(subject))
      ?.subject.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`the inbox holds no sign-in code for ${email}`);
    return code;
  }
}
