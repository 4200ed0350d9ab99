import {
  addPointAdjustmentEndpoint,
  getStandingsEndpoint,
  listScorersEndpoint,
  removePointAdjustmentEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerCachedRoute } from '../../http/register-cached-route';
import { registerRoute } from '../../http/register-route';
import { requireLeagueVisible } from '../access/league-access';
import { listScorers } from './list-scorers';
import { listStandingsTables } from './list-standings-tables';
import { addPointAdjustment, removePointAdjustment } from './point-adjustments';

export function registerStandingsRoutes(app: FastifyInstance, context: Context): void {
  const { database } = context;
  registerCachedRoute(app, getStandingsEndpoint, {
    getVersion: ({ userId, params }) => requireLeagueVisible(database, userId, params.id),
    loadResponse: async ({ params }) => ({
      tables: await listStandingsTables(database, params.id),
    }),
  });
  registerCachedRoute(app, listScorersEndpoint, {
    getVersion: ({ userId, params }) => requireLeagueVisible(database, userId, params.id),
    loadResponse: ({ params, query }) => listScorers(database, params.id, query.cursor),
  });
  registerRoute(app, addPointAdjustmentEndpoint, ({ userId, params, body }) =>
    addPointAdjustment(context, userId, params.id, body),
  );
  registerRoute(app, removePointAdjustmentEndpoint, ({ userId, params, body }) =>
    removePointAdjustment(context, userId, params.id, {
      ...body,
      adjustmentId: params.adjustmentId,
    }),
  );
}
