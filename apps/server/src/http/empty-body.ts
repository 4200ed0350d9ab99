import type { FastifyInstance } from 'fastify';

/** Reads a missing or empty body as `{}`: many clients send a JSON content type with every request. */
export function registerEmptyBodyDefault(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      void parseJson(request, text || '{}', done);
    },
  );
  app.addHook('preValidation', (request, _reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });
}
