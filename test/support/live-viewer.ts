import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/**
 * A raw socket on a match that records its messages. It is closed when the test ends.
 * Heartbeats are left out, because the server's timer sends one at any point of a test.
 */
export async function connectViewer(app, matchId, accessToken) {
  const socket = new WebSocket(`${app.baseUrl.replace('http', 'ws')}/api/matches/${matchId}/live`);
  const viewer = { socket, messages: [], closeCode: null };
  socket.on('message', (data) => {
    const message = JSON.parse(data);
    if (message.type !== 'heartbeat') viewer.messages.push(message);
  });
  socket.on('close', (code) => (viewer.closeCode = code));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  if (accessToken !== undefined) socket.send(accessToken);
  return viewer;
}
