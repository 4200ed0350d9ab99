import type { MatchOutcome, NotificationType, SanctionReason, Score } from '@league/domain';

/** The recipients are the union of these, less those who muted it or cannot see the league. */
export interface NotificationAudience {
  /** The followers of these teams, which include their members. */
  teamIds?: string[];
  playerIds?: string[];
  userIds?: string[];
  isForOrganizers?: boolean;
  /** The user who caused it and needs no notice of it. */
  excludedUserId?: string;
}

/** The facts as they were. Never a name or free text, which would outlive a deleted account. */
export interface NotificationDetails {
  score?: Score;
  goal?: { minute: number; addedMinute: number; shirtNumber: number | null; isOwnGoal: boolean };
  outcome?: MatchOutcome;
  shootout?: { home: number; away: number } | null;
  kickoffAt?: string;
  previousKickoffAt?: string;
  sanction?: { reason: SanctionReason; matchCount: number };
}

export interface NotificationCause {
  type: NotificationType;
  /** A second cause with the same `type` and `causeKey` is ignored. */
  causeKey: string;
  leagueId: string;
  matchId?: string | null;
  teamId?: string;
  playerId?: string | null;
  details?: NotificationDetails;
  audience: NotificationAudience;
  /** No push is sent or delivered after this instant. The default is in 24 hours. */
  pushExpiresAt?: string;
}

interface VersionedMatch {
  id: string;
  leagueId: string;
  version: number;
}

/** A cause that occurs at most once per version of `match`. */
export function createMatchCause(
  type: NotificationType,
  match: VersionedMatch,
  audience: NotificationAudience,
  details?: NotificationDetails,
): NotificationCause {
  const { id: matchId, leagueId, version } = match;
  return { type, causeKey: `${matchId} ${version}`, leagueId, matchId, audience, details };
}

export function listRefereeIds({ refereeId }: { refereeId?: string | null }): string[] {
  return refereeId ? [refereeId] : [];
}
