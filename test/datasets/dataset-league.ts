import { addPointAdjustmentEndpoint } from '@league/api';
import { createLeagueFixture, createTeamFixture } from '../support/league-fixtures';

/** A league with the rules and point adjustments of a rules.json. `teams` maps names to teams. */
export async function createDatasetLeague(app, rules, matchRows, rosterRows = []) {
  const { pointsWin, pointsDraw, pointsLoss, tieBreakers, yellowsForSuspension } = rules;
  const league = await createLeagueFixture(app, {
    pointsWin,
    pointsDraw,
    pointsLoss,
    tieBreakers,
    yellowsForSuspension,
  });
  const teams = {};
  for (const name of new Set(matchRows.flatMap((row) => [row.home, row.away]))) {
    const players = rosterRows
      .filter((row) => row.team === name)
      .map((row) => [row.shirt_number, row.player]);
    teams[name] = await createTeamFixture(league, name, Object.fromEntries(players));
  }
  for (const { team, points } of rules.pointAdjustments ?? []) {
    await league.organizer.api.request(addPointAdjustmentEndpoint, {
      params: { id: league.id },
      body: { teamId: teams[team].id, points, reason: 'Published deduction' },
    });
  }
  return { league, teams };
}

export function parseExpectedStandingsRow(row) {
  return {
    position: Number(row.position),
    teamName: row.team,
    matchCount: Number(row.played),
    winCount: Number(row.won),
    drawCount: Number(row.drawn),
    lossCount: Number(row.lost),
    goalsFor: Number(row.goals_for),
    goalsAgainst: Number(row.goals_against),
    points: Number(row.points),
  };
}
