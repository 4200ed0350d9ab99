import { createTeamEndpoint, removeTeamCrestEndpoint, uploadTeamCrestEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { registerUploadRoute } from '../media/register-upload-route';
import { createTeam } from './create-teams';
import { removeTeamCrest, uploadTeamCrest } from './team-crest';

export function registerTeamRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, createTeamEndpoint, ({ userId, params, body }) =>
    createTeam(context, userId, params.id, body),
  );
  registerUploadRoute(app, uploadTeamCrestEndpoint, ({ userId, params, file }) =>
    uploadTeamCrest(context, userId, params.id, file),
  );
  registerRoute(app, removeTeamCrestEndpoint, ({ userId, params }) =>
    removeTeamCrest(context, userId, params.id),
  );
}
