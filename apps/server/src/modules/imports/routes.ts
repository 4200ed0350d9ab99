import {
  importMatchesEndpoint,
  importRosterEndpoint,
  previewMatchImportEndpoint,
  previewRosterImportEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { importMatches, previewMatchImport } from './import-matches';
import { importRoster, previewRosterImport } from './import-roster';

export function registerImportRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, previewMatchImportEndpoint, ({ userId, params, body }) =>
    previewMatchImport(context, userId, params.id, body),
  );
  registerRoute(app, importMatchesEndpoint, ({ userId, params, body }) =>
    importMatches(context, userId, params.id, body),
  );
  registerRoute(app, previewRosterImportEndpoint, ({ userId, params, body }) =>
    previewRosterImport(context, userId, params.id, body),
  );
  registerRoute(app, importRosterEndpoint, ({ userId, params, body }) =>
    importRoster(context, userId, params.id, body),
  );
}
