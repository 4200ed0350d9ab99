/**
 * Rewrites the `2027-01-09 10:30:00.25+00` of a UTC session as Date.toISOString() does. Going
 * through a Date takes ten times as long, which shows in a query that returns a whole season.
 */
export function parseTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return [text.slice(0, 10), 'T', text.slice(11, 19), '.', milliseconds, 'Z'].join('');
}
