import type { ApiErrorCode, EventInput, RefereeMatch, ReportInput } from '@league/api';

export type OutboxContent =
  { kind: 'event' | 'tombstone'; payload: EventInput } | { kind: 'report'; payload: ReportInput };

export interface OutboxResult {
  status: 'pending' | 'accepted' | 'pending_review' | 'failed';
  /** The match version in the server's answer, for `accepted` and `pending_review`. */
  resultVersion: number | null;
  /** Why the item is `failed`. */
  errorCode: ApiErrorCode | null;
}

/** `sequence` orders and identifies the items of one match. */
export type OutboxItem = OutboxContent & OutboxResult & { sequence: number };

export const PENDING_RESULT: OutboxResult = {
  status: 'pending',
  resultVersion: null,
  errorCode: null,
};

/** What the referee has filled in and not submitted. */
export interface MatchDraft {
  notes?: string;
  homeShootoutScore?: number;
  awayShootoutScore?: number;
  presentPlayerIds?: string[];
  /** The match is entered after it was played, with typed minutes. */
  isRetroactive?: boolean;
}

/** All that this phone holds of one match for one user. */
export interface StoredMatch {
  match: RefereeMatch;
  isInAgenda: boolean;
  draft: MatchDraft;
  items: OutboxItem[];
}

/** By match id. */
export type StoredMatches = Record<string, StoredMatch>;

/** The items that the server's match does not count, or not yet. */
export function listUnsettledItems({ items }: StoredMatch): OutboxItem[] {
  return items.filter((item) => item.status !== 'accepted');
}

export function appendItems(stored: StoredMatch, contents: OutboxContent[]): StoredMatch {
  const firstSequence = (stored.items.at(-1)?.sequence ?? 0) + 1;
  const newItems = contents.map((content, index) => ({
    ...content,
    ...PENDING_RESULT,
    sequence: firstSequence + index,
  }));
  return { ...stored, items: [...stored.items, ...newItems] };
}

/** An item stays until the stored match shows its effect, so it never leaves the screen early. */
export function removeSettledItems(stored: StoredMatch): StoredMatch {
  const { version, hasConflict } = stored.match;
  const isSettled = ({ status, resultVersion }: OutboxItem): boolean =>
    resultVersion !== null && resultVersion <= version && (status === 'accepted' || !hasConflict);
  return { ...stored, items: stored.items.filter((item) => !isSettled(item)) };
}

export function countUnsentItems(matches: StoredMatches): number {
  return Object.values(matches)
    .flatMap((stored) => stored.items)
    .filter(({ status }) => status === 'pending' || status === 'failed').length;
}
