import type { PushPlatform } from '@league/domain';

export const PUSH_TIMEOUT_MS = 10_000;

export interface PushMessage {
  /** A phone replaces a displayed push of the same id, so a repeated send shows once. */
  collapseId: string;
  /** iOS groups the pushes of one thread. */
  threadId: string;
  title: string;
  text: string;
  data: Record<string, string>;
  expiresAt: Date;
}

/** What a gateway's answer means for the push and its token. */
export type PushFailureKind =
  | { kind: 'temporary'; retryDelayMs: number }
  | { kind: 'permanent' }
  | { kind: 'unregistered'; unregisteredAt: Date };

export type PushFailure = PushFailureKind & { token: string; reason: string };

export interface PushSender {
  /** Makes one attempt per token and resolves with those that failed. It never rejects. */
  sendPush(message: PushMessage, tokens: string[]): Promise<PushFailure[]>;
  close?(): void;
}

/** A platform without a sender gets no pushes. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;
