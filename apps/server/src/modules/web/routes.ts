import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';

/** Serves the build of apps/web. Asset names hold a content hash, so they never expire. */
export async function registerWebRoutes(app: FastifyInstance, context: Context): Promise<void> {
  const { webDirectory } = context.settings;
  await app.register(fastifyStatic, {
    root: path.join(webDirectory, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });
  for (const url of ['/console', '/console/*']) {
    app.get(url, { schema: { hide: true } }, (_, reply) =>
      reply.sendFile('console.html', webDirectory, { maxAge: 0, immutable: false }),
    );
  }
}
