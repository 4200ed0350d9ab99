export const KIT_PATTERNS = [
  'plain',
  'stripes',
  'hoops',
  'halves',
  'band',
  'sash',
  'chevron',
] as const;
export type KitPattern = (typeof KIT_PATTERNS)[number];

export interface Kit {
  primaryColor: string;
  secondaryColor: string;
  pattern: KitPattern;
}

// The pair count (19) and the pattern count (7) are coprime, which gives 133 distinct kits.
const COLOR_PAIRS = [
  ['#C8202F', '#FFFFFF'],
  ['#15803D', '#FFFFFF'],
  ['#38A3DD', '#FFFFFF'],
  ['#14408F', '#FBC02D'],
  ['#1B1B1B', '#FBC02D'],
  ['#6A2C9E', '#FFFFFF'],
  ['#F26A12', '#1B1B1B'],
  ['#14275A', '#38A3DD'],
  ['#7A1535', '#8FCBEF'],
  ['#0F7F7A', '#FFFFFF'],
  ['#FFFFFF', '#C8202F'],
  ['#FBC02D', '#15803D'],
  ['#E0569B', '#1B1B1B'],
  ['#1F5FD6', '#FFFFFF'],
  ['#FFFFFF', '#1B1B1B'],
  ['#C8202F', '#1B1B1B'],
  ['#5B6770', '#F26A12'],
  ['#7DC242', '#14275A'],
  ['#6B4226', '#F3E3C3'],
] as const;

export const KIT_COLORS: string[] = [...new Set(COLOR_PAIRS.flat())];

const DEFAULT_KITS: Kit[] = KIT_PATTERNS.flatMap(() => COLOR_PAIRS).map(
  ([primaryColor, secondaryColor], index) => ({
    primaryColor,
    secondaryColor,
    pattern: KIT_PATTERNS[(index + 1) % KIT_PATTERNS.length] ?? 'plain',
  }),
);

function getKitKey(kit: Kit): string {
  return `${kit.primaryColor} ${kit.secondaryColor} ${kit.pattern}`.toUpperCase();
}

/** A default kit that differs from every kit in `usedKits`. */
export function selectUnusedKit(usedKits: readonly Kit[]): Kit {
  const usedKeys = new Set(usedKits.map(getKitKey));
  const kit = DEFAULT_KITS.find((candidate) => !usedKeys.has(getKitKey(candidate)));
  if (!kit) throw new Error(`usedKits holds all ${DEFAULT_KITS.length} default kits`);
  return kit;
}
