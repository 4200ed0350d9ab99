import { expect, test } from 'vitest';
import { parseInviteCode } from './invite';

test.each([
  'K7MP4XRT',
  ' k7mp 4xrt\n',
  'K7MP-4XRT',
  'https://league.example/join/k7mp4xrt?utm_source=chat',
  'Join Atlético Ribera: https://league.example/join/K7MP4XRT. See you!',
])('parses the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe('K7MP4XRT');
});

test.each(['', 'K7MP4XR', 'K7MP4XRTT', 'K7MP4XR\0', 'https://league.example/teams/K7MP4XRT'])(
  'returns null for %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
