import {
  createPlayerEndpoint,
  removePlayerPhotoEndpoint,
  uploadPlayerPhotoEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { registerUploadRoute } from '../media/register-upload-route';
import { createPlayer } from './create-player';
import { removePlayerPhoto, uploadPlayerPhoto } from './player-photo';

export function registerPlayerRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, createPlayerEndpoint, ({ userId, params, body }) =>
    createPlayer(context, userId, params.id, body),
  );
  registerUploadRoute(app, uploadPlayerPhotoEndpoint, ({ userId, params, file }) =>
    uploadPlayerPhoto(context, userId, params.id, file),
  );
  registerRoute(app, removePlayerPhotoEndpoint, ({ userId, params }) =>
    removePlayerPhoto(context, userId, params.id),
  );
}
