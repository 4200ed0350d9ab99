import { addLeagueRoleEndpoint, createLeagueEndpoint, getLeagueEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerCachedRoute } from '../../http/register-cached-route';
import { registerRoute } from '../../http/register-route';
import { requireLeagueVisible } from '../access/league-access';
import { createLeague } from './create-league';
import { getLeague } from './get-league';
import { addLeagueRole } from './league-roles';

export function registerLeagueRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, createLeagueEndpoint, ({ userId, body }) =>
    createLeague(context, userId, body),
  );
  registerCachedRoute(app, getLeagueEndpoint, {
    getVersion: ({ userId, params }) => requireLeagueVisible(context.database, userId, params.id),
    loadResponse: ({ params }) => getLeague(context.database, params.id),
  });
  registerRoute(app, addLeagueRoleEndpoint, ({ userId, params, body }) =>
    addLeagueRole(context, userId, params.id, body),
  );
}
