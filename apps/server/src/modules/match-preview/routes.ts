import { getMatchPreviewEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerCachedRoute } from '../../http/register-cached-route';
import { getMatchCacheVersion } from '../matches/match-cache-version';
import { getMatchPreview } from './get-match-preview';

export function registerMatchPreviewRoutes(app: FastifyInstance, { database }: Context): void {
  registerCachedRoute(app, getMatchPreviewEndpoint, {
    getVersion: ({ userId, params }) => getMatchCacheVersion(database, userId, params.id),
    loadResponse: ({ params }) => getMatchPreview(database, params.id),
  });
}
