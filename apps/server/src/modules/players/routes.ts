import {
  createPlayerEndpoint,
  listFormerPlayersEndpoint,
  removePlayerEndpoint,
  removePlayerPhotoEndpoint,
  transferPlayerEndpoint,
  undoClaimEndpoint,
  updatePlayerEndpoint,
  uploadPlayerPhotoEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { registerUploadRoute } from '../media/register-upload-route';
import { getPlayerCard } from '../player-card/get-player-card';
import { removePlayer, transferPlayer, updatePlayer } from './change-player';
import { createPlayer } from './create-player';
import { listFormerPlayers } from './former-players';
import { undoClaim } from './player-claims';
import { removePlayerPhoto, uploadPlayerPhoto } from './player-photo';

export function registerPlayerRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, createPlayerEndpoint, ({ userId, params, body }) =>
    createPlayer(context, userId, params.id, body),
  );
  registerRoute(app, updatePlayerEndpoint, async ({ userId, params, body }) => {
    await updatePlayer(context, userId, params.id, body);
    return getPlayerCard(context, userId, params.id);
  });
  registerRoute(app, removePlayerEndpoint, ({ userId, params }) =>
    removePlayer(context, userId, params.id),
  );
  registerRoute(app, listFormerPlayersEndpoint, ({ userId, params }) =>
    listFormerPlayers(context, userId, params.id),
  );
  registerRoute(app, undoClaimEndpoint, ({ userId, params }) =>
    undoClaim(context, userId, params.id),
  );
  registerRoute(app, transferPlayerEndpoint, ({ userId, params, body }) =>
    transferPlayer(context, userId, params.id, body),
  );
  registerUploadRoute(app, uploadPlayerPhotoEndpoint, ({ userId, params, file }) =>
    uploadPlayerPhoto(context, userId, params.id, file),
  );
  registerRoute(app, removePlayerPhotoEndpoint, ({ userId, params }) =>
    removePlayerPhoto(context, userId, params.id),
  );
}
