import {
  getAgendaEndpoint,
  getRefereeMatchEndpoint,
  listRefereedMatchesEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { getAgenda, getRefereeMatch, listRefereedMatches } from './agenda';

export function registerAgendaRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, getAgendaEndpoint, ({ userId }) => getAgenda(context, userId));
  registerRoute(app, listRefereedMatchesEndpoint, ({ userId, query }) =>
    listRefereedMatches(context, userId, query.cursor),
  );
  registerRoute(app, getRefereeMatchEndpoint, ({ userId, params }) =>
    getRefereeMatch(context, userId, params.id),
  );
}
