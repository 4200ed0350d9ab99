import { getHealthEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { RequestError } from '../../http/request-error';

export function registerHealthRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, getHealthEndpoint, async () => {
    try {
      await sql`select 1`.execute(context.database);
    } catch {
      throw new RequestError('service_unavailable', 'the database did not answer');
    }
    return { status: 'ok' as const };
  });
}
