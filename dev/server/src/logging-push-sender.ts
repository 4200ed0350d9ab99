import type { Context, PushMessage, PushSender } from '@league/server';

/** Writes each push to the log instead of a gateway. */
export class LoggingPushSender implements PushSender {
  readonly #logger: Context['logger'];

  constructor(logger: Context['logger']) {
    this.#logger = logger;
  }

  sendPush({ title, data }: PushMessage, tokens: string[]): Promise<[]> {
    this.#logger.info({ title, ...data, deviceCount: tokens.length }, 'push');
    return Promise.resolve([]);
  }
}
