const { TestEnvironment } = require('jest-environment-node');
const initSqlJs = require('sql.js');
const { WebSocket } = require('ws');

/** The React Native preset replaces fetch and its classes with stubs; this keeps Node's own. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    const { fetch, AbortController, Blob, FormData } = globalThis;
    this.global.nodeGlobals = { fetch, AbortController, Blob, FormData, WebSocket };
    this.global.sqlJs = await initSqlJs();
  }
};
