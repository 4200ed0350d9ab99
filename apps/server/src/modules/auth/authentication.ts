import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { RequestError } from '../../http/request-error';
import { findCaller } from './sessions';

/** Sets `request.caller` from the bearer token, before the body is read. */
export function registerAuthentication(app: FastifyInstance, context: Context): void {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    const { authentication = 'none' } = request.routeOptions.config;
    const { authorization } = request.headers;
    if (authentication === 'none' || (authentication === 'optional' && !authorization)) return;
    request.caller = await findCaller(context, authorization?.replace(/^Bearer /i, '') ?? '');
    if (!request.caller) {
      throw new RequestError('unauthenticated', 'Authorization must hold a valid bearer token');
    }
  });
}
