import { COLORS, type ColorName } from '@league/theme';

function getVariableName(colorName: string): string {
  return `--color-${colorName.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
}

/** A CSS value that follows the colour scheme. */
export function getColorVariable(colorName: ColorName): string {
  return `var(${getVariableName(colorName)})`;
}

/** The colour tokens as CSS variables: `textMuted` becomes `--color-text-muted`. */
export function getColorVariables(scheme: 'light' | 'dark'): Record<string, string> {
  return Object.fromEntries(
    Object.entries(COLORS[scheme]).map(([name, value]) => [getVariableName(name), value]),
  );
}
