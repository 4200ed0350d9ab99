import path from 'node:path';
import type { Kit } from '@league/domain';
import { BALL, COLORS, CREST, getKitGradient } from '@league/theme';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

export const PREVIEW_IMAGE_SIZE = { width: 1200, height: 630 };
const CACHED_IMAGE_COUNT = 200;
const CREST_SCALE = 2.4;
// Two crests still fit the centre square, to which some chat apps crop.
const CREST_SPACING = 330;

const { width, height } = PREVIEW_IMAGE_SIZE;
const { primary, onKit } = COLORS.light;

export function getPreviewImagePath(pagePath: string): string {
  return path.posix.join(pagePath, 'preview.jpg');
}

function drawCrest(kit: Kit, index: number, kits: Kit[]): string {
  const x = (index - (kits.length - 1) / 2) * CREST_SPACING;
  const centring = `translate(${-CREST.width / 2} ${-CREST.height / 2})`;
  return `<g transform="translate(${x}) scale(${CREST_SCALE}) ${centring}">
    <path d="${CREST.outline}" fill="${kit.primaryColor}"/>
    <path d="${CREST.patterns[kit.pattern]}" fill="${kit.secondaryColor}" clip-path="url(#crest)"/>
    <path d="${CREST.outline}" fill="none" stroke="${onKit}" stroke-width="4" stroke-linejoin="round"/>
  </g>`;
}

function drawBall(): string {
  return `<g transform="scale(13) translate(-12 -12)">
    <circle cx="12" cy="12" r="10" fill="none" stroke="${onKit}" stroke-width="1.4"/>
    <path d="${BALL.seams}" stroke="${onKit}" stroke-width="1.4"/>
    <path d="${BALL.panel}" fill="${onKit}"/>
  </g>`;
}

function drawGradientStops([firstKit, ...otherKits]: Kit[]): string {
  const colors = firstKit ? getKitGradient(firstKit, otherKits.at(-1)) : [primary, primary];
  return colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('');
}

/** It has no text, so the server needs no fonts and no user's text reaches the SVG. */
function drawPreview(kits: Kit[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="kits">${drawGradientStops(kits)}</linearGradient>
    <clipPath id="crest"><path d="${CREST.outline}"/></clipPath>
    <rect width="${width}" height="${height}" fill="url(#kits)"/>
    <g transform="translate(${width / 2} ${height / 2})">
      <g fill="none" stroke="${onKit}" stroke-width="5" opacity="0.15">
        <circle r="230"/><path d="M0 ${-height} V${height}"/>
      </g>
      ${kits.length > 0 ? kits.map(drawCrest).join('') : drawBall()}
    </g>
  </svg>`;
}

/** Returns a function that draws the crests of `kits` as a JPEG, and caches recent results. */
export function createPreviewImageRenderer(): (kits: Kit[]) => Promise<Buffer> {
  const imagesBySvg = new LRUCache<string, Buffer>({
    max: CACHED_IMAGE_COUNT,
    fetchMethod: (svg) =>
      sharp(Buffer.from(svg)).jpeg({ quality: 88, chromaSubsampling: '4:4:4' }).toBuffer(),
  });
  return (kits) => imagesBySvg.forceFetch(drawPreview(kits));
}
