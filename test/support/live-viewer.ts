import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** A raw socket on a match that records its messages. It is closed when the test ends. */
export async function connectViewer(app, matchId, accessToken) {
  const socket = new WebSocket(`${app.baseUrl.replace('http', 'ws')}/api/matches/${matchId}/live`);
  const viewer = { socket, messages: [], closeCode: null };
  socket.on('message', (data) => viewer.messages.push(JSON.parse(data)));
  socket.on('close', (code) => (viewer.closeCode = code));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  if (accessToken !== undefined) socket.send(accessToken);
  return viewer;
}
