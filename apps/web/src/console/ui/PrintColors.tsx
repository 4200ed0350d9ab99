import type { ReactNode } from 'react';
import { getColorVariables } from '../../shared/theme-variables';

const LIGHT_DECLARATIONS = Object.entries({
  ...getColorVariables('light'),
  'color-scheme': 'light',
})
  .map(([property, value]) => `${property}: ${value} !important;`)
  .join(' ');

/** Prints every page in the light scheme; the dark scheme's pale text is unreadable on paper. */
export function PrintColors(): ReactNode {
  return <style media="print">{`:root { ${LIGHT_DECLARATIONS} }`}</style>;
}
