import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { createNotFoundError } from '../../http/request-error';

const FILE_NAME_PATTERN = /^[0-9a-f]{32}(-thumbnail)?\.(jpg|png)$/;

/** The random file name is the only access check, so that `<img>` tags need no token. */
export function registerMediaRoutes(app: FastifyInstance, context: Context): void {
  app.get<{ Params: { name: string } }>(
    '/media/:name',
    { schema: { hide: true }, config: { rateLimit: false } },
    async ({ params: { name } }, reply) => {
      const bytes = FILE_NAME_PATTERN.test(name) ? await context.mediaStore.readFile(name) : null;
      if (!bytes) throw createNotFoundError();
      return reply
        .type(name.endsWith('.png') ? 'image/png' : 'image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(bytes);
    },
  );
}
