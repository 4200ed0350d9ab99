import multipart from '@fastify/multipart';
import type { Endpoint, EndpointResponse } from '@league/api';
import { LIMITS } from '@league/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { getRouteInput, getRouteOptions, type RouteInput } from '../../http/register-route';
import { RequestError } from '../../http/request-error';

// Boundaries and part headers count toward Content-Length.
const MULTIPART_OVERHEAD_BYTES = 4096;

function createTooLargeError(): RequestError {
  return new RequestError('image_too_large', `file must be at most ${LIMITS.imageBytes} bytes`);
}

async function readFilePart(request: FastifyRequest): Promise<Buffer | undefined> {
  try {
    const part = await request.file();
    const bytes = await part?.toBuffer();
    return part?.fieldname === 'file' ? bytes : undefined;
  } catch {
    // The parser throws errors without a status for a malformed or interrupted body.
    return undefined;
  }
}

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > LIMITS.imageBytes + MULTIPART_OVERHEAD_BYTES) throw createTooLargeError();
  const file = await readFilePart(request);
  if (!file) {
    const message = 'the body must be multipart/form-data with one part named file';
    throw new RequestError('invalid_input', message);
  }
  if (file.length > LIMITS.imageBytes) throw createTooLargeError();
  return file;
}

/** Registers an endpoint that has `isUpload`. The handler also receives the uploaded bytes. */
export function registerUploadRoute<E extends Endpoint & { isUpload: true }>(
  app: FastifyInstance,
  endpoint: E,
  handle: (input: RouteInput<E> & { file: Buffer }) => Promise<EndpointResponse<E>>,
): void {
  // A scope of its own keeps the plugin's parser and hooks off every other route.
  void app.register(async (scope) => {
    await scope.register(multipart, {
      // A longer file is truncated to one byte over the limit, and refused by its length.
      limits: { fileSize: LIMITS.imageBytes + 1, files: 1, fields: 0 },
      throwFileSizeLimit: false,
    });
    scope.route({
      ...getRouteOptions(endpoint),
      handler: async (request, reply) =>
        handle({ ...getRouteInput<E>(request, reply), file: await readUploadedFile(request) }),
    });
  });
}
