import websocket from '@fastify/websocket';
import { CLOSE_CODE_NOT_FOUND, idParamsSchema } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { Context } from '../../context';
import { isLeagueVisible } from '../access/league-access';
import { findCaller } from '../auth/sessions';
import { startLiveHub, type LiveHub } from './live-hub';
import type { Viewer } from './viewer';

const TOKEN_TIMEOUT_MS = 5000;
const MAX_MESSAGE_BYTES = 4096;
const CLOSE_CODE_INTERNAL_ERROR = 1011;

/** Resolves with an empty string when nothing arrives in time. */
function readFirstMessage(socket: WebSocket): Promise<string> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(''), TOKEN_TIMEOUT_MS).unref();
    socket.once('message', (data) => resolve(String(data)));
  });
}

async function isMatchVisible(
  context: Context,
  userId: string | null,
  matchId: string,
): Promise<boolean> {
  const match = await context.database
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .select('matches.id')
    .where('matches.id', '=', matchId)
    .where(isLeagueVisible(userId))
    .executeTakeFirst();
  return match !== undefined;
}

/** An unknown match waits for a token as a private one does, so the two look the same. */
async function admitViewer(
  context: Context,
  hub: LiveHub,
  { socket, connection }: Omit<Viewer, 'userId'>,
  matchId: string,
): Promise<void> {
  const firstMessage = readFirstMessage(socket);
  let userId: string | null = null;
  if (!(await isMatchVisible(context, null, matchId))) {
    userId = (await findCaller(context, await firstMessage))?.userId ?? null;
    if (!(await isMatchVisible(context, userId, matchId)))
      return socket.close(CLOSE_CODE_NOT_FOUND, 'not_found');
  }
  if (socket.readyState === socket.OPEN) hub.addViewer(matchId, { socket, connection, userId });
}

export async function registerLiveRoutes(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  const hub = startLiveHub(context);
  app.addHook('onClose', () => hub.close());
  app.get<{ Params: { id: string } }>(
    '/api/matches/:id/live',
    { websocket: true, schema: { params: idParamsSchema } },
    (socket, request) => {
      const viewer = { socket, connection: request.socket };
      admitViewer(context, hub, viewer, request.params.id).catch((error: unknown) => {
        context.logger.warn({ err: error }, 'viewer was not admitted');
        socket.close(CLOSE_CODE_INTERNAL_ERROR);
      });
    },
  );
}
