import { COLORS } from '@league/theme';

/** The colour tokens as CSS variables: `textMuted` becomes `--color-text-muted`. */
export function getColorVariables(scheme: 'light' | 'dark'): Record<string, string> {
  return Object.fromEntries(
    Object.entries(COLORS[scheme]).map(([name, value]) => [
      `--color-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      value,
    ]),
  );
}
