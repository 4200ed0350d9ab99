export class FakeMailer {
  messages = [];
  isFailing = false;

  async sendMail(message) {
    if (this.isFailing) throw new Error('FakeMailer.isFailing is true');
    this.messages.push(message);
  }

  getLatestCode(email) {
    const message = this.messages.findLast(({ to }) => to === email);
    return message?.subject.match(/\d{6}/)[0];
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
