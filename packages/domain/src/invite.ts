/** Without characters that are mistaken for each other: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, G, U V. */
export const INVITE_CODE_ALPHABET = '34679ACDEFHJKMNPRTWXY';
export const INVITE_CODE_LENGTH = 8;
export const DEFAULT_INVITE_DAYS = 7;

export const INVITE_STATUSES = ['active', 'revoked', 'used_up', 'expired'] as const;
export type InviteStatus = (typeof INVITE_STATUSES)[number];

interface InviteState {
  isRevoked: boolean;
  expiresAt: string;
  useCount: number;
  maxUses: number;
}

export function getInviteStatus(invite: InviteState, now: Date): InviteStatus {
  if (invite.isRevoked) return 'revoked';
  if (invite.useCount >= invite.maxUses) return 'used_up';
  return new Date(invite.expiresAt) <= now ? 'expired' : 'active';
}

/**
 * Reads a code in any case and with spaces or hyphens, or from an invite link anywhere in `text`.
 * Returns null when `text` holds neither.
 */
export function parseInviteCode(text: string): string | null {
  const linkCode = /\/join\/([a-z0-9]+)/i.exec(text)?.[1];
  const code = (linkCode ?? text).replace(/[\s-]/g, '').toUpperCase();
  return code.length === INVITE_CODE_LENGTH && /^[A-Z0-9]+$/.test(code) ? code : null;
}

/** Splits a code into two groups, for reading aloud. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
