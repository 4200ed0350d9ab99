import type { Language } from '@league/domain';
import type { i18n } from 'i18next';
import type { Logger } from 'pino';
import type { Mailer } from './adapters/mailer';
import type { MediaStore } from './adapters/media-store';
import type { PushSenders } from './adapters/push-sender';
import type { Database } from './database/database';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

/** What an entry point passes in. */
export interface Dependencies {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  pushSenders: PushSenders;
}

/** The first parameter of every use case and job. */
export interface Context extends Dependencies {
  database: Database;
  translators: Record<Language, i18n>;
}

export const systemClock: Clock = { now: () => new Date() };
