import { createPushSenders } from './adapters/create-push-senders';
import { createSmtpMailer } from './adapters/mailer';
import { createDirectoryMediaStore } from './adapters/media-store';
import { systemClock } from './context';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { readProductionSettings } from './settings';
import { startServer } from './start-server';
import { exitOnStartupError } from './startup-error';

async function runProductionServer(): Promise<void> {
  const settings = readProductionSettings(process.env);
  const logger = createLogger('info');
  const pushSenders = createPushSenders(process.env, logger);
  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    mediaStore: createDirectoryMediaStore(settings.mediaDirectory),
    pushSenders,
  });
  const worker = startWorker(server.context);

  async function shutDown(signal: NodeJS.Signals): Promise<void> {
    logger.info({ signal }, 'draining requests and jobs');
    await worker.stop();
    for (const sender of Object.values(pushSenders)) sender.close?.();
    await server.close();
  }
  process.once('SIGTERM', shutDown);
  process.once('SIGINT', shutDown);
}

await runProductionServer().catch(exitOnStartupError);
