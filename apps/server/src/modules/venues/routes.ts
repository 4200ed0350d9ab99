import {
  createVenueEndpoint,
  deleteVenueEndpoint,
  listVenuesEndpoint,
  updateVenueEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerCachedRoute } from '../../http/register-cached-route';
import { registerRoute } from '../../http/register-route';
import { requireLeagueVisible } from '../access/league-access';
import { createVenue, deleteVenue, listVenues, updateVenue } from './venues';

export function registerVenueRoutes(app: FastifyInstance, context: Context): void {
  registerCachedRoute(app, listVenuesEndpoint, {
    getVersion: ({ userId, params }) => requireLeagueVisible(context.database, userId, params.id),
    loadResponse: async ({ params }) => ({ venues: await listVenues(context.database, params.id) }),
  });
  registerRoute(app, createVenueEndpoint, ({ userId, params, body }) =>
    createVenue(context, userId, params.id, body),
  );
  registerRoute(app, updateVenueEndpoint, ({ userId, params, body }) =>
    updateVenue(context, userId, params.id, body),
  );
  registerRoute(app, deleteVenueEndpoint, ({ userId, params }) =>
    deleteVenue(context, userId, params.id),
  );
}
