import { createServices } from '@league/mobile/src/services/create-services';
import { SESSION_STORAGE_KEY } from '@league/mobile/src/services/session';
import { computeLocalMatch } from '@league/mobile/src/sync/local-match';
import { addReport, changeEvents } from '@league/mobile/src/sync/outbox-changes';
import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { createFakeDevice } from './fake-device';

const { Database } = await initSqlJs();

export function createErrorResponse(status, code) {
  return Response.json({ code, message: code }, { status });
}

/** The app's services without its screens. A test replaces `phone.fetch` to inject faults. */
export class OutboxPhone {
  fetch = fetch;
  #connection = new Database();
  #process;

  constructor(app) {
    this.device = createFakeDevice({ serverUrl: app.baseUrl, connection: this.#connection });
  }

  /** A running phone that is signed in as `user`. */
  static async create(app, user) {
    const phone = new OutboxPhone(app);
    const session = { ...user.tokens, user: { id: user.id } };
    await phone.device.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    await phone.restartApp();
    return phone;
  }

  get outbox() {
    return this.services.getOutbox(this.services.session.store.getState());
  }

  /** The killed process keeps running in this test, but reaches neither storage nor network. */
  async restartApp() {
    this.#killApp();
    const process = { isKilled: false };
    this.#process = process;
    const { database, secureStorage, network } = this.device;
    const guardCall =
      (call) =>
      (...parameters) =>
        process.isKilled ? Promise.reject(new Error('isKilled is true')) : call(...parameters);
    this.services = await createServices({
      ...this.device,
      database: { runTransaction: guardCall((work) => database.runTransaction(work)) },
      secureStorage: {
        getItem: secureStorage.getItem,
        setItem: guardCall(secureStorage.setItem),
        removeItem: guardCall(secureStorage.removeItem),
      },
      network: { ...network, fetch: guardCall((url, init) => this.fetch(url, init)) },
    });
    process.stopSending = this.outbox.startSending();
  }

  #killApp() {
    if (!this.#process) return;
    this.#process.isKilled = true;
    this.#process.stopSending();
  }

  async close() {
    this.#killApp();
    await this.device.database.runTransaction(async () => undefined);
    this.#connection.close();
  }

  disconnect() {
    this.fetch = () => Promise.reject(new TypeError('the phone is disconnected'));
  }

  /** Restores the connection and waits for one attempt. */
  reconnect() {
    this.fetch = fetch;
    return this.outbox.sendAllItems();
  }

  recordEvents(match, addedEvents) {
    return this.outbox.commitChange(match.id, (stored) => changeEvents(stored, { addedEvents }));
  }

  deleteEvents(match, removedEvents) {
    return this.outbox.commitChange(match.id, (stored) => changeEvents(stored, { removedEvents }));
  }

  submitReport(match) {
    const report = { id: randomUUID(), notes: '', outcome: 'played' };
    return this.outbox.commitChange(match.id, (stored) => addReport(stored, report));
  }

  listItems(match) {
    return this.outbox.matches.getState()[match.id].items;
  }

  getLocalMatch(match) {
    const matches = this.outbox.matches.getState();
    return computeLocalMatch(matches[match.id], matches);
  }
}
