import { getHomeEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { getHome } from './get-home';

export function registerHomeRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, getHomeEndpoint, ({ userId }) => getHome(context, userId));
}
