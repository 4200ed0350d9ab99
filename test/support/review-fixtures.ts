import {
  editMatchEventsEndpoint,
  enterResultEndpoint,
  getMatchReviewEndpoint,
  getRoundOverviewEndpoint,
  resolveConflictEndpoint,
} from '@league/api';
import { getVersionSelection } from '@league/domain';
import {
  buildEvent,
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  finishMatch,
  getMatch,
  sendEvents,
  startMatch,
  submitReport,
} from './match-fixtures';

export function getRoundOverview(league, query = {}, user = league.organizer) {
  return user.api.request(getRoundOverviewEndpoint, { params: { id: league.id }, query });
}

export function getMatchReview(match, user = match.league.organizer) {
  return user.api.request(getMatchReviewEndpoint, { params: { id: match.id } });
}

/** Resolves with the whole `current` or `referee` version, except where `fields` differ. */
export async function resolveMatchConflict(match, version, fields = {}) {
  const review = await getMatchReview(match);
  return changeMatch(match, resolveConflictEndpoint, {
    expectedVersion: review.version,
    ...getVersionSelection(review, version),
    ...fields,
  });
}

export async function editMatchEvents(match, fields) {
  const { version } = await getMatch(match);
  return changeMatch(match, editMatchEventsEndpoint, { expectedVersion: version, ...fields });
}

/** The organizer entered 1-1, and the referee's phone then sent the rest of a 2-1 and its report. */
export async function createConflictFixture(app, matchFields = {}) {
  const match = await createMatchFixture(app, {}, matchFields);
  await startMatch(match, [buildPlayerEvent('goal', match.home, 9)]);
  await changeMatch(match, enterResultEndpoint, { homeScore: 1, awayScore: 1 });
  await sendEvents(match, [
    buildPlayerEvent('goal', match.away, 10, { minute: 31 }),
    buildPlayerEvent('yellow', match.away, 4, { period: 2, minute: 58 }),
    buildPlayerEvent('goal', match.home, 7, { period: 2, minute: 90, addedMinute: 2 }),
    buildEvent('fulltime'),
  ]);
  await submitReport(match, { notes: 'No signal at the pitch.' });
  return match;
}

/** A reported 2-0 with notes, a red card, present players and a goal by the unknown number 23. */
export async function createFlaggedReportFixture(app) {
  const match = await createMatchFixture(app);
  const { home, away } = match;
  await finishMatch(match, [
    buildPlayerEvent('goal', home, 9),
    buildPlayerEvent('red', away, 4, { period: 2, minute: 61 }),
    buildPlayerEvent('goal', home, 23, { period: 2, minute: 77 }),
  ]);
  await submitReport(match, {
    notes: 'Number 4 was sent off for a tackle from behind.',
    presentPlayerIds: [home.playerIds[7], home.playerIds[9], ...Object.values(away.playerIds)],
  });
  return match;
}

/** The referee has reported it as abandoned at 1-0, with notes and one present player. */
export async function createAbandonedMatchFixture(app) {
  const match = await createMatchFixture(app);
  await startMatch(match, [buildPlayerEvent('goal', match.home, 9)]);
  const presentPlayerIds = [match.home.playerIds[7]];
  await submitReport(match, { outcome: 'abandoned', notes: 'Waterlogged pitch', presentPlayerIds });
  return match;
}
