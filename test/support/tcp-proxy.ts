import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback proxy in front of `targetUrl`. Its `url` is `targetUrl` with the proxy's address. */
export async function startTcpProxy(targetUrl, defaultPort) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let mode = 'forward';
  const server = createServer((client) => {
    sockets.add(client.on('error', () => undefined).on('close', () => sockets.delete(client)));
    if (mode === 'refuse') client.destroy();
    if (mode === 'forward') {
      const upstream = connect({
        host: target.hostname,
        port: target.port || defaultPort,
        noDelay: true,
      });
      pipeline(client.setNoDelay(), upstream, client, () => upstream.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const destroySockets = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    /** 'forward', 'refuse', or 'stall' to accept and never answer. Open connections are cut. */
    setMode(nextMode) {
      mode = nextMode;
      destroySockets();
    },
    close() {
      server.close();
      destroySockets();
    },
  };
}
