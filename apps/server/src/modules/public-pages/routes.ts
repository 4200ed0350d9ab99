import { ERROR_STATUSES } from '@league/api';
import { selectLanguage } from '@league/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { createNotFoundError, RequestError } from '../../http/request-error';
import {
  PUBLIC_PAGES,
  type DescribePage,
  type PageDescription,
  type PageRequest,
} from './page-descriptions';
import { createPreviewImageRenderer, getPreviewImagePath } from './preview-image';
import { renderPage } from './render-page';

function toPageRequest({ translators }: Context, request: FastifyRequest): PageRequest {
  const languageTags = request.headers['accept-language']?.split(/[,;]\s*/) ?? [];
  const { id = '' } = request.params as { id?: string };
  return { translator: translators[selectLanguage(languageTags)], id, ipAddress: request.ip };
}

/** A refusal also gets the HTML page, whose script explains it to the reader. */
async function sendPage(
  context: Context,
  reply: FastifyReply,
  describePage: DescribePage,
): Promise<FastifyReply> {
  const pageRequest = toPageRequest(context, reply.request);
  const { translator } = pageRequest;
  let page: PageDescription;
  try {
    page = await describePage(context, pageRequest);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    reply.status(ERROR_STATUSES[error.code]);
    const description = translator.t(`errors:${error.code}`);
    page = { title: translator.t('unavailable'), description, isUnlisted: true };
  }
  const pagePath = reply.request.url.replace(/\?.*/, '');
  const html = await renderPage(context.settings, translator, pagePath, page);
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'private, no-cache')
    .send(html);
}

export function registerPublicPageRoutes(app: FastifyInstance, context: Context): void {
  const renderPreviewImage = createPreviewImageRenderer();
  for (const [url, describePage] of Object.entries(PUBLIC_PAGES)) {
    app.get(url, { schema: { hide: true } }, (_, reply) => sendPage(context, reply, describePage));
    app.get(getPreviewImagePath(url), { schema: { hide: true } }, async (request, reply) => {
      const { kits = [] } = await describePage(context, toPageRequest(context, request));
      const image = await renderPreviewImage(kits);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=3600')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(image);
    });
  }

  app.get('/*', { schema: { hide: true } }, (request, reply) => {
    const isBrowserNavigation = request.headers.accept?.includes('text/html');
    if (!isBrowserNavigation || request.url.startsWith('/api/')) throw createNotFoundError();
    return sendPage(context, reply, () => Promise.reject(createNotFoundError()));
  });
}
