const light = {
  background: '#F2F4F1',
  surface: '#FFFFFF',
  /** A control or placeholder on top of `surface`. */
  surfaceMuted: '#F2F4F1',
  text: '#101613',
  textMuted: '#5B665F',
  placeholder: '#5B665F',
  border: '#E4E8E3',
  /** The outline of an input. */
  borderStrong: '#859089',
  /** An icon that cannot be pressed. */
  disabled: '#B2BAB4',
  primary: '#0B6B3A',
  onPrimary: '#FFFFFF',
  primarySubtle: '#E6F3EB',
  danger: '#C21F16',
  onDanger: '#FFFFFF',
  dangerSubtle: '#FDECEA',
  warning: '#7A4B00',
  warningSubtle: '#FFF2D2',
  yellowCard: '#FFC400',
  redCard: '#E0262F',
  win: '#15803D',
  draw: '#66716A',
  loss: '#C62F2A',
  /** Text on a kit gradient, or on `win`, `draw` and `loss`. */
  onKit: '#FFFFFF',
  /** Text on a white control that lies on a kit gradient. */
  onWhite: '#101613',
  scrim: '#000000A6',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  ...light,
  background: '#0B0F0D',
  surface: '#171D1A',
  surfaceMuted: '#222A26',
  text: '#F3F6F4',
  textMuted: '#9CA8A1',
  placeholder: '#9CA8A1',
  border: '#29322D',
  borderStrong: '#66736B',
  disabled: '#4D5851',
  primary: '#4FD68A',
  onPrimary: '#06210F',
  primarySubtle: '#14301F',
  danger: '#FF7A70',
  onDanger: '#2B0704',
  dangerSubtle: '#3A1714',
  warning: '#FFCF66',
  warningSubtle: '#362A0C',
};

const highContrast: Colors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#FFFFFF',
  text: '#000000',
  textMuted: '#000000',
  placeholder: '#595959',
  border: '#000000',
  borderStrong: '#000000',
  disabled: '#949494',
  primary: '#000000',
  onPrimary: '#FFFFFF',
  primarySubtle: '#FFD600',
  danger: '#A80000',
  onDanger: '#FFFFFF',
  dangerSubtle: '#FFFFFF',
  warning: '#000000',
  warningSubtle: '#FFD600',
  yellowCard: '#FFD600',
  redCard: '#A80000',
  win: '#00521F',
  draw: '#000000',
  loss: '#A80000',
  onKit: '#FFFFFF',
  onWhite: '#000000',
  scrim: '#000000',
};

export const COLORS = { light, dark, highContrast };
export type ThemeName = keyof typeof COLORS;

/** Text and background of a badge or banner. */
export const TONES = {
  neutral: { text: 'textMuted', background: 'surfaceMuted' },
  success: { text: 'primary', background: 'primarySubtle' },
  warning: { text: 'warning', background: 'warningSubtle' },
  danger: { text: 'danger', background: 'dangerSubtle' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const RADII = { small: 6, control: 12, card: 16, sheet: 24, pill: 999 } as const;
