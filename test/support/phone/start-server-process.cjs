const { fork } = require('node:child_process');
const path = require('node:path');

/** One real server for all Jest files, in a process that Jest does not transform. */
module.exports = async function startServerProcess() {
  const child = fork(path.join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = child;
  const addresses = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`the test server exited with code ${code}`)));
  });
  process.env.TEST_SERVER_ADDRESSES = JSON.stringify(addresses);
};
