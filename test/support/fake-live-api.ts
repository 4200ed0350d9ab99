class FakeSocket {
  sentMessages = [];
  isClosed = false;

  send(message) {
    this.sentMessages.push(message);
  }

  close() {
    this.isClosed = true;
  }

  receiveMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  receiveSnapshot(version) {
    this.receiveMessage({ type: 'snapshot', version, events: [] });
  }

  dropConnection() {
    this.onclose?.();
  }
}

/** An ApiClient for tests with fake timers. Every request resolves with a match at version 1. */
export class FakeLiveApi {
  baseUrl = 'http://league.test';
  sockets = [];
  requestCount = 0;

  get latestSocket() {
    return this.sockets.at(-1);
  }

  getAccessToken() {
    return 'access-token';
  }

  openSocket() {
    this.sockets.push(new FakeSocket());
    return this.latestSocket;
  }

  async request() {
    this.requestCount += 1;
    return { version: 1, events: [] };
  }
}
