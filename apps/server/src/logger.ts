import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_ADDRESS = /[\w.+'-]+@[\w-]+(\.[\w-]+)+/g;

// A URL can hold an invite code or a feed secret, so only its route pattern is logged.
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

// PostgreSQL and SMTP errors repeat row values and recipients in their other properties.
function serializeError(error: Error & { code?: string }): object {
  const stack = (error.stack ?? String(error)).replace(EMAIL_ADDRESS, '[email]');
  return { type: error.name, code: error.code, stack };
}

/** Writes JSON lines that hold no token, code or email address. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
