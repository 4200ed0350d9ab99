import { getProfileEndpoint, updateProfileEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { getProfile, updateProfile } from './profile';

export function registerProfileRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, getProfileEndpoint, ({ userId }) => getProfile(context, userId));
  registerRoute(app, updateProfileEndpoint, ({ userId, body }) =>
    updateProfile(context, userId, body),
  );
}
