import {
  createTeamEndpoint,
  createTeamsEndpoint,
  deleteTeamEndpoint,
  getTeamEndpoint,
  listTeamRostersEndpoint,
  removeTeamCrestEndpoint,
  replaceTeamEndpoint,
  updateTeamEndpoint,
  uploadTeamCrestEndpoint,
  withdrawTeamEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerCachedRoute } from '../../http/register-cached-route';
import { registerRoute } from '../../http/register-route';
import { requireLeagueVisible } from '../access/league-access';
import { registerUploadRoute } from '../media/register-upload-route';
import { deleteTeam, updateTeam } from './change-team';
import { createTeam, createTeams } from './create-teams';
import { getTeam } from './get-team';
import { replaceTeam } from './replace-team';
import { listTeamRosters } from './roster-queries';
import { removeTeamCrest, uploadTeamCrest } from './team-crest';
import { withdrawTeam } from './withdraw-team';

export function registerTeamRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, createTeamEndpoint, ({ userId, params, body }) =>
    createTeam(context, userId, params.id, body),
  );
  registerRoute(app, createTeamsEndpoint, ({ userId, params, body }) =>
    createTeams(context, userId, params.id, body.names),
  );
  registerCachedRoute(app, listTeamRostersEndpoint, {
    getVersion: ({ userId, params }) => requireLeagueVisible(context.database, userId, params.id),
    loadResponse: async ({ params }) => ({
      teams: await listTeamRosters(context.database, params.id),
    }),
  });
  registerRoute(app, getTeamEndpoint, ({ userId, params }) => getTeam(context, userId, params.id));
  registerRoute(app, updateTeamEndpoint, ({ userId, params, body }) =>
    updateTeam(context, userId, params.id, body),
  );
  registerRoute(app, deleteTeamEndpoint, ({ userId, params }) =>
    deleteTeam(context, userId, params.id),
  );
  registerRoute(app, withdrawTeamEndpoint, ({ userId, params, body }) =>
    withdrawTeam(context, userId, params.id, body),
  );
  registerRoute(app, replaceTeamEndpoint, ({ userId, params, body }) =>
    replaceTeam(context, userId, params.id, body),
  );
  registerUploadRoute(app, uploadTeamCrestEndpoint, ({ userId, params, file }) =>
    uploadTeamCrest(context, userId, params.id, file),
  );
  registerRoute(app, removeTeamCrestEndpoint, ({ userId, params }) =>
    removeTeamCrest(context, userId, params.id),
  );
}
