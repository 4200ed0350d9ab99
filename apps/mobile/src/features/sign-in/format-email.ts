const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a line break before "@" and ".". An address that does not fit would break inside a word. */
export function formatEmail(email: string): string {
  return email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}
