import { getNextMatchStatus } from './match-machine';
import {
  hasMatchStarted,
  isMatchInPlay,
  type MatchOutcome,
  type MatchStatus,
} from './match-result';

/** Why a match needs an organizer, most urgent first. */
export const ATTENTION_REASONS = ['conflict', 'reported', 'missing_report'] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

const REMINDER_INTERVAL_MS = 10 * 60_000;

// Covers a late kickoff, the half-time interval and added time.
const OVERDUE_MARGIN_MINUTES = 45;

interface AttentionMatch {
  status: MatchStatus;
  hasConflict: boolean;
  kickoffAt: string;
  periodStartedAt: string | null;
  halfLengthMinutes: number;
}

/** True while the referee can still submit a report. */
export function isReportExpected(status: MatchStatus): boolean {
  return status === 'scheduled' || status === 'finished' || isMatchInPlay(status);
}

/** A report is missing after full time, and when a match should have ended long ago. */
export function getAttentionReason(match: AttentionMatch, nowMs: number): AttentionReason | null {
  if (match.hasConflict) return 'conflict';
  if (match.status === 'reported') return 'reported';
  if (match.status === 'finished') return 'missing_report';
  const elapsedMinutes = (nowMs - Date.parse(match.periodStartedAt ?? match.kickoffAt)) / 60_000;
  const isOverdue = elapsedMinutes > 2 * match.halfLengthMinutes + OVERDUE_MARGIN_MINUTES;
  return isOverdue && isReportExpected(match.status) ? 'missing_report' : null;
}

export function isReminderRecent(remindedAt: string | null, nowMs: number): boolean {
  return remindedAt !== null && nowMs - Date.parse(remindedAt) < REMINDER_INTERVAL_MS;
}

const ORGANIZER_ACTIONS = [
  'confirm',
  'edit_score',
  'enter_result',
  'remove_override',
  'reopen',
  'remind_referee',
  'replace_referee',
  'postpone',
  'cancel',
] as const;
export type OrganizerAction = (typeof ORGANIZER_ACTIONS)[number];

interface ActionMatch {
  status: MatchStatus;
  hasConflict: boolean;
  hasScoreOverride: boolean;
  referee: object | null;
  knockout: object | null;
  attentionReason: AttentionReason | null;
}

/** Postponing or cancelling an ended match discards its result, so a conflict is resolved first. */
function canCallOff({ status, hasConflict }: ActionMatch, action: 'postpone' | 'cancel'): boolean {
  if (getNextMatchStatus(status, 'discard_result') !== null) return !hasConflict;
  return getNextMatchStatus(status, action) !== null;
}

/** What the phone and the console offer an organizer for `match`, in menu order. */
export function listOrganizerActions(match: ActionMatch): OrganizerAction[] {
  const { status } = match;
  const isAvailable: Record<OrganizerAction, boolean> = {
    confirm: !match.hasConflict && getNextMatchStatus(status, 'confirm') !== null,
    edit_score: hasMatchStarted(status),
    enter_result: true,
    remove_override: match.hasScoreOverride && hasMatchStarted(status),
    reopen: getNextMatchStatus(status, 'reopen') !== null,
    remind_referee: match.referee !== null && match.attentionReason === 'missing_report',
    replace_referee: isReportExpected(status) || status === 'postponed',
    postpone: canCallOff(match, 'postpone'),
    cancel: !match.knockout && canCallOff(match, 'cancel'),
  };
  return ORGANIZER_ACTIONS.filter((action) => isAvailable[action]);
}

/** True when `match` can be confirmed once `edit` is saved. Only an entered result ends play. */
export function canConfirmOnSave(
  match: Pick<ActionMatch, 'status' | 'hasConflict'>,
  edit: 'enter_result' | 'edit_score' | 'edit_events',
): boolean {
  return !match.hasConflict && (edit === 'enter_result' || !isMatchInPlay(match.status));
}

export interface RowAction {
  action: 'review' | 'confirm' | 'remind_referee' | 'enter_result';
  isPrimary: boolean;
}

interface RowMatch extends ActionMatch {
  outcome: MatchOutcome;
  redCardCount: number;
  report: { notes: string; reopenReason: string | null };
  flags: readonly unknown[];
}

/** The buttons of a match in a list. Review is the main one when the match needs a decision. */
export function listRowActions(match: RowMatch): RowAction[] {
  const isReviewAdvised =
    match.outcome === 'abandoned' ||
    match.redCardCount > 0 ||
    match.report.notes !== '' ||
    match.flags.length > 0;
  const review: RowAction = { action: 'review', isPrimary: isReviewAdvised };
  const confirm: RowAction = { action: 'confirm', isPrimary: !isReviewAdvised };
  const remind: RowAction = { action: 'remind_referee', isPrimary: false };
  const enterResult: RowAction = { action: 'enter_result', isPrimary: false };
  switch (match.attentionReason) {
    case 'conflict':
      return [review];
    case 'reported':
      return isReviewAdvised ? [confirm, review] : [review, confirm];
    case 'missing_report':
      return [...(match.referee ? [remind] : []), isReviewAdvised ? review : enterResult];
    case null:
      return [];
  }
}

export type OrganizerStatus = MatchStatus | AttentionReason | 'reopened';

/** The status on an organizer's badge: what the match needs, else its own status. */
export function getOrganizerStatus({ status, attentionReason, report }: RowMatch): OrganizerStatus {
  if (attentionReason === 'missing_report' && report.reopenReason !== null) return 'reopened';
  return attentionReason ?? status;
}
