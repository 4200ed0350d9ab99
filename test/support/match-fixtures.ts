import { randomUUID } from 'node:crypto';
import {
  confirmMatchEndpoint,
  createMatchEndpoint,
  enterResultEndpoint,
  getMatchEndpoint,
  sendEventBatchEndpoint,
  submitReportEndpoint,
} from '@league/api';
import { createLeagueFixture, createTeamFixture } from './league-fixtures';

const PERIOD_EVENT_TIMES = {
  kickoff: { period: 1, minute: 0 },
  halftime: { period: 1, minute: 45 },
  second_half: { period: 2, minute: 45 },
  fulltime: { period: 2, minute: 90 },
};

/** Adds a match with the league's referee. It kicks off now unless `fields` says otherwise. */
export async function scheduleMatch(league, home, away, fields = {}) {
  const { id } = await league.organizer.api.request(createMatchEndpoint, {
    params: { id: league.id },
    body: {
      round: 1,
      homeTeamId: home.id,
      awayTeamId: away.id,
      kickoffAt: new Date().toISOString(),
      venue: 'Campo Municipal 1',
      refereeId: league.referee.id,
      ...fields,
    },
  });
  return { id, league, home, away };
}

/** A scheduled match in a new league: Atlético Ribera (4, 7, 9, 14) v Unión Norte (4, 10, 11). */
export async function createMatchFixture(app, leagueOptions = {}, matchFields = {}) {
  const league = await createLeagueFixture(app, leagueOptions);
  const home = await createTeamFixture(league, 'Atlético Ribera', {
    4: 'Pablo Rey',
    7: 'Hugo Nieto',
    9: 'Diego Salas',
    14: 'Iván Soto',
  });
  const away = await createTeamFixture(league, 'Unión Norte', {
    4: 'Raúl Ortega',
    10: 'Sam Okafor',
    11: 'Leo Marín',
  });
  return scheduleMatch(league, home, away, matchFields);
}

export function buildEvent(type, fields = {}) {
  const time = PERIOD_EVENT_TIMES[type] ?? { period: 1, minute: 10 };
  return {
    id: randomUUID(),
    type,
    ...time,
    source: 'tap',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildPlayerEvent(type, team, shirtNumber, fields = {}) {
  return buildEvent(type, { teamId: team.id, shirtNumber, ...fields });
}

/** Sends one batch as the league's referee, or as `user`, and returns the per-item results. */
export async function sendEvents(match, events, { user = match.league.referee, ...fields } = {}) {
  const body = { matchId: match.id, sentAt: new Date().toISOString(), events, ...fields };
  return (await user.api.request(sendEventBatchEndpoint, { body })).results;
}

export function startMatch(match, events = []) {
  return sendEvents(match, [buildEvent('kickoff'), ...events]);
}

export function finishMatch(match, events = []) {
  return startMatch(match, [
    ...events,
    buildEvent('halftime'),
    buildEvent('second_half'),
    buildEvent('fulltime'),
  ]);
}

export function submitReport(match, fields = {}) {
  return match.league.referee.api.request(submitReportEndpoint, {
    params: { id: match.id },
    body: { id: randomUUID(), notes: '', ...fields },
  });
}

export function getMatch(match) {
  return match.league.organizer.api.request(getMatchEndpoint, { params: { id: match.id } });
}

/** Calls one of the organizer's `/matches/:id/...` endpoints. */
export function changeMatch(match, endpoint, fields = {}) {
  return match.league.organizer.api.request(endpoint, {
    params: { id: match.id },
    body: { reason: 'Committee decision', ...fields },
  });
}

export async function confirmMatch(match) {
  const { version } = await getMatch(match);
  return changeMatch(match, confirmMatchEndpoint, { expectedVersion: version });
}

/** Takes a scheduled match through play with `events`, the report and the confirmation. */
export async function playAndConfirmMatch(match, events = [], reportFields = {}) {
  await finishMatch(match, events);
  await submitReport(match, reportFields);
  await confirmMatch(match);
}

export async function enterAndConfirmResult(match, homeScore, awayScore, fields = {}) {
  const { version } = await changeMatch(match, enterResultEndpoint, {
    homeScore,
    awayScore,
    ...fields,
  });
  await changeMatch(match, confirmMatchEndpoint, { expectedVersion: version });
}
