import {
  computeMatchState,
  CONFLICT_VERSIONS,
  findScoreOverride,
  getVersionSelection,
  isSameSelection,
  listConflictEvents,
  resolveConflict,
  toggleCountedEvent,
  type ConflictSelection,
  type ConflictVersion,
} from '@league/domain';
import { useState } from 'react';
import { resolveConflictEndpoint } from '../endpoints/match-results';
import type { MatchDetail, MatchEvent } from '../schemas/match';
import type { MatchReview } from '../schemas/match-review';
import { useApiMutation } from './query-hooks';
import type { FormSubmission } from './use-organizer-forms';

export interface ConflictVersionOption {
  version: ConflictVersion;
  /** The match as it would be with this version. */
  match: MatchDetail;
  isSelected: boolean;
  select(): void;
}

/** One item that can count or not: an event, the score override, or the pending report. */
export interface ConflictItem {
  key: string;
  /** Null for the pending report. */
  event: MatchEvent | null;
  /** Null when both versions hold the item. */
  exclusiveVersion: ConflictVersion | null;
  isCounted: boolean;
  toggle(): void;
}

interface ConflictResolution {
  versions: ConflictVersionOption[];
  items: ConflictItem[];
  /** The match as it would be with the items that count. */
  resolvedMatch: MatchDetail;
  /** True when saving takes back the match's confirmation. */
  reopensMatch: boolean;
  submission: FormSubmission<{ reason: string }>;
}

function previewResolution(review: MatchReview, selection: ConflictSelection): MatchDetail {
  const resolved = resolveConflict(review, selection);
  const record = { ...resolved, homeTeamId: review.homeTeam.id };
  const { timeline, ...state } = computeMatchState(record, review.league);
  return { ...review, ...resolved, ...state, events: timeline };
}

export function useConflictResolution(
  review: MatchReview,
  onResolved: () => void,
): ConflictResolution {
  const { mutate, isPending, error } = useApiMutation(resolveConflictEndpoint, {
    onSuccess: onResolved,
  });
  // A whole version is held by name, so that it includes items that arrive afterwards.
  const [choice, setChoice] = useState<ConflictVersion | ConflictSelection>('current');
  const selection = typeof choice === 'string' ? getVersionSelection(review, choice) : choice;

  const versions = CONFLICT_VERSIONS.map((version) => {
    const versionSelection = getVersionSelection(review, version);
    return {
      version,
      match: previewResolution(review, versionSelection),
      isSelected: isSameSelection(selection, versionSelection),
      select: () => setChoice(version),
    };
  });

  const items = listConflictEvents(review).map((event): ConflictItem => {
    const [holder, otherHolder] = versions.filter(({ match }) => match.events.includes(event));
    return {
      key: event.id,
      event,
      exclusiveVersion: holder && !otherHolder ? holder.version : null,
      isCounted: selection.countedEventIds.includes(event.id),
      toggle: () => setChoice(toggleCountedEvent(review, selection, event)),
    };
  });
  const { shouldKeepScoreOverride, shouldAcceptReport } = selection;
  const override = findScoreOverride(review.events);
  if (override) {
    items.push({
      key: override.id,
      event: override,
      exclusiveVersion: 'current',
      isCounted: shouldKeepScoreOverride,
      toggle: () => setChoice({ ...selection, shouldKeepScoreOverride: !shouldKeepScoreOverride }),
    });
  }
  if (review.pendingItems.report) {
    items.push({
      key: 'report',
      event: null,
      exclusiveVersion: 'referee',
      isCounted: shouldAcceptReport,
      toggle: () => setChoice({ ...selection, shouldAcceptReport: !shouldAcceptReport }),
    });
  }

  function submit({ reason }: { reason: string }): void {
    const body = { ...selection, reason, expectedVersion: review.version };
    mutate({ params: { id: review.id }, body });
  }

  const resolvedMatch = previewResolution(review, selection);
  const reopensMatch = review.status === 'confirmed' && resolvedMatch.status !== 'confirmed';
  return { versions, items, resolvedMatch, reopensMatch, submission: { submit, isPending, error } };
}
