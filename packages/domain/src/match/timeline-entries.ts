import {
  getScoringSide,
  type MatchEventCore,
  type MatchEventType,
  type TeamSide,
} from './match-event';
import { findSecondYellowIds } from './player-cards';

export interface TimelineEntry<Event> {
  event: Event;
  type: MatchEventType | 'second_yellow';
  /** The side it is shown on: a goal's is the side it counts for. Null without a team. */
  side: TeamSide | null;
  /** The score after the event, for example `2–1`. */
  scoreText: string;
}

/** Prepares events for display. `timeline` must be in match order. */
export function listTimelineEntries<Event extends MatchEventCore>(
  timeline: readonly Event[],
  homeTeamId: string,
): TimelineEntry<Event>[] {
  const secondYellowIds = findSecondYellowIds(timeline);
  const goals = { home: 0, away: 0 };
  return timeline.map((event) => {
    const scoringSide = getScoringSide(event, homeTeamId);
    if (scoringSide) goals[scoringSide] += 1;
    const playerSide = event.teamId === homeTeamId ? 'home' : 'away';
    return {
      event,
      type: secondYellowIds.has(event.id) ? 'second_yellow' : event.type,
      side: event.teamId === null ? null : (scoringSide ?? playerSide),
      scoreText: `${event.homeScore ?? goals.home}–${event.awayScore ?? goals.away}`,
    };
  });
}
