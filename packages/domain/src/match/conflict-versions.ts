import { isPeriodEventType, type MatchEventCore } from './match-event';
import type { ConflictSelection, MatchConflict } from './resolve-conflict';
import { sortTimeline } from './timeline';

/** `current` is what counts now; `referee` is what the referee's phone recorded. */
export const CONFLICT_VERSIONS = ['current', 'referee'] as const;
export type ConflictVersion = (typeof CONFLICT_VERSIONS)[number];

type SourcedEvent = MatchEventCore & { source: string };

function listVersionEvents<Event extends SourcedEvent>(
  { events, pendingItems }: MatchConflict<Event>,
  version: ConflictVersion,
): Event[] {
  if (version === 'current') return events.filter((event) => event.type !== 'score_override');
  // A phone that sends its own kickoff recorded the whole match, without the stored events.
  const isSeparateRecord = pendingItems.events.some((event) => event.type === 'kickoff');
  const storedEvents = isSeparateRecord
    ? []
    : events.filter(({ source }) => source !== 'organizer');
  return [...storedEvents, ...pendingItems.events].filter(
    (event) => !pendingItems.deletedEventIds.includes(event.id),
  );
}

/** The selection that takes one version whole. */
export function getVersionSelection(
  match: MatchConflict<SourcedEvent>,
  version: ConflictVersion,
): ConflictSelection {
  return {
    countedEventIds: listVersionEvents(match, version).map((event) => event.id),
    shouldKeepScoreOverride:
      version === 'current' && match.events.some((event) => event.type === 'score_override'),
    shouldAcceptReport: version === 'referee' && match.pendingItems.report !== null,
  };
}

/** The events of either version, in match order. */
export function listConflictEvents<Event extends SourcedEvent>(
  match: MatchConflict<Event>,
): Event[] {
  const events = CONFLICT_VERSIONS.flatMap((version) => listVersionEvents(match, version));
  return sortTimeline([...new Set(events)]);
}

export function isSameSelection(first: ConflictSelection, second: ConflictSelection): boolean {
  return (
    first.shouldKeepScoreOverride === second.shouldKeepScoreOverride &&
    first.shouldAcceptReport === second.shouldAcceptReport &&
    first.countedEventIds.length === second.countedEventIds.length &&
    first.countedEventIds.every((id) => second.countedEventIds.includes(id))
  );
}

/** Counts or discards `event`. A counted period event replaces any other of its type. */
export function toggleCountedEvent(
  match: MatchConflict<SourcedEvent>,
  selection: ConflictSelection,
  event: MatchEventCore,
): ConflictSelection {
  const replacedIds = listConflictEvents(match)
    .filter(({ id, type }) => id === event.id || (isPeriodEventType(type) && type === event.type))
    .map(({ id }) => id);
  const otherIds = selection.countedEventIds.filter((id) => !replacedIds.includes(id));
  const wasCounted = selection.countedEventIds.includes(event.id);
  return { ...selection, countedEventIds: wasCounted ? otherIds : [...otherIds, event.id] };
}
