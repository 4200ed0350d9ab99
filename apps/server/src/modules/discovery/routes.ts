import { searchLeaguesEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { searchLeagues } from './league-listings';

export function registerDiscoveryRoutes(app: FastifyInstance, { database }: Context): void {
  registerRoute(app, searchLeaguesEndpoint, ({ query }) => searchLeagues(database, query));
}
