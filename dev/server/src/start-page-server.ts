import fastifyStatic from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';
import { build } from 'vite';
import { requestDemoCode, signInDemoUser, type DevelopmentApi } from './demo-sign-in';
import { getRepositoryPath } from './paths';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

interface EmailRequest {
  Body: { email: string };
}

/** The start page, the inbox and the demo sign-in. They sign in as anyone, so they stay on loopback. */
export async function createStartPageServer(
  api: DevelopmentApi,
  previewUrl: string,
): Promise<FastifyInstance> {
  const outDir = getRepositoryPath('dev/server/dist');
  await build({
    root: getRepositoryPath('dev/server/src/start-page'),
    logLevel: 'error',
    build: { outDir, emptyOutDir: true },
  });

  const app = fastify({ forceCloseConnections: true });
  // Refuses a foreign site whose name was made to resolve to 127.0.0.1.
  app.addHook('onRequest', async (request, reply) => {
    if (!LOOPBACK_HOSTNAMES.includes(request.hostname)) await reply.status(403).send();
  });
  await app.register(fastifyStatic, { root: outDir });
  app.get('/addresses', () => ({ serverUrl: api.url, previewUrl }));
  app.get('/inbox', () => api.inbox.messages);

  // Only the latest code of an address is valid, so demo sign-ins run one at a time.
  let lastSignIn: Promise<unknown> = Promise.resolve();
  function runInTurn<Result>(signIn: () => Promise<Result>): Promise<Result> {
    const result = lastSignIn.then(signIn);
    lastSignIn = result.catch(() => undefined);
    return result;
  }
  app.post<EmailRequest>('/phone-session', ({ body }) =>
    runInTurn(() => signInDemoUser(api, body.email)),
  );
  // Cookies ignore ports, so the console receives the one that is passed on here.
  app.post<EmailRequest>('/console-session', async ({ body: { email } }, reply) => {
    const response = await runInTurn(async () =>
      fetch(`${api.url}/api/auth/cookie/token`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email, code: await requestDemoCode(api, email) }),
      }),
    );
    return reply.header('set-cookie', response.headers.getSetCookie()).send({});
  });
  return app;
}
