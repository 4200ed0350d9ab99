import fastifyStatic from '@fastify/static';
import { runExpo } from '@league/dev-server/bundlers';
import { getRepositoryPath } from '@league/dev-server/paths';
import fastify from 'fastify';

/** A production build whose stack traces and profiles keep their function names. */
export function buildPreview() {
  // On 2 cores, Metro would start only one worker.
  return runExpo('dev/preview', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--max-workers',
    '2',
  ]);
}

export async function servePreviewBuild() {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: getRepositoryPath('dev/preview/dist') });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
