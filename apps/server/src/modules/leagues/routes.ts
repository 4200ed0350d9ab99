import {
  addLeagueRoleEndpoint,
  createLeagueEndpoint,
  deleteLeagueEndpoint,
  getLeagueEndpoint,
  getLeagueProgressEndpoint,
  listOrganizedLeaguesEndpoint,
  listStaffEndpoint,
  removeLeagueRoleEndpoint,
  updateLeagueEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerCachedRoute } from '../../http/register-cached-route';
import { registerRoute } from '../../http/register-route';
import { requireLeagueVisible, requireOrganizer } from '../access/league-access';
import { createLeague } from './create-league';
import { deleteLeague } from './delete-league';
import { getLeague } from './get-league';
import { getLeagueProgress, listOrganizedLeagues } from './league-progress';
import { addLeagueRole, listStaff, removeLeagueRole } from './league-roles';
import { updateLeague } from './update-league';

export function registerLeagueRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, createLeagueEndpoint, ({ userId, body }) =>
    createLeague(context, userId, body),
  );
  registerCachedRoute(app, getLeagueEndpoint, {
    getVersion: ({ userId, params }) => requireLeagueVisible(context.database, userId, params.id),
    loadResponse: ({ params }) => getLeague(context.database, params.id),
  });
  registerRoute(app, updateLeagueEndpoint, ({ userId, params, body }) =>
    updateLeague(context, userId, params.id, body),
  );
  registerRoute(app, deleteLeagueEndpoint, ({ userId, params }) =>
    deleteLeague(context.database, userId, params.id),
  );
  registerRoute(app, getLeagueProgressEndpoint, ({ userId, params }) =>
    getLeagueProgress(context.database, userId, params.id),
  );
  registerRoute(app, listOrganizedLeaguesEndpoint, async ({ userId }) => ({
    leagues: await listOrganizedLeagues(context.database, userId),
  }));
  registerRoute(app, addLeagueRoleEndpoint, ({ userId, params, body }) =>
    addLeagueRole(context, userId, params.id, body),
  );
  registerRoute(app, listStaffEndpoint, async ({ userId, params }) => {
    await requireOrganizer(context.database, userId, params.id);
    return { staff: await listStaff(context.database, params.id) };
  });
  registerRoute(app, removeLeagueRoleEndpoint, ({ userId, params: { id, ...staffRole } }) =>
    removeLeagueRole(context, userId, id, staffRole),
  );
}
