import { getPlayerCardEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { getPlayerCard } from './get-player-card';

export function registerPlayerCardRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, getPlayerCardEndpoint, ({ userId, params }) =>
    getPlayerCard(context, userId, params.id),
  );
}
