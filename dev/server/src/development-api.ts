import { mkdir } from 'node:fs/promises';
import {
  createDirectoryMediaStore,
  createLogger,
  startServer,
  startWorker,
  systemClock,
} from '@league/server';
import type { DevelopmentApi } from './demo-sign-in';
import { LoggingPushSender } from './logging-push-sender';
import { MailInbox } from './mail-inbox';
import { getRepositoryPath } from './paths';

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

interface DevelopmentApiOptions {
  databaseUrl: string;
  mediaDirectory: string;
  host: string;
  port: number;
}

/** The real server and job worker, with the development stand-ins passed in. */
export async function startDevelopmentApi({
  mediaDirectory,
  ...settings
}: DevelopmentApiOptions): Promise<DevelopmentApi> {
  // The web build runs beside the server's start, which warns about a missing directory.
  await mkdir(getRepositoryPath('apps/web/dist/assets'), { recursive: true });
  const inbox = new MailInbox();
  const logger = createLogger('warn');
  const pushSender = new LoggingPushSender(createLogger('info'));
  const server = await startServer({
    settings: {
      ...settings,
      jwtSecret: 'development-secret-0123456789-abcdefghij',
      publicUrl: `http://127.0.0.1:${settings.port}`,
      trustedProxies: [],
      allowedOrigins: [LOOPBACK_ORIGIN],
      site: { contactEmail: 'contact@demo.example' },
      webDirectory: getRepositoryPath('apps/web/dist'),
    },
    logger,
    clock: systemClock,
    mailer: inbox,
    mediaStore: createDirectoryMediaStore(mediaDirectory),
    pushSenders: { ios: pushSender, android: pushSender },
  });
  const worker = startWorker(server.context);
  return {
    ...server,
    inbox,
    async close() {
      await worker.stop();
      await server.close();
    },
  };
}
