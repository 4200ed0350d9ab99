import type { Socket } from 'node:net';
import type { LiveMessage } from '@league/api';
import { Sender, type WebSocket } from 'ws';

declare module 'ws' {
  /** ws exports this class and marks `frame` as public; @types/ws leaves it out. */
  export const Sender: { frame(data: Buffer, options: { fin: true; opcode: number }): Buffer[] };
}

const TEXT_OPCODE = 1;
// A viewer with more unsent data than this has stopped reading, and reloads when it reconnects.
const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface Viewer {
  socket: WebSocket;
  /** The TCP connection under `socket`. */
  connection: Socket;
  /** Null for a viewer who was admitted because the league is public. */
  userId: string | null;
}

/** A whole WebSocket frame. `socket.send` would frame the message again for every viewer. */
export function encodeFrame(message: LiveMessage): Buffer {
  const payload = Buffer.from(JSON.stringify(message));
  return Buffer.concat(Sender.frame(payload, { fin: true, opcode: TEXT_OPCODE }));
}

/** Without compression ws writes only whole frames too, so the two never interleave. */
export function sendFrame({ socket, connection }: Viewer, frame: Buffer): void {
  if (socket.readyState !== socket.OPEN) return;
  if (connection.writableLength > MAX_BUFFERED_BYTES) socket.terminate();
  else connection.write(frame);
}
