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
  { text: 'onPrimary', background: 'primary' },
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

  test('black against green is no clash', () => {
    const [black, green] = ['#1B1B1B', '#15803D'].map((primaryColor) => ({
      primaryColor,
      secondaryColor: '#FFFFFF',
    }));

    expect(getMatchColors(black, green)).toEqual({ home: '#1B1B1B', away: '#15803D' });
  });

  test('the away team takes its second colour when both play in red', () => {
    const kit = { primaryColor: '#C8202F', secondaryColor: '#1B1B1B' };

    expect(getMatchColors(kit, kit)).toEqual({ home: '#C8202F', away: '#1B1B1B' });
  });
});
