import { eventInputSchema, type EventInput, type MatchEvent } from '@league/api';
import type { MatchTime, PeriodEventType } from '@league/domain';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../../../services/create-services';
import { computeLocalMatch, type LocalMatch } from '../../../sync/local-match';
import type { Outbox } from '../../../sync/outbox';
import { changeEvents, type EventChange } from '../../../sync/outbox-changes';
import { runWrite } from '../run-write';
import {
  buildEventFields,
  findEntryWarning,
  getCurrentMatchTime,
  type EntryWarning,
  type PlayerEntry,
} from './player-entry';

export interface RecordedChange extends EventChange {
  warning: EntryWarning | null;
}

/** The Match Console's actions. Each resolves with true once its change is on disk. */
export interface MatchRecorder {
  /** The change that Undo reverts. */
  lastChange: StoreApi<RecordedChange | null>;
  getMatch(): LocalMatch;
  /** A second call with the same `id` records nothing. */
  recordEntry(id: string, entry: PlayerEntry, source: 'tap' | 'voice'): Promise<boolean>;
  recordPeriodEvent(type: PeriodEventType): Promise<boolean>;
  /** Opens both halves at once, for a match that is entered after it was played. */
  startRetroactiveEntry(): Promise<boolean>;
  editEvent(event: MatchEvent, entry: PlayerEntry): Promise<boolean>;
  deleteEvent(event: MatchEvent): Promise<boolean>;
  undoLastChange(): Promise<boolean>;
}

function getPeriodEventTime(match: LocalMatch, type: PeriodEventType): MatchTime {
  if (type === 'kickoff') return { period: 1, minute: 0, addedMinute: 0 };
  if (type === 'second_half') {
    return { period: 2, minute: match.league.halfLengthMinutes, addedMinute: 0 };
  }
  return getCurrentMatchTime(match);
}

export function createMatchRecorder(
  services: Services,
  outbox: Outbox,
  matchId: string,
): MatchRecorder {
  const { device } = services;
  const lastChange = createStore<RecordedChange | null>(() => null);

  function getMatch(): LocalMatch {
    const matches = outbox.matches.getState();
    const stored = matches[matchId];
    if (!stored) throw new Error(`matchId ${matchId} is not stored on this phone`);
    return computeLocalMatch(stored, matches);
  }

  async function commitChange(
    change: EventChange,
    warning: EntryWarning | null = null,
  ): Promise<boolean> {
    const isSaved = await runWrite(services, () =>
      outbox.commitChange(matchId, (stored) => changeEvents(stored, change)),
    );
    if (!isSaved) return false;
    device.playHaptic(warning ? 'warning' : 'success');
    lastChange.setState({ ...change, warning }, true);
    return true;
  }

  function buildPeriodEvent(match: LocalMatch, type: PeriodEventType): EventInput {
    const createdAt = new Date().toISOString();
    const time = getPeriodEventTime(match, type);
    return { id: device.createUuid(), type, ...time, source: 'tap', createdAt };
  }

  return {
    lastChange,
    getMatch,
    async recordEntry(id, entry, source) {
      const match = getMatch();
      const createdAt = new Date().toISOString();
      const event = { ...buildEventFields(match, entry), id, source, createdAt };
      const isSaved = await commitChange({ addedEvents: [event] }, findEntryWarning(match, entry));
      if (isSaved) {
        device.analytics.trackEvent({ name: 'event_recorded', eventType: entry.type, source });
      }
      return isSaved;
    },
    recordPeriodEvent: (type) =>
      commitChange({
        addedEvents: [buildPeriodEvent(getMatch(), type)],
        draft: type === 'kickoff' ? { isRetroactive: false } : undefined,
      }),
    startRetroactiveEntry() {
      const match = getMatch();
      const addedEvents = [
        { ...buildPeriodEvent(match, 'kickoff'), createdAt: match.kickoffAt },
        buildPeriodEvent(match, 'halftime'),
        buildPeriodEvent(match, 'second_half'),
      ].map((event) => ({ ...event, isRetroactive: true }));
      return commitChange({ addedEvents, draft: { isRetroactive: true } });
    },
    editEvent(event, entry) {
      const match = getMatch();
      const newEvent: EventInput = {
        ...buildEventFields(match, entry, event),
        id: device.createUuid(),
        source: 'tap',
        createdAt: event.createdAt,
      };
      const otherEvents = match.events.filter(({ id }) => id !== event.id);
      return commitChange(
        { removedEvents: [eventInputSchema.parse(event)], addedEvents: [newEvent] },
        findEntryWarning({ ...match, events: otherEvents }, entry),
      );
    },
    deleteEvent: (event) => commitChange({ removedEvents: [eventInputSchema.parse(event)] }),
    async undoLastChange() {
      const change = lastChange.getState();
      if (!change) return false;
      lastChange.setState(null, true);
      const { addedEvents = [], removedEvents = [] } = change;
      const reversal: EventChange = {
        removedEvents: [...addedEvents].reverse(),
        // A tombstone is permanent, so a deleted event returns under a new id.
        addedEvents: removedEvents.map((event) => ({
          ...event,
          id: device.createUuid(),
          source: 'tap',
        })),
      };
      device.playHaptic('selection');
      return runWrite(services, () =>
        outbox.commitChange(matchId, (stored) => changeEvents(stored, reversal)),
      );
    },
  };
}
