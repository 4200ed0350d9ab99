import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  getContrastRatio,
  getKitGradient,
  getMatchColors,
  getReadableTextColor,
} from './kit-colors';
import { COLORS, TONES } from './tokens';

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'danger', 'warning'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => ({ text, background })),
  ),
  ...Object.values(TONES),
  ...['win', 'draw', 'loss'].map((background) => ({ text: 'onKit', background })),
  { text: 'textMuted', background: 'primarySubtle' },
  { text: 'placeholder', background: 'surface' },
  { text: 'onPrimary', background: 'primary' },
  { text: 'onWhite', background: 'onKit' },
  { text: 'onDanger', background: 'danger' },
];

const colorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const kitArbitrary = fc.record({ primaryColor: colorArbitrary, secondaryColor: colorArbitrary });

test.each([
  { themeName: 'light', minRatio: 4.5 },
  { themeName: 'dark', minRatio: 4.5 },
  { themeName: 'highContrast', minRatio: 7 },
])(
  'text in the $themeName theme has a contrast of at least $minRatio',
  ({ themeName, minRatio }) => {
    const colors = COLORS[themeName];

    const failingPairs = TEXT_PAIRS.filter(
      ({ text, background }) => getContrastRatio(colors[text], colors[background]) < minRatio,
    );

    expect(failingPairs).toEqual([]);
  },
);

describe('kit colours', () => {
  function buildKit(primaryColor, secondaryColor = '#FFFFFF') {
    return { primaryColor, secondaryColor };
  }

  test('text on any kit colour has a contrast of at least 4.5', () => {
    fc.assert(
      fc.property(
        colorArbitrary,
        (color) => getContrastRatio(color, getReadableTextColor(color)) >= 4.5,
      ),
    );
  });

  test('white text on any match gradient has a contrast of at least 4.5', () => {
    fc.assert(
      fc.property(kitArbitrary, kitArbitrary, (homeKit, awayKit) =>
        getKitGradient(homeKit, awayKit).every(
          (color) => getContrastRatio(color, '#FFFFFF') >= 4.5,
        ),
      ),
    );
  });

  test('red against green passes through slate instead of brown', () => {
    expect(getKitGradient(buildKit('#C8202F'), buildKit('#15803D'))).toContain('#232A3B');
  });

  test('red against blue blends directly', () => {
    expect(getKitGradient(buildKit('#C8202F'), buildKit('#14408F'))).toHaveLength(2);
  });

  test('a yellow shirt gives a header in its trim colour', () => {
    const [start] = getKitGradient(buildKit('#FBC02D', '#14408F'));

    expect(start).toBe('#14408f');
  });

  test('black against green is no clash', () => {
    const [black, green] = [buildKit('#1B1B1B'), buildKit('#15803D')];

    expect(getMatchColors(black, green)).toEqual({ home: '#1B1B1B', away: '#15803D' });
  });

  test('the away team takes its second colour when both play in red', () => {
    const kit = buildKit('#C8202F', '#1B1B1B');

    expect(getMatchColors(kit, kit)).toEqual({ home: '#C8202F', away: '#1B1B1B' });
  });
});
