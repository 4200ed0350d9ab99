import { listScorersEndpoint } from '@league/api';
import { beforeAll, describe, expect, test } from 'vitest';
import { getMatch } from '../support/match-fixtures';
import { getPlayerCard, getStandingsRows, readLeagueResource } from '../support/standings-fixtures';
import { createTestApp } from '../support/test-app';
import { listDatasets } from './dataset-files';
import { parseExpectedStandingsRow } from './dataset-league';
import { replayGroup } from './replay-group';

const groups = listDatasets('events').flatMap((dataset) => {
  const groupNames = new Set(dataset.readRows('matches.csv').map((row) => row.group));
  return [...groupNames].sort().map((group) => ({ dataset, group }));
});
const app = groups.length > 0 && (await createTestApp());

describe.each(groups)('$dataset.name, group $group', ({ dataset, group }) => {
  let league, teams, matches;

  beforeAll(async () => {
    ({ league, teams, matches } = await replayGroup(app, dataset, group));
  });

  function findMatchId(name) {
    return matches.find((match) => match.name === name)?.id;
  }

  /** The rows of `fileName` that concern this group's players. */
  function readPlayerRows(fileName) {
    return dataset
      .readRows(fileName)
      .filter((row) => row.team in teams)
      .map((row) => ({ ...row, playerId: teams[row.team].playerIds[row.shirt_number] }));
  }

  test('every score equals the expected one', async () => {
    const expectedRows = dataset.readRows('expected_scores.csv');

    for (const match of matches) {
      const expectedRow = expectedRows.find((row) => row.match === match.name);
      expect(await getMatch(match), match.name).toMatchObject({
        homeScore: Number(expectedRow.home_score),
        awayScore: Number(expectedRow.away_score),
      });
    }
  });

  test('the table equals the expected one', async () => {
    const expectedRows = dataset
      .readRows('expected_standings.csv')
      .filter((row) => row.group === group);

    expect(await getStandingsRows(league)).toMatchObject(
      expectedRows.map(parseExpectedStandingsRow),
    );
  });

  test('the scorers equal the expected ones', async () => {
    const { items } = await readLeagueResource(league, listScorersEndpoint);

    expect(
      items.map((item) => [item.playerId, item.displayName, item.goalCount]),
    ).to.have.deep.members(
      readPlayerRows('expected_scorers.csv').map((row) => [
        row.playerId,
        row.player,
        Number(row.goals),
      ]),
    );
  });

  test('the sanctions on the player cards equal the expected ones', async () => {
    const playerIds = Object.values(teams).flatMap((team) => Object.values(team.playerIds));
    const cards = await Promise.all(playerIds.map((playerId) => getPlayerCard(league, playerId)));

    const sanctions = cards.flatMap(({ playerId, sanctions }) =>
      sanctions.map(({ reason, matchId, servedMatchIds, matchesRemaining }) => {
        return { playerId, reason, matchId, servedMatchId: servedMatchIds[0], matchesRemaining };
      }),
    );
    const expectedSanctions = readPlayerRows('expected_suspensions.csv').map((row) => ({
      playerId: row.playerId,
      reason: row.reason,
      matchId: findMatchId(row.incurred_in_match),
      servedMatchId: findMatchId(row.suspended_for_match),
      matchesRemaining: findMatchId(row.suspended_for_match) ? 0 : 1,
    }));
    expect(sanctions).to.have.deep.members(expectedSanctions);
  });

  test('the referee was warned about exactly the suspended players', () => {
    const suspensionRows = readPlayerRows('expected_suspensions.csv');

    for (const match of matches) {
      const expectedRows = suspensionRows.filter((row) => row.suspended_for_match === match.name);
      expect(match.warnedPlayerIds, match.name).to.have.members(
        expectedRows.map((row) => row.playerId),
      );
    }
  });
});
