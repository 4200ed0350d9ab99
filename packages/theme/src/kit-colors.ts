import type { Kit } from '@league/domain';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_HEADER_CONTRAST = 7;
const MIN_RGB_DISTANCE = 100;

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

/** Two gradient stops behind white text: both teams' colours, or two shades of one team's. */
export function getKitGradient(kit: Kit, awayKit?: Kit): [string, string] {
  if (awayKit) {
    const { home, away } = getMatchColors(kit, awayKit);
    return [getHeaderColor(home), getHeaderColor(away)];
  }
  const color = getHeaderColor(getKitColor(kit));
  return [color, colord(color).darken(0.12).toHex()];
}
