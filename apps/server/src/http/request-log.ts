import type { FastifyInstance } from 'fastify';

/** Logs one line per write and per failed read. Successful reads are too many to be of use. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode, elapsedTime } = reply;
    if (request.method !== 'GET' || statusCode >= 400) {
      request.log.info(
        { req: request, statusCode, durationMs: Math.round(elapsedTime) },
        'request',
      );
    }
    done();
  });
}
