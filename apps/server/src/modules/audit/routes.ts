import { listAuditEntriesEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { listAuditEntries } from './list-audit-entries';

export function registerAuditRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, listAuditEntriesEndpoint, ({ userId, params, query }) =>
    listAuditEntries(context.database, userId, params.id, query.cursor),
  );
}
