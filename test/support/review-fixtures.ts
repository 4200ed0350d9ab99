import {
  editMatchEventsEndpoint,
  getMatchReviewEndpoint,
  getRoundOverviewEndpoint,
  resolveConflictEndpoint,
} from '@league/api';
import { getVersionSelection } from '@league/domain';
import { changeMatch, getMatch } from './match-fixtures';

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
