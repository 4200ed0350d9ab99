import { getSiteEndpoint } from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { buildAppleAppSiteAssociation, buildAssetLinks } from './app-link-files';

export function registerSiteRoutes(app: FastifyInstance, { settings: { site } }: Context): void {
  registerRoute(app, getSiteEndpoint, () => Promise.resolve(site));
  app.get('/.well-known/apple-app-site-association', { schema: { hide: true } }, () =>
    buildAppleAppSiteAssociation(site),
  );
  app.get('/.well-known/assetlinks.json', { schema: { hide: true } }, () => buildAssetLinks(site));
}
