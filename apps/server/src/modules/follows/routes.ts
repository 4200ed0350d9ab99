import { addFollowEndpoint, listFollowsEndpoint, removeFollowEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { addFollow, listFollows, removeFollow } from './follows';

export function registerFollowRoutes(app: FastifyInstance, { database }: Context): void {
  registerRoute(app, listFollowsEndpoint, ({ userId }) => listFollows(database, userId));
  registerRoute(app, addFollowEndpoint, ({ userId, body }) => addFollow(database, userId, body));
  registerRoute(app, removeFollowEndpoint, ({ userId, params }) =>
    removeFollow(database, userId, params.id),
  );
}
