import { RADII } from '@league/theme';
import {
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';
import { getColorVariables } from '../../shared/theme-variables';

/** Points one Mantine colour at our tokens, so that `color="red"` means the danger tokens. */
function mapColor(name: string, token: string, subtleToken: string): Record<string, string> {
  const color = `var(--color-${token})`;
  const subtle = `var(--color-${subtleToken})`;
  return {
    [`--mantine-color-${name}-text`]: color,
    [`--mantine-color-${name}-filled`]: color,
    [`--mantine-color-${name}-filled-hover`]: `color-mix(in srgb, ${color} 88%, var(--color-text))`,
    [`--mantine-color-${name}-light`]: subtle,
    [`--mantine-color-${name}-light-hover`]: `color-mix(in srgb, ${subtle} 94%, ${color})`,
    [`--mantine-color-${name}-light-color`]: color,
    [`--mantine-color-${name}-outline`]: color,
    // Menu.Item reads this shade instead of the text colour.
    [`--mantine-color-${name}-6`]: color,
  };
}

const MANTINE_VARIABLES = {
  ...mapColor('green', 'primary', 'primary-subtle'),
  ...mapColor('red', 'danger', 'danger-subtle'),
  ...mapColor('yellow', 'warning', 'warning-subtle'),
  ...mapColor('gray', 'text-muted', 'surface-muted'),
  '--mantine-primary-color-contrast': 'var(--color-on-primary)',
  '--mantine-color-body': 'var(--color-surface)',
  '--mantine-color-text': 'var(--color-text)',
  '--mantine-color-dimmed': 'var(--color-text-muted)',
  '--mantine-color-placeholder': 'var(--color-text-muted)',
  '--mantine-color-anchor': 'var(--color-primary)',
  '--mantine-color-error': 'var(--color-danger)',
  '--mantine-color-default': 'var(--color-surface)',
  '--mantine-color-default-hover': 'var(--color-surface-muted)',
  '--mantine-color-default-color': 'var(--color-text)',
  '--mantine-color-default-border': 'var(--color-border)',
};

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: { ...getColorVariables('light'), ...MANTINE_VARIABLES },
  dark: { ...getColorVariables('dark'), ...MANTINE_VARIABLES },
});

// Filled colours are pale in the dark scheme, where Mantine's white text would not read.
const resolveVariantColors: VariantColorsResolver = (input) => {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled' ? { ...colors, color: 'var(--color-on-primary)' } : colors;
};

export const consoleTheme = createTheme({
  primaryColor: 'green',
  variantColorResolver: resolveVariantColors,
  colors: {
    // Mantine's own greys are bluish. Skeletons, tracks and disabled controls read these shades.
    gray: [
      '#F7F8F6',
      '#ECEFEB',
      '#E4E8E3',
      '#DDE2DC',
      '#C9D1CC',
      '#9CA8A1',
      '#859089',
      '#5B665F',
      '#29322D',
      '#101613',
    ],
    dark: [
      '#F3F6F4',
      '#C9D1CC',
      '#9CA8A1',
      '#66736B',
      '#29322D',
      '#29322D',
      '#222A26',
      '#171D1A',
      '#0B0F0D',
      '#0B0F0D',
    ],
  },
  fontFamily: '"Inter Variable", system-ui, sans-serif',
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.9375rem', lg: '1.0625rem' },
  headings: {
    sizes: {
      h1: { fontSize: 'clamp(1.75rem, 9vw, 2.25rem)', lineHeight: '1.1' },
      h2: { fontSize: '1.0625rem', fontWeight: '600' },
      h3: { fontSize: '0.9375rem', fontWeight: '600' },
    },
  },
  radius: { md: `${RADII.control}px`, lg: `${RADII.card}px` },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { variant: 'subtle', color: 'gray', size: 'lg' } },
    Badge: { defaultProps: { variant: 'light', size: 'lg' } },
    Button: { defaultProps: { variant: 'filled' } },
    Checkbox: { defaultProps: { radius: 'sm', iconColor: 'var(--color-on-primary)' } },
    Menu: { defaultProps: { position: 'bottom-end', withInitialFocusPlaceholder: false } },
    Modal: { defaultProps: { centered: true, radius: 'lg', padding: 'lg' } },
    NumberInput: {
      defaultProps: { allowDecimal: false, allowNegative: false, hideControls: true },
    },
    Paper: { defaultProps: { radius: 'lg' } },
    Tabs: { defaultProps: { variant: 'pills', radius: 'xl' } },
    Table: {
      defaultProps: {
        verticalSpacing: 10,
        horizontalSpacing: 'md',
        borderColor: 'var(--color-border)',
      },
    },
  },
});
