import { randomUUID } from 'node:crypto';
import type { EventInput } from '@league/api';
import type { PlayerEventType, TeamSide } from '@league/domain';
import type { DemoRandom } from './demo-random';
import type { DemoMatch } from './demo-types';

const HALFTIME_BREAK_MINUTES = 15;
const SCORER_NUMBERS = [9, 9, 9, 9, 10, 10, 11, 11, 7, 7, 14, 5];
const BOOKED_NUMBERS = [4, 5, 5, 7, 10, 11, 14, 1];

export interface Incident {
  type: PlayerEventType;
  side: TeamSide;
  minute: number;
  addedMinute?: number;
  shirtNumber: number;
  shirtNumberIn?: number;
}

export const LIVE_MATCH_INCIDENTS: Incident[] = [
  { type: 'goal', side: 'home', minute: 12, shirtNumber: 9 },
  { type: 'yellow', side: 'home', minute: 33, shirtNumber: 4 },
  { type: 'goal', side: 'away', minute: 45, addedMinute: 2, shirtNumber: 10 },
  { type: 'yellow', side: 'away', minute: 51, shirtNumber: 4 },
  { type: 'sub', side: 'away', minute: 58, shirtNumber: 7, shirtNumberIn: 14 },
  { type: 'goal', side: 'home', minute: 64, shirtNumber: 9 },
];

/** Teams in `strongTeamIds` score more, so that the featured teams lead the table. */
export function drawIncidents(
  random: DemoRandom,
  match: DemoMatch,
  halfLength: number,
  strongTeamIds: string[],
): Incident[] {
  return (['home', 'away'] as const).flatMap((side) => {
    const drawSeveral = (type: PlayerEventType, count: number, numbers: number[]): Incident[] =>
      Array.from({ length: count }, () => ({
        type,
        side,
        minute: 1 + random.drawInteger(2 * halfLength),
        shirtNumber: random.drawItem(numbers),
      }));
    const goalCounts = strongTeamIds.includes(match[side].id)
      ? [1, 2, 2, 3, 4]
      : [0, 0, 1, 1, 2, 3];
    return [
      ...drawSeveral('goal', random.drawItem(goalCounts), SCORER_NUMBERS),
      ...drawSeveral('yellow', random.drawInteger(3), BOOKED_NUMBERS),
    ];
  });
}

/** The batch that a referee's phone would send. Its last event ends the match. */
export function buildMatchEvents(
  match: DemoMatch,
  halfLength: number,
  incidents: Incident[],
): EventInput[] {
  function buildEvent(type: EventInput['type'], period: number, minute: number): EventInput {
    const elapsedMinutes = minute + (period - 1) * HALFTIME_BREAK_MINUTES;
    const createdAt = new Date(Date.parse(match.kickoffAt) + elapsedMinutes * 60_000).toISOString();
    return { id: randomUUID(), type, period, minute, source: 'tap', createdAt };
  }
  const playerEvents = incidents.map(({ side, ...incident }) => ({
    ...buildEvent(incident.type, incident.minute <= halfLength ? 1 : 2, incident.minute),
    ...incident,
    teamId: match[side].id,
  }));
  return [
    buildEvent('kickoff', 1, 0),
    buildEvent('halftime', 1, halfLength),
    buildEvent('second_half', 2, halfLength),
    ...playerEvents,
    buildEvent('fulltime', 2, 2 * halfLength),
  ];
}
