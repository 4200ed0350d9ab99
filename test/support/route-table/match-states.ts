import { enterResultEndpoint } from '@league/api';
import {
  buildPlayerEvent,
  changeMatch,
  finishMatch,
  scheduleMatch,
  submitReport,
} from '../match-fixtures';

export function createScheduledMatch(league, fields) {
  return scheduleMatch(league, league.home, league.away, fields);
}

/** Its `goal` is by number 23, which no player of `home` has. */
export async function createFinishedMatch(league) {
  const match = await createScheduledMatch(league);
  const goal = buildPlayerEvent('goal', league.home, 23);
  await finishMatch(match, [goal]);
  return { ...match, goal };
}

export async function createReportedMatch(league) {
  const match = await createFinishedMatch(league);
  const { version } = await submitReport(match);
  return { ...match, version };
}

export async function createOverriddenMatch(league) {
  const match = await createScheduledMatch(league);
  await changeMatch(match, enterResultEndpoint, { homeScore: 1, awayScore: 1 });
  return match;
}

/** Returns a `buildRequest` that sends `body` to a new match from `createMatch`. */
export function targetNewMatch(createMatch, body) {
  return async (league) => {
    const { id } = await createMatch(league);
    return { params: { id }, body };
  };
}
