import { getPlayerCardEndpoint, getStandingsEndpoint } from '@league/api';
import { scheduleMatch } from './match-fixtures';
import { requestAsOrganizer } from './schedule-fixtures';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Reads one of the `/leagues/:id/...` endpoints as the league's organizer. */
export function readLeagueResource(league, endpoint) {
  return requestAsOrganizer(league, endpoint);
}

export async function getStandingsRows(league) {
  const { tables } = await readLeagueResource(league, getStandingsEndpoint);
  return tables.flatMap((table) => table.rows);
}

export function getPlayerCard(league, playerId) {
  return league.organizer.api.request(getPlayerCardEndpoint, { params: { id: playerId } });
}

/** The teams of `match` meet again in `round`. Round 1 is now, and rounds are a week apart. */
export function scheduleRematch({ league, home, away }, round) {
  const kickoffAt = new Date(Date.now() + (round - 1) * WEEK_MS).toISOString();
  return scheduleMatch(league, home, away, { round, kickoffAt });
}

/** Makes `match` the final of a new knockout stage, without seeding a bracket. */
export async function moveMatchToKnockoutStage({ database }, match) {
  const stage = await database
    .insertInto('stages')
    .values({ leagueId: match.league.id, type: 'knockout' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const tie = await database
    .insertInto('knockoutTies')
    .values({ stageId: stage.id, teamCount: 2, legCount: 1 })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .updateTable('matches')
    .set({ stageId: stage.id, knockoutTieId: tie.id })
    .where('id', '=', match.id)
    .execute();
}
