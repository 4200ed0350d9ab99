import {
  createKnockoutEndpoint,
  getPlayoffsEndpoint,
  previewKnockoutEndpoint,
  removeKnockoutEndpoint,
  setGroupsEndpoint,
  setQualifierCountEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerCachedRoute } from '../../http/register-cached-route';
import { registerRoute } from '../../http/register-route';
import { getPlayoffs, getPlayoffsCacheVersion } from './get-playoffs';
import { setGroups, setQualifierCount } from './group-stage';
import { createKnockout, removeKnockout } from './knockout-stage';
import { previewKnockout } from './plan-knockout';

export function registerKnockoutRoutes(app: FastifyInstance, context: Context): void {
  const { database } = context;
  registerRoute(app, setGroupsEndpoint, ({ userId, params, body }) =>
    setGroups(context, userId, params.id, body),
  );
  registerRoute(app, setQualifierCountEndpoint, ({ userId, params, body }) =>
    setQualifierCount(context, userId, params.id, body.qualifierCount),
  );
  registerCachedRoute(app, getPlayoffsEndpoint, {
    getVersion: ({ userId, params }) => getPlayoffsCacheVersion(database, userId, params.id),
    loadResponse: ({ params }) => getPlayoffs(database, params.id),
  });
  registerRoute(app, previewKnockoutEndpoint, ({ userId, params, body }) =>
    previewKnockout(context, userId, params.id, body),
  );
  registerRoute(app, createKnockoutEndpoint, ({ userId, params, body }) =>
    createKnockout(context, userId, params.id, body),
  );
  registerRoute(app, removeKnockoutEndpoint, ({ userId, params }) =>
    removeKnockout(context, userId, params.id),
  );
}
