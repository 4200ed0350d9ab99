import { sendEventBatchEndpoint, submitReportEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { submitReport } from './submit-report';
import { syncEvents } from './sync-events';

export function registerMatchSyncRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, sendEventBatchEndpoint, ({ userId, body }) =>
    syncEvents(context, userId, body),
  );
  registerRoute(app, submitReportEndpoint, async ({ userId, params, body }) => ({
    id: body.id,
    ...(await submitReport(context, userId, params.id, body)),
  }));
}
