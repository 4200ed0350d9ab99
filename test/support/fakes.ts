export class FakeMailer {
  messages = [];
  isFailing = false;

  async sendMail(message) {
    if (this.isFailing) throw new Error('FakeMailer.isFailing is true');
    this.messages.push(message);
  }

  getLatestCode(email) {
    const message = this.messages.findLast(
      ({ to, subject }) => to === email && /^\d{6}/.test(subject),
    );
    return message?.subject.match(/\d{6}/)[0];
  }
}

export class FakePushSender {
  pushes = [];
  /** By token, the failure of every attempt. */
  failures = new Map();

  async sendPush(message, tokens) {
    this.pushes.push(...tokens.map((token) => ({ ...message, token })));
    return tokens
      .filter((token) => this.failures.has(token))
      .map((token) => ({ token, reason: 'FakePushSender.failures', ...this.failures.get(token) }));
  }

  listPushes(token) {
    return this.pushes.filter((push) => push.token === token);
  }
}

/** Runs at real speed, and jumps forward on request. */
export class FakeClock {
  offsetMs = 0;

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceMinutes(minutes) {
    this.offsetMs += minutes * 60_000;
  }
}
