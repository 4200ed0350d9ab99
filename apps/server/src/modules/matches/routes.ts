import {
  createMatchEndpoint,
  getMatchEndpoint,
  listLeagueMatchesEndpoint,
  listLeagueRoundsEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerCachedRoute } from '../../http/register-cached-route';
import { registerRoute } from '../../http/register-route';
import { requireLeagueVisible } from '../access/league-access';
import { createMatch } from './create-match';
import { listLeagueMatches } from './list-league-matches';
import { listLeagueRounds } from './list-league-rounds';
import { getMatchCacheVersion } from './match-cache-version';
import { getMatchDetail } from './match-queries';

export function registerMatchRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, createMatchEndpoint, ({ userId, params, body }) =>
    createMatch(context, userId, params.id, body),
  );
  registerCachedRoute(app, getMatchEndpoint, {
    getVersion: ({ userId, params }) => getMatchCacheVersion(context.database, userId, params.id),
    loadResponse: ({ params }) => getMatchDetail(context.database, params.id),
  });
  registerRoute(app, listLeagueMatchesEndpoint, async ({ userId, params, query }) => {
    await requireLeagueVisible(context.database, userId, params.id);
    return listLeagueMatches(context.database, params.id, query);
  });
  registerRoute(app, listLeagueRoundsEndpoint, ({ userId, params }) =>
    listLeagueRounds(context, userId, params.id),
  );
}
