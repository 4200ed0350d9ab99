import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a free loopback port that keeps what it receives. */
export async function startSmtpInbox() {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    async onData(stream, _session, acknowledge) {
      messages.push(await simpleParser(stream));
      acknowledge();
    },
  });
  // A killed client resets its connection.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    readSignInCode: async (email) =>
      messages
        .findLast(({ to, subject }) => to.text === email && /^\d{6}/.test(subject))
        ?.subject.match(/\d{6}/)[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
