import { exitOnStartupError, startWorker } from '@league/server';
import fastify from 'fastify';
import { startTestServer } from '../test-server';

const server = await startTestServer().catch(exitOnStartupError);
const worker = startWorker(server.context);
const inbox = fastify().get('/', () => server.mailer.messages.toReversed());

process.send({
  baseUrl: server.baseUrl,
  inboxUrl: await inbox.listen({ host: '127.0.0.1', port: 0 }),
});
process.once('disconnect', async () => {
  await worker.stop();
  await server.close();
  process.exit(0);
});
