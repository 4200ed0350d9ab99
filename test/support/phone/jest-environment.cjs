const { clearTimeout, setTimeout } = require('node:timers');
const { TestEnvironment } = require('jest-environment-node');
const initSqlJs = require('sql.js');
const { WebSocket } = require('ws');

/** The React Native preset replaces fetch and its classes with stubs; this keeps Node's own. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  #timers = [];

  async setup() {
    await super.setup();
    const { fetch, AbortController, Blob, FormData } = globalThis;
    this.global.nodeGlobals = { fetch, AbortController, Blob, FormData, WebSocket };
    this.global.sqlJs = await initSqlJs();
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.#timers.push(timer);
      return timer;
    };
  }

  /** A phone ends the app's timers with its process. Unmounting leaves retries and timeouts pending. */
  async teardown() {
    this.#timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
