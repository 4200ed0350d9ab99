import { startNextSeasonEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { startNextSeason } from './start-next-season';

export function registerSeasonRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, startNextSeasonEndpoint, ({ userId, params, body }) =>
    startNextSeason(context, userId, params.id, body.season),
  );
}
