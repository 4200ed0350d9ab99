import type { KitPattern } from '@league/domain';

// SVG path data. A pattern is filled with the secondary colour and clipped to its outline.

export const CREST = {
  width: 100,
  height: 116,
  outline: 'M50 4 L94 16 V56 C94 85 73 104 50 112 C27 104 6 85 6 56 V16 Z',
  patterns: {
    plain: '',
    stripes: 'M24 0 h17 v116 h-17 Z M59 0 h17 v116 h-17 Z',
    hoops: 'M0 30 h100 v17 h-100 Z M0 64 h100 v17 h-100 Z',
    halves: 'M50 0 h50 v116 h-50 Z',
    band: 'M0 40 h100 v28 h-100 Z',
    sash: 'M76 0 L100 18 L26 116 L2 98 Z',
    chevron: 'M0 28 L50 54 L100 28 V52 L50 78 L0 52 Z',
  } satisfies Record<KitPattern, string>,
};

export const SHIRT = {
  width: 120,
  height: 124,
  outline: 'M38 3 Q60 17 82 3 L117 20 L106 48 L93 43 V121 H27 V43 L14 48 L3 20 Z',
  patterns: {
    plain: '',
    stripes: 'M36 0 h10 v124 h-10 Z M55 0 h10 v124 h-10 Z M74 0 h10 v124 h-10 Z',
    hoops:
      'M0 20 h120 v12 h-120 Z M0 47 h120 v12 h-120 Z M0 74 h120 v12 h-120 Z M0 101 h120 v12 h-120 Z',
    halves: 'M60 0 h60 v124 h-60 Z',
    band: 'M0 18 h120 v17 h-120 Z',
    sash: 'M84 0 L102 10 L36 124 L18 114 Z',
    chevron: 'M20 4 L60 22 L100 4 V17 L60 35 L20 17 Z',
  } satisfies Record<KitPattern, string>,
  /** A panel in the primary colour that keeps the number clear of the pattern. */
  numberPanel: { x: 34, y: 37, width: 52, height: 52 },
  number: { x: 60, y: 81, fontSize: 52 },
};
