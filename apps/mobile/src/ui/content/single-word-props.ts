import type { TextProps } from 'react-native';

/**
 * A text without a space, such as an email address, can wrap only inside the word. These props
 * shrink it to fit one line instead. A zero-width space counts as a space.
 */
export function getSingleWordProps(text: string): TextProps {
  return /[\s\u200B]/.test(text) ? {} : { numberOfLines: 1, adjustsFontSizeToFit: true };
}
