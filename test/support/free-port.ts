import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ephemeral range, from which another test's socket could take the port before it is used.
const PORT_RANGE = [20_000, 32_768] as const;

export async function findFreePort() {
  const port = randomInt(...PORT_RANGE);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}
