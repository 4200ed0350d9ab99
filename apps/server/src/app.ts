import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@league/domain';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { registerEmptyBodyDefault } from './http/empty-body';
import { handleError } from './http/error-handler';
import { registerOpenApi } from './http/openapi';
import { createNotFoundError } from './http/request-error';
import { registerRequestLog } from './http/request-log';
import { registerAuthentication } from './modules/auth/authentication';
import { MODULE_ROUTES } from './modules/routes';

// Per user, or per address when anonymous. Replaying a whole season stays below it.
const REQUESTS_PER_MINUTE = 60_000;
const REQUEST_TIMEOUT_MS = 120_000;

export async function createApp(context: Context): Promise<FastifyInstance> {
  const { settings } = context;
  const app = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  registerEmptyBodyDefault(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => Promise.reject(createNotFoundError()));

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        // write-excel-file compresses a large export in a worker that it starts from a blob.
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: settings.publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
  if (settings.allowedOrigins.length > 0) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: settings.allowedOrigins, methods, maxAge: 600 });
  }
  registerRequestLog(app);
  await app.register(cookie);
  registerAuthentication(app, context);
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.userId ?? request.ip,
  });
  await registerOpenApi(app);

  for (const registerRoutes of MODULE_ROUTES) await registerRoutes(app, context);
  return app;
}
