import {
  addSanctionEndpoint,
  extendSanctionEndpoint,
  getDisciplineEndpoint,
  getMatchRostersEndpoint,
  liftSanctionEndpoint,
  listSuspensionsEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerCachedRoute } from '../../http/register-cached-route';
import { registerRoute } from '../../http/register-route';
import { requireLeagueVisible, requireOrganizer } from '../access/league-access';
import { getDiscipline, listSuspensions } from './league-discipline';
import { getMatchRosters } from './match-rosters';
import { addSanction, changeSanction } from './sanction-adjustments';

export function registerDisciplineRoutes(app: FastifyInstance, context: Context): void {
  registerCachedRoute(app, listSuspensionsEndpoint, {
    getVersion: ({ userId, params }) => requireLeagueVisible(context.database, userId, params.id),
    loadResponse: ({ params }) => listSuspensions(context.database, params.id),
  });
  registerCachedRoute(app, getDisciplineEndpoint, {
    async getVersion({ userId, params }) {
      await requireOrganizer(context.database, userId, params.id);
      return requireLeagueVisible(context.database, userId, params.id);
    },
    loadResponse: ({ params }) => getDiscipline(context.database, params.id),
  });
  registerRoute(app, addSanctionEndpoint, ({ userId, params, body }) =>
    addSanction(context, userId, params.id, body),
  );
  registerRoute(app, extendSanctionEndpoint, ({ userId, params: { id, sanctionKey }, body }) =>
    changeSanction(context, userId, id, { ...body, sanctionKey, type: 'extend' }),
  );
  registerRoute(app, liftSanctionEndpoint, ({ userId, params: { id, sanctionKey }, body }) =>
    changeSanction(context, userId, id, { ...body, sanctionKey, type: 'lift', matchCount: 0 }),
  );
  registerRoute(app, getMatchRostersEndpoint, ({ userId, params }) =>
    getMatchRosters(context, userId, params.id),
  );
}
