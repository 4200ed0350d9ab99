import * as z from 'zod';

export interface SiteSettings {
  contactEmail: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
  /** The iOS bundle identifier and the Android package name. */
  appId?: string;
  appleTeamId?: string;
  androidCertFingerprints?: string[];
}

const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' }).optional();

export const siteEnvironmentSchema = z.object({
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
  APP_ID: z.string().optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((text) =>
      text
        .toUpperCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .refine(
      (fingerprints) => fingerprints.every((fingerprint) => FINGERPRINT.test(fingerprint)),
      'must list SHA-256 fingerprints, each 32 hexadecimal pairs joined by colons',
    )
    .optional(),
});

/** `mailFrom` is a bare address or `Name <address>`. */
export function toSiteSettings(
  values: z.output<typeof siteEnvironmentSchema>,
  mailFrom: string,
): SiteSettings {
  return {
    contactEmail: values.CONTACT_EMAIL ?? /<([^<>]+)>\s*$/.exec(mailFrom)?.[1] ?? mailFrom.trim(),
    appStoreUrl: values.APP_STORE_URL,
    playStoreUrl: values.PLAY_STORE_URL,
    appId: values.APP_ID,
    appleTeamId: values.APPLE_TEAM_ID,
    androidCertFingerprints: values.ANDROID_CERT_FINGERPRINTS,
  };
}
