import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import {
  siteEnvironmentSchema,
  toSiteSettings,
  type SiteSettings,
} from './modules/site/site-settings';
import { StartupError } from './startup-error';

export interface Settings {
  databaseUrl: string;
  jwtSecret: string;
  /** The origin that users reach, without a trailing slash. */
  publicUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** Other origins whose pages may call the API. */
  allowedOrigins: (string | RegExp)[];
  /** The build of apps/web. */
  webDirectory: string;
  site: SiteSettings;
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  JWT_SECRET: z
    .string()
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 8,
      'must be at least 32 random characters, for example from `openssl rand -hex 32`',
    ),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an email address' }),
  MEDIA_DIRECTORY: z.string(),
  ...siteEnvironmentSchema.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number({ error: 'must be a number' }).int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().default(''),
});

/** Parses environment variables, and throws one StartupError that names every bad one. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = path.join('.');
    return name in values ? `${name} ${message}` : `${name} is missing`;
  });
  throw new StartupError(`Invalid settings: ${problems.join('; ')}`);
}

interface ProductionSettings extends Settings {
  smtpUrl: string;
  mailFrom: string;
  mediaDirectory: string;
}

export function readProductionSettings(environment: NodeJS.ProcessEnv): ProductionSettings {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    jwtSecret: values.JWT_SECRET,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES.split(/[\s,]+/).filter(Boolean),
    allowedOrigins: [],
    webDirectory: fileURLToPath(new URL('../../web/dist', import.meta.url)),
    site: toSiteSettings(values, values.MAIL_FROM),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    mediaDirectory: values.MEDIA_DIRECTORY,
  };
}
