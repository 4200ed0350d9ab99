import { createTeamEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { createTeam } from './create-teams';

export function registerTeamRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, createTeamEndpoint, ({ userId, params, body }) =>
    createTeam(context, userId, params.id, body),
  );
}
