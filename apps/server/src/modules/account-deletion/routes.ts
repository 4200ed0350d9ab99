import { deleteAccountEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { requestAccountDeletion } from './request-account-deletion';

export function registerAccountDeletionRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, deleteAccountEndpoint, ({ userId }) =>
    requestAccountDeletion(context.database, userId),
  );
}
