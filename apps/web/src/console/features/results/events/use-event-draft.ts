import type { MatchEvent, MatchReview, OrganizerEventInput } from '@league/api';
import { isPlayerEventType, LIMITS, sortTimeline } from '@league/domain';
import { randomId } from '@mantine/hooks';
import { useState } from 'react';

export type NamedEvent = OrganizerEventInput &
  Pick<MatchEvent, 'playerName' | 'incomingPlayerName'>;

/** A goal, card or substitution in the editor. Only a `stored` one needs no saving. */
export interface EventLine extends NamedEvent {
  id: string;
  sequence: number;
  state: 'stored' | 'added' | 'deleted';
}

export interface EventDraft {
  /** In match order. */
  lines: EventLine[];
  hasChanges: boolean;
  addEvent(event: NamedEvent): void;
  /** Removes an added line, and deletes or restores a stored one. */
  toggleLine(line: EventLine): void;
  clearDraft(): void;
}

/** Unsaved changes on top of the stored events, which can change underneath. */
export function useEventDraft(review: MatchReview): EventDraft {
  const [addedLines, setAddedLines] = useState<EventLine[]>([]);
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  const storedLines = review.events.flatMap(({ type, teamId, ...event }): EventLine[] => {
    const state = deletedIds.includes(event.id) ? 'deleted' : 'stored';
    return isPlayerEventType(type) && teamId ? [{ ...event, type, teamId, state }] : [];
  });
  const lines = sortTimeline([...storedLines, ...addedLines]);

  return {
    lines,
    hasChanges: lines.some((line) => line.state !== 'stored'),
    addEvent(event) {
      // Within a minute, an added line sorts after every stored one.
      const sequence = LIMITS.eventsPerMatch + 1;
      setAddedLines([...addedLines, { ...event, id: randomId(), sequence, state: 'added' }]);
    },
    toggleLine({ id, state }) {
      if (state === 'added') setAddedLines(addedLines.filter((line) => line.id !== id));
      else if (state === 'stored') setDeletedIds([...deletedIds, id]);
      else setDeletedIds(deletedIds.filter((deletedId) => deletedId !== id));
    },
    clearDraft() {
      setAddedLines([]);
      setDeletedIds([]);
    },
  };
}
