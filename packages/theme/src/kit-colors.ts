import type { Kit } from '@league/domain';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const SLATE = '#232A3B';
const MIN_HEADER_CONTRAST = 7;
const MIN_RGB_DISTANCE = 100;
const MAX_GREY_SATURATION = 20;

interface HueRange {
  min: number;
  max: number;
}

const YELLOW_HUES: HueRange = { min: 38, max: 70 };
/** A dark colour in this range is brown or olive. */
const BROWN_HUES: HueRange = { min: 10, max: 110 };

export function getContrastRatio(first: string, second: string): number {
  return colord(first).contrast(second);
}

/** Black or white, whichever reads better on `background`; the ratio is at least 4.5. */
export function getReadableTextColor(background: string): string {
  return getContrastRatio(background, WHITE) >= 4.5 ? WHITE : BLACK;
}

/** A halved shirt needs no panel behind its number when the number contrasts with both halves. */
export function hasNumberPanel({ pattern, primaryColor, secondaryColor }: Kit): boolean {
  if (pattern !== 'halves') return true;
  return getContrastRatio(getReadableTextColor(primaryColor), secondaryColor) < 4.5;
}

function areColorsSimilar(first: string, second: string): boolean {
  const [a, b] = [colord(first).toRgb(), colord(second).toRgb()];
  return Math.hypot(a.r - b.r, a.g - b.g, a.b - b.b) < MIN_RGB_DISTANCE;
}

/** The colour that a team is known by: a white shirt is known by its trim. */
function getKitColor(kit: Kit): string {
  return areColorsSimilar(kit.primaryColor, WHITE) ? kit.secondaryColor : kit.primaryColor;
}

/** One colour per side. When the kits clash, the away team changes, as it would on the pitch. */
export function getMatchColors(homeKit: Kit, awayKit: Kit): { home: string; away: string } {
  const home = getKitColor(homeKit);
  const candidates = [
    getKitColor(awayKit),
    awayKit.secondaryColor,
    awayKit.primaryColor,
    '#1B1B1B',
  ];
  return { home, away: candidates.find((color) => !areColorsSimilar(color, home)) ?? WHITE };
}

/** `color`, darkened until white text is easy to read on it. */
function getHeaderColor(color: string): string {
  let result = colord(color);
  while (result.contrast(WHITE) < MIN_HEADER_CONTRAST) result = result.darken(0.02);
  return result.toHex();
}

function hasHueIn(color: string, { min, max }: HueRange): boolean {
  const hue = colord(color).hue();
  return hue >= min && hue <= max;
}

/** Yellow darkens to olive, so a header shows the trim of a yellow shirt. */
function getHeaderKit(kit: Kit): Kit {
  if (!hasHueIn(kit.primaryColor, YELLOW_HUES)) return kit;
  return { ...kit, primaryColor: kit.secondaryColor, secondaryColor: kit.primaryColor };
}

/** Mixes in sRGB, as a gradient does. `weight` is the share of `second`, from 0 to 1. */
function mixColors(first: string, second: string, weight: number): string {
  const [from, to] = [colord(first).toRgb(), colord(second).toRgb()];
  const mixChannel = (name: 'r' | 'g' | 'b'): number =>
    from[name] + (to[name] - from[name]) * weight;
  return colord({ r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b') }).toHex();
}

/** Evenly spaced colour stops. */
export type Gradient = [string, string, ...string[]];

/** Colours that would mix to brown or grey ease through slate instead. */
function createGradient(start: string, end: string): Gradient {
  const middle = mixColors(start, end, 0.5);
  const isGrey = colord(middle).toHsl().s < MAX_GREY_SATURATION;
  if (!isGrey && !hasHueIn(middle, BROWN_HUES)) return [start, end];
  return [start, mixColors(start, SLATE, 0.68), SLATE, mixColors(end, SLATE, 0.68), end];
}

/** A gradient behind white text: from one team's colour to the other's, or two shades of one. */
export function getKitGradient(kit: Kit, awayKit?: Kit): Gradient {
  if (awayKit) {
    const { home, away } = getMatchColors(getHeaderKit(kit), getHeaderKit(awayKit));
    return createGradient(getHeaderColor(home), getHeaderColor(away));
  }
  const color = getHeaderColor(getKitColor(getHeaderKit(kit)));
  return [color, colord(color).darken(0.12).toHex()];
}
