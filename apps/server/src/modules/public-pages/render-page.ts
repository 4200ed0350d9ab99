import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { i18n } from 'i18next';
import type { Settings } from '../../settings';
import type { PageDescription } from './page-descriptions';
import { getPreviewImagePath, PREVIEW_IMAGE_SIZE } from './preview-image';

/** The result is one line, and safe in element content and in a double-quoted attribute. */
function escapeHtml(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderMetaTags(keyAttribute: 'name' | 'property', tags: Record<string, string>): string[] {
  return Object.entries(tags).map(
    ([key, content]) => `<meta ${keyAttribute}="${key}" content="${escapeHtml(content)}" />`,
  );
}

/** The built index.html with the tags of `page`, because chat apps run no JavaScript. */
export async function renderPage(
  { publicUrl, webDirectory }: Settings,
  translator: i18n,
  pagePath: string,
  { title, description, isUnlisted }: PageDescription,
): Promise<string> {
  const appName = translator.t('appName');
  const tags = [
    `<title>${escapeHtml(`${title} · ${appName}`)}</title>`,
    ...renderMetaTags('name', {
      description,
      robots: isUnlisted ? 'noindex' : 'all',
      'twitter:card': 'summary_large_image',
    }),
    ...renderMetaTags('property', {
      'og:type': 'website',
      'og:site_name': appName,
      'og:title': title,
      'og:description': description,
      'og:url': publicUrl + pagePath,
      'og:image': publicUrl + getPreviewImagePath(pagePath),
      'og:image:width': String(PREVIEW_IMAGE_SIZE.width),
      'og:image:height': String(PREVIEW_IMAGE_SIZE.height),
    }),
  ];
  const template = await readFile(path.join(webDirectory, 'index.html'), 'utf8');
  // A replacer function, because a replacement string would expand `$&` in a team's name.
  return template.replace(/<title>.*<\/title>/, () => tags.join('\n    '));
}
