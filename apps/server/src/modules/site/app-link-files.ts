import { createNotFoundError } from '../../http/request-error';
import type { SiteSettings } from './site-settings';

// Android reads the same paths from the intent filters in apps/mobile/app.config.ts.
const LINK_PATHS = ['/join/*', '/leagues/*', '/matches/*', '/teams/*'];

export function buildAppleAppSiteAssociation({ appId, appleTeamId }: SiteSettings): object {
  if (!appId || !appleTeamId) throw createNotFoundError();
  const components = LINK_PATHS.map((path) => ({ '/': path }));
  return { applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] } };
}

export function buildAssetLinks({ appId, androidCertFingerprints }: SiteSettings): object[] {
  if (!appId || !androidCertFingerprints) throw createNotFoundError();
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: androidCertFingerprints,
      },
    },
  ];
}
