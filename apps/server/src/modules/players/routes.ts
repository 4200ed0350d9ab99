import { createPlayerEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { createPlayer } from './create-player';

export function registerPlayerRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, createPlayerEndpoint, ({ userId, params, body }) =>
    createPlayer(context, userId, params.id, body),
  );
}
